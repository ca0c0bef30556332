import { getClockRow } from './support/clocks';
import { getCenter, swipeLeft } from './support/gestures';
import { CITY_IDS, expect, openApp, saveCities, test } from './support/preview';

/** Freezes the timers, so that both taps fall within one double-tap interval on a slow machine. */
async function doubleTap(locator) {
  const page = locator.page();
  await locator.click({ trial: true });
  const { x, y } = await getCenter(locator);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  await page.mouse.click(x, y);
  await page.clock.runFor(100);
  await page.mouse.click(x, y);
  await page.clock.resume();
}

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await openApp(page);
  await saveCities(page, [CITY_IDS.tokyo]);
  await getClockRow(page, CITY_IDS.tokyo).click({ trial: true });
});

test('a double tap on "+" adds none of the suggested cities', async ({ page }) => {
  await doubleTap(page.getByTestId('add-button'));

  await page.getByTestId(`city-result-${CITY_IDS.london}`).click({ trial: true });
  expect(
    await page.evaluate(() => window.preview.runtime.stores.userData.getState().savedCities),
  ).toHaveLength(1);
});

test('a double tap on Undo does not press the theme switch below it', async ({ page }) => {
  await swipeLeft(getClockRow(page, CITY_IDS.tokyo));

  await doubleTap(page.getByRole('button', { name: 'Undo' }));

  await expect(getClockRow(page, CITY_IDS.tokyo)).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Dark theme' })).not.toBeChecked();
});
