import type { Page } from '@playwright/test';

/** Picks an option of the `Select` labelled `label`. `query` is typed into a long list's search field. */
export async function selectOption(page: Page, label: string, optionName: string, { query = '' } = {}) {
  await page.getByRole('button', { name: `${label}:` }).click();
  const dialog = page.getByRole('dialog', { name: label, exact: true });
  if (query) await dialog.getByRole('searchbox').fill(query);
  await dialog.getByRole('radio', { name: optionName }).click();
}
