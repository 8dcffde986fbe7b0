import type { Page } from '@playwright/test';
import type { ServerAddress } from '../../support/server-environment';

/** Submits `email` on the sign-in screen, then the code that the server mails to it. */
export async function submitEmailAndCode(page: Page, server: ServerAddress, email: string) {
  await page.getByLabel('Work e-mail').fill(email);
  await page.getByRole('button', { name: 'Continue' }).click();
  const codeField = page.getByLabel('Six-digit code');
  await codeField.waitFor();
  await codeField.fill(await server.mailbox.readSignInCode(email));
}
