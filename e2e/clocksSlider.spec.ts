import type { Page } from '@playwright/test';

import { dragSlider, getClockRow, goToTime, openWithCities } from './support/clocks';
import { getButton, pressButton } from './support/controls';
import { setDeviceTime } from './support/device';
import { swipeLeft } from './support/gestures';
import { CITY_IDS, expect, openApp, test } from './support/preview';

const { london, paris, tokyo } = CITY_IDS;
/** 07:20 in New York. */
const EARLY_MORNING = '2027-01-11T12:20:00Z';

/** Sets the fixed instant to Tuesday 19 January at 09:00 in New York. */
async function goToNextTuesday(page: Page) {
  await getClockRow(page, 'location').click();
  await goToTime(page, '19 January 2027', '09:00');
  // A closing sheet is aria-hidden until it unmounts.
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
}

test('advances every row by 3 h on a drag and returns to now on Reset', async ({ page }) => {
  await openWithCities(page, [london, tokyo]);

  await dragSlider(page, 3);
  await expect(getClockRow(page, london)).toContainText(/22:2\d/);
  await expect(getClockRow(page, tokyo)).toContainText(/07:2\d/);
  await pressButton(page, 'Reset');

  await expect(getClockRow(page, london)).toContainText(/19:2\d/);
  await expect(getClockRow(page, tokyo)).toContainText(/04:2\d/);
  await expect(getButton(page, 'Reset')).toBeHidden();
});

for (const [offsetHours, expectedNotice] of [
  [12, '12 h from now · Tue 12 Jan'],
  [-12, '12 h ago · Mon 11 Jan'],
  [0.75, '45 min from now · Mon 11 Jan'],
] as const) {
  test(`shows "${expectedNotice}" in the header`, async ({ page }) => {
    await openWithCities(page, [london]);

    await dragSlider(page, offsetHours);

    await expect(page.getByText(expectedNotice)).toBeVisible();
  });
}

test('exposes the offset, the time and the daytime count in aria-valuetext', async ({ page }) => {
  await openWithCities(page, [london, tokyo]);

  await dragSlider(page, -3);

  await expect(page.getByRole('slider', { name: 'Shift the time' })).toHaveAttribute(
    'aria-valuetext',
    /^−3 h, 11:2\d your time, Daytime in 2 of 3 cities$/,
  );
});

test('updates rows outside the viewport after a drag', async ({ page }) => {
  await openApp(page, { scenario: 'full' });
  const lastRow = getClockRow(page, CITY_IDS.luanda);
  await expect(lastRow).toHaveAccessibleName(/20:2\d/);

  await dragSlider(page, 3);

  await expect(lastRow).toHaveAccessibleName(/23:2\d/);
  await expect(lastRow).not.toBeInViewport();
});

test('shifts to daytime in every city on Best time', async ({ page }) => {
  await openWithCities(page, [london, paris], { now: EARLY_MORNING });
  await expect(page.getByTestId('daytime-range')).toHaveCount(1);

  await pressButton(page, 'Best time');

  await expect(getClockRow(page, 'location')).toContainText(/09:0\d/);
  await expect(page.getByText('Daytime for everyone')).toBeVisible();
});

test('counts the cities in daytime when no offset is daytime in all', async ({ page }) => {
  await openWithCities(page, [london, tokyo]);

  await pressButton(page, 'Best time');

  await expect(page.getByText('Daytime in 1 of 3 cities')).toBeVisible();
  await expect(page.getByTestId('daytime-range')).toHaveCount(0);
});

test('shows a toast when the current time is already the best time', async ({ page }) => {
  await openWithCities(page, [paris], { now: '2027-01-11T15:00:00Z' });

  await pressButton(page, 'Best time');

  await expect(page.getByText('This is already the best time')).toBeVisible();
});

test('keeps a fixed instant while the clock advances, and shifts from it', async ({ page }) => {
  await openWithCities(page, [london]);
  await goToNextTuesday(page);
  await setDeviceTime(page, '2027-01-11T19:47Z');

  await dragSlider(page, 1);

  await expect(getClockRow(page, london)).toContainText('15:00');
  await expect(page.getByText('Set to Tue 19 Jan, 10:00')).toBeVisible();
  await expect(getButton(page, 'Best time')).toBeVisible();
});

test('returns from a fixed instant on Reset, also without a saved city', async ({ page }) => {
  await openApp(page);
  await goToNextTuesday(page);

  await pressButton(page, 'Reset');

  await expect(getClockRow(page, 'location')).toContainText(/14:2\d/);
  await expect(page.getByText('Monday, 11 January')).toBeVisible();
});

test('hides the slider when the last city is deleted', async ({ page }) => {
  await openWithCities(page, [london]);

  await swipeLeft(getClockRow(page, london));

  await expect(page.getByTestId('time-slider')).toBeHidden();
});
