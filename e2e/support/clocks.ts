import type { Page } from '@playwright/test';

import { pickDate, pickTime, pressButton } from './controls';
import { dragTouch, getCenter, waitUntilActionable } from './gestures';
import { openApp, type PreviewParameters } from './preview';
import { saveCities } from './userData';

/** The system slider of the preview keeps half of its 20 px thumb free at each end. */
const SLIDER_INSET = 10;

/** Launches the app and saves `cityIds`. */
export async function openWithCities(
  page: Page,
  cityIds: number[],
  parameters: PreviewParameters = {},
) {
  await openApp(page, parameters);
  await saveCities(page, cityIds);
}

export function getClockRow(page: Page, cityId: number | 'location') {
  return page.getByTestId(`clock-row-${cityId}`);
}

export function getClockRows(page: Page) {
  return page.getByTestId(/^clock-row-/);
}

/** Drags the thumb from the centre to `offsetHours`. */
export async function dragSlider(page: Page, offsetHours: number) {
  const slider = page.getByTestId('time-slider');
  await waitUntilActionable(slider);
  const { width } = await slider.boundingBox();
  const center = await getCenter(slider);
  const distance = (offsetHours / 24) * (width - 2 * SLIDER_INSET);
  await dragTouch(page, center, { x: center.x + distance, y: center.y });
}

/** Returns the city ids from top to bottom; the list positions its rows independently of DOM order. */
export function getDisplayedCityIds(page: Page) {
  return page
    .getByTestId(/^clock-row-\d/)
    .evaluateAll((rows) =>
      rows
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((row) => Number(row.dataset.testid.replace('clock-row-', ''))),
    );
}

/** Completes "Go to a time" in the open City sheet. */
export async function goToTime(page: Page, date: string, time: string) {
  await pressButton(page, 'Go to a time');
  await pickDate(page, date);
  await pickTime(page, time);
}
