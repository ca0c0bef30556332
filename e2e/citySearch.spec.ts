import {
  getSearchInput,
  getSearchResult,
  getSearchResults,
  searchCities,
} from './support/citySearch';
import { getClockRow, openWithCities } from './support/clocks';
import { getAddButton, getButton, pressButton } from './support/controls';
import { clearFaultsAndRetry, installFaults } from './support/faults';
import { CITY_IDS, expect, openApp, test } from './support/preview';
import { openNewReminder, openZoneSearch } from './support/reminderEditor';

test('adds Tokyo with its flag and time after a search for "tok"', async ({ page }) => {
  await openApp(page);
  await searchCities(page, 'tok');
  await expect(getSearchResults(page).first()).toHaveAccessibleName(
    /^Tokyo, Japan, 04:2\d, Night$/,
  );

  await getSearchResults(page).first().click();

  const row = getClockRow(page, CITY_IDS.tokyo);
  await expect(row).toContainText('🇯🇵');
  await expect(row).toContainText(/04:2\d/);
  await expect(getSearchInput(page)).toBeHidden();
});

test('opens with a focused field and suggestions', async ({ page }) => {
  await openApp(page);

  await getAddButton(page).click();

  await expect(getSearchInput(page)).toBeFocused();
  await expect(page.getByRole('heading', { name: 'Around the world' })).toBeVisible();
  await expect(getSearchResult(page, CITY_IDS.london)).toBeVisible();
});

test('disables a city that is already added', async ({ page }) => {
  await openWithCities(page, [CITY_IDS.tokyo]);

  await searchCities(page, 'tok');

  await expect(getSearchResult(page, CITY_IDS.tokyo)).toBeDisabled();
  await expect(getSearchResult(page, CITY_IDS.tokyo)).toHaveAccessibleName(/Already added/);
});

test('displays names in the language of the interface', async ({ page }) => {
  await openApp(page, { locale: 'ru' });

  await searchCities(page, 'tokyo');

  await expect(getSearchResults(page).first()).toHaveAccessibleName(/^Токио, Япония/);
});

test('saves UTC like a city', async ({ page }) => {
  await openApp(page);
  await searchCities(page, 'utc');

  await getSearchResult(page, CITY_IDS.utc).click();

  await expect(getClockRow(page, CITY_IDS.utc)).toContainText(/19:2\d/);
});

test("selects a reminder's zone, even a city that is already added", async ({ page }) => {
  await openNewReminder(page);
  await openZoneSearch(page);
  await getSearchInput(page).fill('tok');

  await getSearchResult(page, CITY_IDS.tokyo).click();

  await expect(getButton(page, /^Time zone,/)).toContainText('Tokyo');
});

test('labels abbreviation matches and keeps name matches in the viewport', async ({ page }) => {
  await openApp(page);

  await searchCities(page, 'ist');

  await expect(getSearchResults(page).first()).toContainText('MumbaiIST');
  await expect(getButton(page, /^Istanbul/)).toBeInViewport();
});

test('returns from no results to the suggestions when the query is cleared', async ({ page }) => {
  await openApp(page);
  await searchCities(page, 'zzzq');
  await expect(page.getByText('No cities found')).toBeVisible();

  await pressButton(page, 'Clear search');

  await expect(getSearchInput(page)).toBeFocused();
  await expect(getSearchResult(page, CITY_IDS.london)).toBeVisible();
});

test('scrolls to the first result when the query changes', async ({ page }) => {
  await openApp(page);
  await searchCities(page, 's');
  await getSearchResults(page).nth(25).scrollIntoViewIfNeeded();

  await getSearchInput(page).fill('t');

  await expect(getSearchResult(page, CITY_IDS.tokyo)).toBeInViewport();
  await expect(getSearchInput(page)).toBeFocused();
});

test('rejects a 51st city with a message', async ({ page }) => {
  await openApp(page, { scenario: 'full' });
  await searchCities(page, 'tromso');
  const messages = page.getByText('You have 50 cities, the maximum');
  await expect(messages).toHaveCount(1);

  await pressButton(page, /^Tromsø/);

  await expect(messages).toHaveCount(2);
  await expect(getSearchInput(page)).toHaveValue('tromso');
});

test('keeps the query and shows an error when saving fails', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => {
    window.preview.runtime.actions.addCity = () => Promise.reject(new Error('disk full'));
  });
  await searchCities(page, 'tok');

  await getSearchResult(page, CITY_IDS.tokyo).click();

  await expect(page.getByText('Couldn’t save that')).toBeVisible();
  await expect(getSearchInput(page)).toHaveValue('tok');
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

  await getSearchResult(page, CITY_IDS.tokyo).click();
  await getSearchResult(page, CITY_IDS.london).click();
  await page.evaluate(() => window.dispatchEvent(new Event('resumeSave')));

  await expect(getClockRow(page, CITY_IDS.tokyo)).toBeVisible();
  await expect(getClockRow(page, CITY_IDS.london)).toHaveCount(0);
});

test('ignores the stale response to an earlier query', async ({ page }) => {
  await openApp(page);
  await page.evaluate(async () => {
    const { cityRepository } = window.preview.runtime;
    const originalSearch = cityRepository.searchCities;
    const staleResults = await originalSearch('lon');
    cityRepository.searchCities = (query) =>
      query === 'lon'
        ? new Promise((resolve) => window.addEventListener('respond', () => resolve(staleResults)))
        : originalSearch(query);
  });
  await searchCities(page, 'lon');
  await getSearchInput(page).fill('bombay');
  await expect(getSearchResults(page)).toHaveCount(1);

  await page.evaluate(() => {
    window.dispatchEvent(new Event('respond'));
    return new Promise((resolve) => requestIdleCallback(resolve));
  });

  await expect(getSearchResults(page)).toHaveText([/Mumbai/]);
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
  await installFaults(page, { openCityDatabase: 'rejects' });
  await openApp(page);
  await searchCities(page, 'bombay');
  await expect(page.getByText('Can’t search cities')).toBeVisible();

  await clearFaultsAndRetry(page);

  await expect(getSearchResults(page)).toHaveText([/Mumbai/]);
});
