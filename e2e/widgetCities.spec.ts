import type { Page } from '@playwright/test';

import { getSearchInput, getSearchResult } from './support/citySearch';
import { getButton, pressButton } from './support/controls';
import { getWidgetPayloadJson } from './support/device';
import { dragRowAbove } from './support/gestures';
import { CITY_IDS, DEMO, expect, type PreviewParameters, test } from './support/preview';
import { openSettings } from './support/settings';
import { saveCities } from './support/userData';

async function openWidgetCities(page: Page, parameters: PreviewParameters = {}) {
  await openSettings(page, parameters);
  await pressButton(page, /^Widget cities/);
}

function expectPublishedCities(page: Page, expectedNames: string[]) {
  return expect
    .poll(async () => {
      const json = await getWidgetPayloadJson(page);
      return JSON.parse(json).mediumCities.map(({ name }) => name);
    })
    .toEqual(expectedNames);
}

function getCityRow(page: Page, cityId: number) {
  return page.getByTestId(`widget-city-${cityId}`);
}

function dragSydneyToTop(page: Page) {
  return dragRowAbove(getCityRow(page, CITY_IDS.sydney), getCityRow(page, CITY_IDS.london));
}

test('previews the first four saved cities', async ({ page }) => {
  await openWidgetCities(page, DEMO);

  await expect(page.getByRole('img', { name: 'medium widget' })).toHaveAccessibleName(
    /London 19:2\d, Bengaluru 00:5\d, Sydney 06:2\d, Tokyo 04:2\d$/,
  );
});

test('disables a fifth city', async ({ page }) => {
  await openWidgetCities(page, DEMO);

  await expect(page.getByText('The widget is full')).toBeVisible();
  await expect(getButton(page, 'Add São Paulo to the widget')).toBeDisabled();
});

test('publishes a replaced city to the widgets', async ({ page }) => {
  await openWidgetCities(page, DEMO);

  await pressButton(page, 'Remove London from the widget');
  await pressButton(page, 'Add São Paulo to the widget');

  await expectPublishedCities(page, ['Bengaluru', 'Sydney', 'Tokyo', 'São Paulo']);
  await expect(page.getByRole('img', { name: 'small widget: Bengaluru' })).toBeVisible();
});

test('keeps a dragged order after a restart', async ({ page }) => {
  await openWidgetCities(page, DEMO);

  await dragSydneyToTop(page);
  await expectPublishedCities(page, ['Sydney', 'London', 'Bengaluru', 'Tokyo']);
  await openWidgetCities(page, DEMO);

  await expect(page.getByRole('img', { name: 'small widget: Sydney' })).toBeVisible();
});

test('restores the order when a move cannot be saved', async ({ page }) => {
  await openWidgetCities(page, DEMO);
  await page.evaluate(() => {
    window.preview.runtime.actions.setWidgetCityIds = () => Promise.reject(new Error('Disk full'));
  });

  await dragSydneyToTop(page);

  await expect(page.getByText('Couldn’t save that')).toBeVisible();
  const getTop = async (cityId: number) => (await getCityRow(page, cityId).boundingBox())?.y;
  await expect
    .poll(async () => (await getTop(CITY_IDS.sydney)) - (await getTop(CITY_IDS.london)))
    .toBeGreaterThan(0);
});

test('omits Remove for the only city', async ({ page }) => {
  await openWidgetCities(page);

  await saveCities(page, [CITY_IDS.tokyo]);

  await expect(getCityRow(page, CITY_IDS.tokyo)).toBeVisible();
  await expect(getButton(page, 'Remove Tokyo from the widget')).toBeHidden();
});

test('adds the first city from the empty state', async ({ page }) => {
  await openWidgetCities(page);

  await pressButton(page, 'Add city');
  await getSearchInput(page).fill('tok');
  await getSearchResult(page, CITY_IDS.tokyo).click();

  await expect(page.getByRole('img', { name: 'small widget: Tokyo' })).toBeVisible();
});
