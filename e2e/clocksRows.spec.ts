import { getClockRow, getClockRows, openWithCities } from './support/clocks';
import { getButton, pressButton } from './support/controls';
import { setDeviceTime, updateDeviceSettings } from './support/device';
import { clearFaultsAndRetry, installFaults, setFaults } from './support/faults';
import { CITY_IDS, expect, openApp, test } from './support/preview';

test('shows only the location row and Add city on a fresh install', async ({ page }) => {
  await openApp(page);

  await expect(getClockRows(page)).toHaveCount(1);
  await expect(getClockRow(page, 'location')).toHaveAccessibleName(
    /^New York, Current location, 14:2\d, Day$/,
  );
  await expect(getButton(page, 'Add city').first()).toBeVisible();
  await expect(page.getByTestId('time-slider')).toBeHidden();
});

for (const { season, now, expectedTime, expectedOffset } of [
  { season: 'summer', now: '2027-07-02T00:00Z', expectedTime: /09:0\d/, expectedOffset: '+13 h' },
  { season: 'winter', now: '2027-01-12T01:00Z', expectedTime: /10:0\d/, expectedOffset: '+14 h' },
]) {
  test(`shows Tokyo on the next day at 20:00 in New York in ${season}`, async ({ page }) => {
    await openWithCities(page, [CITY_IDS.tokyo], { now });

    const row = getClockRow(page, CITY_IDS.tokyo);
    await expect(getClockRow(page, 'location')).toContainText(/20:0\d/);
    await expect(row).toContainText(expectedTime);
    await expect(row).toContainText(expectedOffset);
    await expect(row).toContainText('+1 day');
  });
}

test('gives a row one accessible name, on a 12-hour clock', async ({ page }) => {
  await openWithCities(page, [CITY_IDS.bengaluru], { hourCycle: '12' });

  await expect(getClockRow(page, CITY_IDS.bengaluru)).toHaveAccessibleName(
    /^Bengaluru, India, 12:5\d\sAM, \+1 day, Night, 10\sh 30\smin ahead of you$/,
  );
});

test('changes the time and the phase on the minute', async ({ page }) => {
  await openApp(page);

  await setDeviceTime(page, '2027-01-11T22:59:58Z');

  await expect(getClockRow(page, 'location')).toHaveAccessibleName(/18:00, Dusk$/);
});

for (const { title, isReduceMotionEnabled, expectedProperties } of [
  {
    title: 'crossfades sky and text at a phase change',
    isReduceMotionEnabled: false,
    expectedProperties: ['color', 'opacity'],
  },
  {
    title: 'skips the crossfade with Reduce Motion',
    isReduceMotionEnabled: true,
    expectedProperties: [],
  },
]) {
  test(title, async ({ page }) => {
    await openApp(page);
    const row = getClockRow(page, 'location');
    await updateDeviceSettings(page, { isReduceMotionEnabled });
    await expect(row.locator('radialGradient')).toBeAttached();
    const propertyNames = await row.evaluateHandle((element) => {
      const names = new Set<string>();
      element.addEventListener('transitionrun', ({ propertyName }) => names.add(propertyName));
      return names;
    });

    await setDeviceTime(page, '2027-01-11T23:00Z');

    await expect(row.getByText('New York')).toHaveCSS('color', 'rgb(255, 255, 255)');
    expect(await propertyNames.evaluate((names) => [...names].sort())).toEqual(expectedProperties);
  });
}

test('labels the row "Location off" when location is denied', async ({ page }) => {
  await openApp(page, { location: 'denied' });

  await expect(getClockRow(page, 'location')).toHaveAccessibleName(/^New York, Location off, 14:2/);
  await expect(getButton(page, 'Use my location')).toBeHidden();
});

test('shows the nearest city after "Use my location"', async ({ page }) => {
  await openApp(page, { location: 'unknown' });
  await expect(getClockRow(page, 'location')).toContainText('New York');
  await page.evaluate(() => {
    window.preview.services.geolocator.coordinates = { latitude: 42.36, longitude: -71.06 };
  });

  await pressButton(page, 'Use my location');

  await expect(getClockRow(page, 'location')).toContainText('Boston');
  await expect(getButton(page, 'Use my location')).toBeHidden();
});

test('warns about an unknown device zone and uses its offset', async ({ page }) => {
  await openApp(page);

  await updateDeviceSettings(page, {
    timeZone: 'Europe/Atlantis',
    utcOffsetMinutes: 180,
  });

  await expect(page.getByRole('alert')).toContainText('Using GMT+03:00');
  await expect(getClockRow(page, 'location')).toContainText(/22:2\d/);
});

test('loads the saved cities with Retry after the city database failed', async ({ page }) => {
  await installFaults(page);
  await openWithCities(page, [CITY_IDS.tokyo]);
  await setFaults(page, { openCityDatabase: 'rejects' });
  await openApp(page);
  await expect(page.getByRole('alert')).toContainText('Can’t load your cities');

  await clearFaultsAndRetry(page);

  await expect(getClockRow(page, CITY_IDS.tokyo)).toBeVisible();
  await expect(page.getByText('Can’t load your cities')).toBeHidden();
});
