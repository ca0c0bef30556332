import { expect, type Page, test as baseTest } from '@playwright/test';

export { expect };

export const CITY_IDS = {
  bengaluru: 1277333,
  london: 2643743,
  luanda: 2240449,
  newYork: 5128581,
  paris: 2988507,
  saoPaulo: 3448439,
  sydney: 2147714,
  tokyo: 1850147,
  utc: 1,
};

export type PreviewParameters = Record<string, string>;

/** Five saved cities and three reminders. */
export const DEMO = { scenario: 'demo' };

/** Monday 14:20 in New York. */
const DEFAULT_PARAMETERS = {
  now: '2027-01-11T19:20:00Z',
  timeZone: 'America/New_York',
  locale: 'en',
  hourCycle: '24',
  colorScheme: 'light',
  location: 'granted',
  notifications: 'granted',
  calendar: 'granted',
};

/** Every test also fails on an uncaught exception or a console error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errorMessages: string[] = [];
    page.on('pageerror', (error) => errorMessages.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errorMessages.push(message.text());
    });
    await runTest(page);
    expect(errorMessages).toEqual([]);
  },
});

export function buildPreviewPath(parameters: Record<string, string> = {}) {
  return `/?${new URLSearchParams({ ...DEFAULT_PARAMETERS, ...parameters })}`;
}

/** Call before `openApp`. `configureServices` runs in the page before the app starts. */
export function configureLaunch(page: Page, configureServices: Window['configureServices']) {
  return page.addInitScript(`window.configureServices = ${configureServices}`);
}

/** Launches the app. A second call on the same page is a restart that keeps the stored data. */
export async function openApp(page: Page, parameters: Record<string, string> = {}) {
  await page.goto(buildPreviewPath(parameters));
  await page.getByTestId('add-button').waitFor({ timeout: 60_000 });
}
