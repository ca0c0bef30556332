import { test } from '@playwright/test';

import { SCREEN_STATES } from './screenStates';
import { applyVariant, type DisplayVariant, openScreenState } from './screenStates/screenState';

const OUTPUT_DIRECTORY = 'screenshots';
const BASE_VARIANT = { language: 'en', fontScale: 1, viewport: { width: 390, height: 844 } };
const VARIANTS: Record<string, DisplayVariant> = {
  light: BASE_VARIANT,
  dark: { ...BASE_VARIANT, colorScheme: 'dark' },
  russian: { ...BASE_VARIANT, language: 'ru' },
  french: { ...BASE_VARIANT, language: 'fr', colorScheme: 'dark' },
  'largest-text': { ...BASE_VARIANT, language: 'es', fontScale: 3.1 },
  'largest-text-narrow': { language: 'ru', fontScale: 3.1, viewport: { width: 320, height: 568 } },
};

for (const state of SCREEN_STATES) {
  test(`capture ${state.name}`, async ({ page }) => {
    await openScreenState(page, state);
    for (const [variantName, variant] of Object.entries(VARIANTS)) {
      await applyVariant(page, state, variant);
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variantName}/${state.name}.png` });
    }
  });
}
