import type { Page } from '@playwright/test';

import { getAddButton } from './controls';

export function getSearchInput(page: Page) {
  return page.getByTestId('city-search-input');
}

export function getSearchResults(page: Page) {
  return page.getByTestId(/^city-result-/);
}

export function getSearchResult(page: Page, cityId: number) {
  return page.getByTestId(`city-result-${cityId}`);
}

/** Opens City search from the Clocks tab and enters `query`. */
export async function searchCities(page: Page, query: string) {
  await getAddButton(page).click();
  await getSearchInput(page).fill(query);
}
