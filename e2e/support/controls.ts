import type { Locator, Page } from '@playwright/test';

/** A string must equal the whole name. */
export type AccessibleName = string | RegExp;

export function getButton(scope: Page | Locator, name: AccessibleName) {
  return scope.getByRole('button', { name, exact: true });
}

export function pressButton(scope: Page | Locator, name: AccessibleName) {
  return getButton(scope, name).click();
}

/** Returns the "+" button of the tab bar. */
export function getAddButton(page: Page) {
  return page.getByTestId('add-button');
}

export function selectOption(page: Page, name: AccessibleName) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function getTextbox(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function getToast(page: Page, text: string) {
  return page.getByRole('status').filter({ hasText: text });
}

/** Keeps each toast until the next replaces it, so that none expires mid-test on a slow machine. */
export function disableToastDismissal(page: Page) {
  return page.evaluate(() => window.preview.runtime.stores.overlay.setState({ hideToast() {} }));
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** Completes the open time picker with a 24-hour "HH:mm" value. */
export async function pickTime(page: Page, time: string) {
  const [hour, minute] = time.split(':');
  await getTextbox(page, 'Hour').fill(hour);
  await getTextbox(page, 'Minute').fill(minute);
  await pressButton(page.getByRole('dialog'), 'Done');
}

/** Completes the open date picker with a day of the displayed month, such as "19 January 2027". */
export async function pickDate(page: Page, date: string) {
  await page.getByRole('radio', { name: `, ${date}` }).click();
  await pressButton(page.getByRole('dialog'), 'Done');
}
