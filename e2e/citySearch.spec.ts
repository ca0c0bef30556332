import type { Page } from '@playwright/test';

import { CITY_IDS, expect, openApp, openTab, saveCities, test } from './support/preview';

const UTC_CITY_ID = 1;

async function searchCities(page: Page, query: string) {
  await page.getByTestId('add-button').click();
  await getInput(page).fill(query);
}

function getInput(page: Page) {
  return page.getByTestId('city-search-input');
}

function getResults(page: Page) {
  return page.getByTestId(/^city-result-/);
}

function getResult(page: Page, cityId: number) {
  return page.getByTestId(`city-result-${cityId}`);
}

test('adds Tokyo with its flag and time after a search for "tok"', async ({ page }) => {
  await openApp(page);
  await searchCities(page, 'tok');
  await expect(getResults(page).first()).toHaveAccessibleName(/^Tokyo, Japan, 04:2\d, Night$/);

  await getResults(page).first().click();

  const row = page.getByTestId(`clock-row-${CITY_IDS.tokyo}`);
  await expect(row).toContainText('🇯🇵');
  await expect(row).toContainText(/04:2\d/);
  await expect(getInput(page)).toBeHidden();
});

test('opens with a focused field and suggestions', async ({ page }) => {
  await openApp(page);

  await page.getByTestId('add-button').click();

  await expect(getInput(page)).toBeFocused();
  await expect(page.getByRole('heading', { name: 'Around the world' })).toBeVisible();
  await expect(getResult(page, CITY_IDS.london)).toBeVisible();
});

test('disables a city that is already added', async ({ page }) => {
  await openApp(page);
  await saveCities(page, [CITY_IDS.tokyo]);

  await searchCities(page, 'tok');

  await expect(getResult(page, CITY_IDS.tokyo)).toBeDisabled();
  await expect(getResult(page, CITY_IDS.tokyo)).toHaveAccessibleName(/Already added/);
});

test('displays names in the language of the interface', async ({ page }) => {
  await openApp(page, { locale: 'ru' });

  await searchCities(page, 'tokyo');

  await expect(getResults(page).first()).toHaveAccessibleName(/^Токио, Япония/);
});

test('saves UTC like a city', async ({ page }) => {
  await openApp(page);
  await searchCities(page, 'utc');

  await getResult(page, UTC_CITY_ID).click();

  await expect(page.getByTestId(`clock-row-${UTC_CITY_ID}`)).toContainText(/19:2\d/);
});

test("chooses a reminder's zone, even a city that is already added", async ({ page }) => {
  await openApp(page);
  await saveCities(page, [CITY_IDS.tokyo]);
  await openTab(page, 'Reminders');
  await page.getByTestId('add-button').click();
  const zoneField = page.getByRole('button', { name: /^Time zone/ });
  await zoneField.click();
  await page.getByRole('button', { name: 'Search for a city' }).click();
  await getInput(page).fill('tok');

  await getResult(page, CITY_IDS.tokyo).click();

  await expect(zoneField).toContainText('Tokyo');
});

test('labels abbreviation matches and keeps name matches in view', async ({ page }) => {
  await openApp(page);

  await searchCities(page, 'ist');

  await expect(getResults(page).first()).toContainText('MumbaiIST');
  await expect(page.getByRole('button', { name: /^Istanbul/ })).toBeInViewport();
});

test('returns from no results to the suggestions when the query is cleared', async ({ page }) => {
  await openApp(page);
  await searchCities(page, 'zzzq');
  await expect(page.getByText('No cities found')).toBeVisible();

  await page.getByRole('button', { name: 'Clear search' }).click();

  await expect(getInput(page)).toBeFocused();
  await expect(getResult(page, CITY_IDS.london)).toBeVisible();
});

test('scrolls to the first result when the query changes', async ({ page }) => {
  await openApp(page);
  await searchCities(page, 's');
  await getResults(page).nth(25).scrollIntoViewIfNeeded();

  await getInput(page).fill('t');

  await expect(getResult(page, CITY_IDS.tokyo)).toBeInViewport();
  await expect(getInput(page)).toBeFocused();
});

test('refuses a 51st city with a message', async ({ page }) => {
  await openApp(page, { scenario: 'full' });
  await searchCities(page, 'tromso');
  const messages = page.getByText('You have 50 cities, the maximum');
  await expect(messages).toHaveCount(1);

  await page.getByRole('button', { name: /^Tromsø/ }).click();

  await expect(messages).toHaveCount(2);
  await expect(getInput(page)).toHaveValue('tromso');
});

test('keeps the query and shows an error when saving fails', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => {
    window.preview.runtime.actions.addCity = () => Promise.reject(new Error('disk full'));
  });
  await searchCities(page, 'tok');

  await getResult(page, CITY_IDS.tokyo).click();

  await expect(page.getByText('Couldn’t save that')).toBeVisible();
  await expect(getInput(page)).toHaveValue('tok');
});

test('ignores a second press while the first is being saved', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => {
    const { actions } = window.preview.runtime;
    const { addCity } = actions;
    actions.addCity = async (cityId) => {
      await new Promise((resolve) => window.addEventListener('resumeSave', resolve));
      return addCity(cityId);
    };
  });
  await searchCities(page, '');

  await getResult(page, CITY_IDS.tokyo).click();
  await getResult(page, CITY_IDS.london).click();
  await page.evaluate(() => window.dispatchEvent(new Event('resumeSave')));

  await expect(page.getByTestId(`clock-row-${CITY_IDS.tokyo}`)).toBeVisible();
  await expect(page.getByTestId(`clock-row-${CITY_IDS.london}`)).toHaveCount(0);
});

test('ignores the late response to an earlier query', async ({ page }) => {
  await openApp(page);
  await page.evaluate(async () => {
    const { cityRepository } = window.preview.runtime;
    const { searchCities } = cityRepository;
    const lateResults = await searchCities('lon');
    cityRepository.searchCities = (query) =>
      query === 'lon'
        ? new Promise((resolve) => window.addEventListener('respond', () => resolve(lateResults)))
        : searchCities(query);
  });
  await searchCities(page, 'lon');
  await getInput(page).fill('bombay');
  await expect(getResults(page)).toHaveCount(1);

  await page.evaluate(() => {
    window.dispatchEvent(new Event('respond'));
    return new Promise((resolve) => requestIdleCallback(resolve));
  });

  await expect(getResults(page)).toHaveText([/Mumbai/]);
});

test('shows a progress indicator until the first response', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => {
    window.preview.runtime.cityRepository.searchCities = () => new Promise(() => {});
  });

  await searchCities(page, 'tok');

  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test('recovers from an unreadable city database with Retry', async ({ page }) => {
  await page.addInitScript(() => {
    window.configureServices = (services) => {
      const { openCityDatabase } = services;
      services.openCityDatabase = () =>
        sessionStorage.getItem('isRepaired')
          ? openCityDatabase()
          : Promise.reject(new Error('missing asset'));
    };
  });
  await openApp(page);
  await searchCities(page, 'bombay');
  await expect(page.getByText('Can’t search cities')).toBeVisible();
  await page.evaluate(() => sessionStorage.setItem('isRepaired', 'true'));

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(getResults(page)).toHaveText([/Mumbai/]);
});
