import type { Page } from '@playwright/test';

import { getSearchResult, searchCities } from './support/citySearch';
import { getClockRow, getDisplayedCityIds, openWithCities } from './support/clocks';
import { disableToastDismissal, pressButton } from './support/controls';
import {
  dragRowAbove,
  dragTouch,
  getCenter,
  swipeLeft,
  waitUntilActionable,
} from './support/gestures';
import { CITY_IDS, DEMO, expect, openApp, test } from './support/preview';

const { london, paris, tokyo } = CITY_IDS;

async function openWithThreeCities(page: Page) {
  await openWithCities(page, [london, paris, tokyo]);
  await expectCityOrder(page, [london, paris, tokyo]);
  await waitUntilActionable(getClockRow(page, tokyo));
}

function expectCityOrder(page: Page, cityIds: number[]) {
  return expect.poll(() => getDisplayedCityIds(page)).toEqual(cityIds);
}

function dragThirdRowToTop(page: Page) {
  return dragRowAbove(getClockRow(page, tokyo), getClockRow(page, london));
}

function rejectWrites(page: Page) {
  return page.evaluate(() => {
    window.preview.runtime.stores.userData.setState({
      commitChanges: () => Promise.reject(new Error('disk full')),
    });
  });
}

test('keeps a dragged order after a restart', async ({ page }) => {
  await openWithThreeCities(page);

  await dragThirdRowToTop(page);
  await expect
    .poll(() =>
      page.evaluate(() => window.preview.runtime.stores.city.getState().visibleCities[0].id),
    )
    .toBe(tokyo);
  await openApp(page);

  await expectCityOrder(page, [tokyo, london, paris]);
});

test('scrolls the list while a dragged row is held at its edge', async ({ page }) => {
  await openApp(page, DEMO);
  const row = getClockRow(page, london);
  // The list ignores a press until it has measured its rows; the active row is enlarged.
  await expect(async () => {
    await row.hover();
    await page.mouse.down();
    await expect
      .poll(async () => (await row.boundingBox()).width, { timeout: 3000 })
      .toBeGreaterThan(360);
  }).toPass();

  await page.mouse.move(195, 630, { steps: 10 });

  await expect(getClockRow(page, 'location')).not.toBeInViewport({ ratio: 0.5 });
});

test('reverts a drag that cannot be saved', async ({ page }) => {
  await openWithThreeCities(page);
  await rejectWrites(page);

  await dragThirdRowToTop(page);

  await expect(page.getByText('Couldn’t save that')).toBeVisible();
  await expectCityOrder(page, [london, paris, tokyo]);
});

test('deletes a row on a swipe and restores its position on Undo', async ({ page }) => {
  await openWithThreeCities(page);
  await disableToastDismissal(page);

  await swipeLeft(getClockRow(page, paris));
  await expect(page.getByText('Paris removed')).toBeVisible();
  await expectCityOrder(page, [london, tokyo]);
  await pressButton(page, 'Undo');

  await expectCityOrder(page, [london, paris, tokyo]);
});

test('restores a swiped row when its deletion cannot be saved', async ({ page }) => {
  await openWithThreeCities(page);
  await rejectWrites(page);

  await swipeLeft(getClockRow(page, paris));

  await expect(page.getByText('Couldn’t save that')).toBeVisible();
  await expect(getClockRow(page, paris)).toBeInViewport({ ratio: 0.99 });
});

test('does not delete the location row on a swipe', async ({ page }) => {
  await openWithThreeCities(page);

  await swipeLeft(getClockRow(page, 'location'));

  await expect(getClockRow(page, 'location')).toBeInViewport({ ratio: 1 });
});

test('opens the City sheet on a tap', async ({ page }) => {
  await openWithThreeCities(page);

  await getClockRow(page, paris).tap();

  await expect(page.getByRole('dialog').getByRole('heading', { name: 'Paris' })).toBeVisible();
});

test('opens no sheet after a drag', async ({ page }) => {
  await openWithThreeCities(page);

  await dragThirdRowToTop(page);

  await expectCityOrder(page, [tokyo, london, paris]);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('opens no sheet after a cancelled swipe with a mouse', async ({ page }) => {
  await openWithThreeCities(page);
  const { x, y } = await getCenter(getClockRow(page, paris));

  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x - 60, y, { steps: 6 });
  await page.mouse.move(x - 5, y, { steps: 6 });
  await page.mouse.up();

  await expect(getClockRow(page, paris)).toBeInViewport({ ratio: 0.99 });
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('scrolls the list on a vertical swipe without reordering', async ({ page }) => {
  await openApp(page, DEMO);
  await expect.poll(() => getDisplayedCityIds(page)).toHaveLength(5);
  const cityIds = await getDisplayedCityIds(page);

  await dragTouch(page, { x: 200, y: 560 }, { x: 200, y: 200 });

  await expect(getClockRow(page, CITY_IDS.saoPaulo)).toBeInViewport({ ratio: 0.99 });
  await expectCityOrder(page, cityIds);
});

test('scrolls to a city that was added from search', async ({ page }) => {
  await openApp(page, DEMO);
  await searchCities(page, 'paris');

  await getSearchResult(page, paris).click();

  await expect(getClockRow(page, paris)).toBeInViewport({ ratio: 0.99 });
});
