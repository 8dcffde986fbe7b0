import type { Locator, Page } from '@playwright/test';
import { PC_WIDTH, PHONE_WIDTH } from '../support';

export const PHONE = { width: PHONE_WIDTH, hasTouch: true, isMobile: true };
export const PC = { width: PC_WIDTH, hasTouch: false };

export function getComposer(page: Page, name = 'Message') {
  return page.getByRole('textbox', { name, exact: true });
}

export function getTimeline(page: Page, name: 'Messages' | 'Thread' = 'Messages') {
  return page.getByRole('log', { name });
}

export function getMessageRow(scope: Page | Locator, text: string) {
  return scope.getByRole('article').filter({ hasText: text });
}

export async function sendText(page: Page, text: string, composerName?: string) {
  await getComposer(page, composerName).fill(text);
  await page.getByRole('button', { name: 'Send', disabled: false }).click();
}

export async function chooseMessageAction(page: Page, text: string, actionName: string) {
  await getTimeline(page).getByText(text).click({ button: 'right' });
  await page.getByRole('menuitem', { name: actionName }).click();
}
