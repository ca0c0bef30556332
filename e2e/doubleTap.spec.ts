import { getSearchResult } from './support/citySearch';
import { getClockRow, openWithCities } from './support/clocks';
import { getAddButton, getButton } from './support/controls';
import { getCenter, swipeLeft, waitUntilActionable } from './support/gestures';
import { CITY_IDS, expect, test } from './support/preview';
import { getStoredCities } from './support/userData';

/** `pauseAt` rejects an instant in the past, so the date is fixed until the clock has paused. */
async function pauseClock(page) {
  const now = await page.evaluate(() => Date.now());
  await page.clock.setFixedTime(now);
  await page.clock.pauseAt(now);
  await page.clock.setSystemTime(now);
}

/** Pauses the timers, so that both taps fall within one double-tap interval on a slow machine. */
async function pressTwice(locator) {
  const page = locator.page();
  await waitUntilActionable(locator);
  const { x, y } = await getCenter(locator);
  await pauseClock(page);
  await page.mouse.click(x, y);
  await page.clock.runFor(100);
  await page.mouse.click(x, y);
  await page.clock.resume();
}

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await openWithCities(page, [CITY_IDS.tokyo]);
  await waitUntilActionable(getClockRow(page, CITY_IDS.tokyo));
});

test('a double tap on "+" adds none of the suggested cities', async ({ page }) => {
  await pressTwice(getAddButton(page));

  await waitUntilActionable(getSearchResult(page, CITY_IDS.london));
  expect(await getStoredCities(page)).toHaveLength(1);
});

test('a double tap on Undo does not press the theme switch below it', async ({ page }) => {
  await swipeLeft(getClockRow(page, CITY_IDS.tokyo));

  await pressTwice(getButton(page, 'Undo'));

  await expect(getClockRow(page, CITY_IDS.tokyo)).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Dark theme' })).not.toBeChecked();
});
