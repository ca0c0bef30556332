import { pressButton } from './support/controls';
import { expect, test } from './support/preview';
import { openSettings } from './support/settings';

test.beforeEach(async ({ page }) => {
  await openSettings(page);
  await pressButton(page, /^About Noonward/);
});

test('shows the zone data version, the limits and the data attribution', async ({ page }) => {
  await expect(page.getByText(/^Time zone data 20\d\d[a-z]$/)).toBeVisible();
  await expect(page.getByText('next 8 alerts of each reminder, and 60 in all')).toBeVisible();
  await expect(page.getByText('City data © GeoNames')).toBeVisible();
});

test('opens the text of a licence', async ({ page }) => {
  await pressButton(page, 'Unicode CLDR');

  await expect(page.getByRole('dialog')).toContainText('UNICODE LICENSE V3');
});
