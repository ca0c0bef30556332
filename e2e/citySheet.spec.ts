import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { getSearchResult, searchCities } from './support/citySearch';
import { getClockRow, goToTime, openWithCities } from './support/clocks';
import {
  disableToastDismissal,
  getButton,
  getTextbox,
  pickDate,
  pressButton,
} from './support/controls';
import { getPendingNotifications } from './support/device';
import { CITY_IDS, expect, openApp, type PreviewParameters, test } from './support/preview';
import { saveCities } from './support/userData';

async function openCitySheet(page: Page, cityId: number, parameters: PreviewParameters = {}) {
  await openWithCities(page, [cityId], parameters);
  await getClockRow(page, cityId).click();
  return page.getByRole('dialog');
}

test('shows the date, the zone and the next clock change of a city', async ({ page }) => {
  const sheet = await openCitySheet(page, CITY_IDS.sydney);

  await expect(sheet).toHaveAccessibleName('Sydney');
  await expect(sheet).toContainText('Tuesday, 12 January');
  await expect(sheet).toContainText('AEDT · UTC+11');
  await expect(sheet).toContainText('Clocks go back 1 h on 4 April');
});

test('omits Remove for the current location', async ({ page }) => {
  await openApp(page);

  await getClockRow(page, 'location').click();

  await expect(page.getByRole('dialog', { name: 'New York' })).toContainText('Same time as you');
  await expect(getButton(page, 'Remove')).toBeHidden();
});

test('removes the city with an undo toast', async ({ page }) => {
  await openCitySheet(page, CITY_IDS.tokyo);
  await disableToastDismissal(page);

  await pressButton(page, 'Remove');

  await expect(getClockRow(page, CITY_IDS.tokyo)).toBeHidden();
  await expect(getButton(page, 'Undo')).toBeVisible();
});

test('goes to the end of a daylight-saving gap for a skipped time', async ({ page }) => {
  await openCitySheet(page, CITY_IDS.london, { now: '2027-03-22T12:00:00Z' });

  await goToTime(page, '28 March 2027', '01:30');

  await expect(getClockRow(page, CITY_IDS.london)).toContainText('02:00');
  await expect(getClockRow(page, 'location')).toContainText('21:00');
});

test('marks a time that is not the present', async ({ page }) => {
  const sheet = await openCitySheet(page, CITY_IDS.tokyo);
  await expect(sheet).not.toContainText('Chosen time');

  await goToTime(page, '19 January 2027', '09:00');
  await getClockRow(page, CITY_IDS.tokyo).click();

  await expect(sheet).toContainText('Chosen time');
});

test('returns to the sheet when the picker is dismissed', async ({ page }) => {
  await openCitySheet(page, CITY_IDS.tokyo);
  await pressButton(page, 'Go to a time');
  await pickDate(page, '19 January 2027');

  await page
    .getByRole('dialog', { name: 'Time in Tokyo' })
    .getByRole('button', { name: 'Close' })
    .click({ position: { x: 20, y: 80 } });

  await expect(page.getByRole('dialog', { name: 'Tokyo', exact: true })).toContainText(
    'Tuesday, 12 January',
  );
});

test('shares the displayed time of every city as plain text', async ({ page }) => {
  await openCitySheet(page, CITY_IDS.london);
  await saveCities(page, [CITY_IDS.tokyo]);
  await goToTime(page, '19 January 2027', '16:00');
  await getClockRow(page, CITY_IDS.london).click();

  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, 'Share times');

  const text = await readFile(await (await downloadEvent).path(), 'utf8');
  expect(text.split('\n')).toEqual([
    'New York: 11:00, Tue 19 Jan',
    'London: 16:00, Tue 19 Jan',
    'Tokyo: 01:00, Wed 20 Jan',
  ]);
});

test('reports a share sheet that fails to open', async ({ page }) => {
  await openCitySheet(page, CITY_IDS.tokyo);
  await page.evaluate(() => {
    window.preview.services.fileSharer.shareText = () => Promise.reject(new Error('No activity'));
  });

  await pressButton(page, 'Share times');

  await expect(page.getByText('Couldn’t open that')).toBeVisible();
});

test('schedules a reminder from one city at a time chosen in another', async ({ page }) => {
  await openApp(page, { timeZone: 'Europe/Paris' });
  for (const [query, cityId] of [
    ['New York', CITY_IDS.newYork],
    ['London', CITY_IDS.london],
    ['Bengaluru', CITY_IDS.bengaluru],
  ] as const) {
    await searchCities(page, query);
    await getSearchResult(page, cityId).click();
    await expect(getClockRow(page, cityId)).toBeVisible();
  }

  await getClockRow(page, CITY_IDS.newYork).click();
  await goToTime(page, '19 January 2027', '09:00');
  await expect(getClockRow(page, CITY_IDS.bengaluru)).toContainText('19:30');
  await getClockRow(page, CITY_IDS.london).click();
  await pressButton(page, 'Remind me at this time');
  await getTextbox(page, 'Title').fill('Planning call');
  await pressButton(page, 'Save');

  await expect
    .poll(() => getPendingNotifications(page))
    .toMatchObject([
      {
        title: 'Planning call',
        body: expect.stringMatching(/14:00.*London|London.*14:00/),
        fireInstant: Date.parse('2027-01-19T14:00Z'),
      },
    ]);
});
