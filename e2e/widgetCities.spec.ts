import type { Page } from '@playwright/test';

import { dragTouch, getCenter } from './support/gestures';
import { CITY_IDS, expect, openApp, openTab, saveCities, test } from './support/preview';

const LONG_PRESS_DURATION_MS = 700;

async function openWidgetCities(page: Page, parameters: Record<string, string> = {}) {
  await openApp(page, parameters);
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Widget cities' }).click();
}

function expectPublishedCities(page: Page, expectedNames: string[]) {
  return expect
    .poll(async () => {
      const json = await page.evaluate(() => window.preview.services.widgetPublisher.payloadJson);
      return JSON.parse(json).mediumCities.map(({ name }) => name);
    })
    .toEqual(expectedNames);
}

function getCityRow(page: Page, cityId: number) {
  return page.getByTestId(`widget-city-${cityId}`);
}

async function dragSydneyToTop(page: Page) {
  await getCityRow(page, CITY_IDS.sydney).hover();
  const start = await getCenter(getCityRow(page, CITY_IDS.sydney));
  const end = await getCenter(getCityRow(page, CITY_IDS.london));
  await dragTouch(page, start, { x: end.x, y: end.y - 20 }, LONG_PRESS_DURATION_MS);
}

test('previews the first four saved cities and refuses a fifth', async ({ page }) => {
  await openWidgetCities(page, { scenario: 'demo' });

  await expect(page.getByRole('img', { name: 'medium widget' })).toHaveAccessibleName(
    /London 19:2\d, Bengaluru 00:5\d, Sydney 06:2\d, Tokyo 04:2\d$/,
  );
  await expect(page.getByText('The widget is full')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add São Paulo' })).toBeDisabled();
});

test('publishes a replaced city to the widgets', async ({ page }) => {
  await openWidgetCities(page, { scenario: 'demo' });

  await page.getByRole('button', { name: 'Remove London' }).click();
  await page.getByRole('button', { name: 'Add São Paulo' }).click();

  await expectPublishedCities(page, ['Bengaluru', 'Sydney', 'Tokyo', 'São Paulo']);
  await expect(page.getByRole('img', { name: 'small widget: Bengaluru' })).toBeVisible();
});

test('keeps a dragged order after a restart', async ({ page }) => {
  await openWidgetCities(page, { scenario: 'demo' });

  await dragSydneyToTop(page);
  await expectPublishedCities(page, ['Sydney', 'London', 'Bengaluru', 'Tokyo']);
  await openWidgetCities(page, { scenario: 'demo' });

  await expect(page.getByRole('img', { name: 'small widget: Sydney' })).toBeVisible();
});

test('restores the order when a move cannot be saved', async ({ page }) => {
  await openWidgetCities(page, { scenario: 'demo' });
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

test('offers no removal of the only city', async ({ page }) => {
  await openWidgetCities(page);

  await saveCities(page, [CITY_IDS.tokyo]);

  await expect(getCityRow(page, CITY_IDS.tokyo)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Remove Tokyo' })).toBeHidden();
});

test('adds the first city from the empty state', async ({ page }) => {
  await openWidgetCities(page);

  await page.getByRole('button', { name: 'Add city' }).click();
  await page.getByTestId('city-search-input').fill('tok');
  await page.getByTestId(`city-result-${CITY_IDS.tokyo}`).click();

  await expect(page.getByRole('img', { name: 'small widget: Tokyo' })).toBeVisible();
});
