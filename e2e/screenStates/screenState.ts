import type { Page } from '@playwright/test';

import { updateDeviceSettings } from '../support/device';
import { disableServiceTimeouts } from '../support/faults';
import { buildPreviewPath, configureLaunch, type PreviewParameters } from '../support/preview';

export interface ScreenState {
  name: string;
  /** Preview parameters besides the defaults. */
  parameters?: PreviewParameters;
  /** Runs in the page before the app starts. */
  configureServices?: NonNullable<Window['configureServices']>;
  /** True for a state that shows only a spinner. Service timeouts are disabled to keep it. */
  isLoading?: boolean;
  /** Navigates from the launch screen to the state, in English. */
  openState?(page: Page): Promise<unknown>;
  /** Shows transient content again after a change of language, text size or viewport. */
  refreshState?(page: Page): Promise<unknown>;
}

export interface DisplayVariant {
  language: string;
  fontScale: number;
  viewport: { width: number; height: number };
  colorScheme?: 'light' | 'dark';
}

export async function openScreenState(page: Page, state: ScreenState) {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  if (state.configureServices) await configureLaunch(page, state.configureServices);
  if (state.isLoading) await disableServiceTimeouts(page);
  await page.goto(buildPreviewPath(state.parameters));
  await page
    .getByRole(state.isLoading ? 'progressbar' : 'heading')
    .first()
    .waitFor({ timeout: 60_000 });
  await state.openState?.(page);
}

/** Changes the device settings of the running app and waits until its layout is stable. */
export async function applyVariant(page: Page, state: ScreenState, variant: DisplayVariant) {
  await page.setViewportSize(variant.viewport);
  const { language, fontScale, colorScheme = 'light' } = variant;
  await updateDeviceSettings(page, { languageCodes: [language], fontScale, colorScheme });
  await state.refreshState?.(page);
  await page.evaluate(waitUntilLayoutIsStable);
}

/** Runs in the page. */
async function waitUntilLayoutIsStable() {
  const STABLE_FRAME_COUNT = 6;
  let previousLayout = '';
  for (let frameCount = 0; frameCount < STABLE_FRAME_COUNT; frameCount += 1) {
    await new Promise(requestAnimationFrame);
    const textElements = [...document.querySelectorAll('[dir=auto]')];
    const layout = JSON.stringify(textElements.map((element) => element.getBoundingClientRect()));
    if (layout !== previousLayout) frameCount = 0;
    previousLayout = layout;
  }
}
