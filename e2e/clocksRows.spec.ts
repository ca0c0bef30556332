import { getClockRow, getClockRows } from './support/clocks';
import { CITY_IDS, expect, openApp, saveCities, setDeviceTime, test } from './support/preview';

test('shows only the location row and Add city on a fresh install', async ({ page }) => {
  await openApp(page);

  await expect(getClockRows(page)).toHaveCount(1);
  await expect(getClockRow(page, 'location')).toHaveAccessibleName(
    /^New York, Current location, 14:2\d, Day$/,
  );
  await expect(page.getByRole('button', { name: 'Add city' }).first()).toBeVisible();
  await expect(page.getByTestId('time-slider')).toBeHidden();
});

for (const { season, now, expectedTime, expectedOffset } of [
  { season: 'summer', now: '2027-07-02T00:00Z', expectedTime: /09:0\d/, expectedOffset: '+13 h' },
  { season: 'winter', now: '2027-01-12T01:00Z', expectedTime: /10:0\d/, expectedOffset: '+14 h' },
]) {
  test(`shows Tokyo on the next day at 20:00 in New York in ${season}`, async ({ page }) => {
    await openApp(page, { now });
    await saveCities(page, [CITY_IDS.tokyo]);

    const row = getClockRow(page, CITY_IDS.tokyo);
    await expect(getClockRow(page, 'location')).toContainText(/20:0\d/);
    await expect(row).toContainText(expectedTime);
    await expect(row).toContainText(expectedOffset);
    await expect(row).toContainText('+1 day');
  });
}

test('reads a row as one sentence, on a 12-hour clock', async ({ page }) => {
  await openApp(page, { hourCycle: '12' });
  await saveCities(page, [CITY_IDS.bengaluru]);

  await expect(getClockRow(page, CITY_IDS.bengaluru)).toHaveAccessibleName(
    /^Bengaluru, India, 12:5\d\sAM, \+1 day, Night, 10\sh 30\smin ahead of you$/,
  );
});

test('changes the time and the phase on the minute', async ({ page }) => {
  await openApp(page);

  await setDeviceTime(page, '2027-01-11T22:59:58Z');

  await expect(getClockRow(page, 'location')).toHaveAccessibleName(/18:00, Dusk$/);
});

for (const { isReduceMotionEnabled, expectedNames } of [
  { isReduceMotionEnabled: false, expectedNames: ['animationstart', 'transitionrun'] },
  { isReduceMotionEnabled: true, expectedNames: [] },
]) {
  test(`${isReduceMotionEnabled ? 'skips the crossfade with Reduce Motion' : 'crossfades sky and text at a phase change'}`, async ({
    page,
  }) => {
    await openApp(page);
    const row = getClockRow(page, 'location');
    await page.evaluate(
      (settings) => window.preview.services.deviceEnvironment.updateSettings(settings),
      { isReduceMotionEnabled },
    );
    await expect(row.locator('radialGradient')).toBeAttached();
    const eventNames = await row.evaluateHandle((element) => {
      const names = new Set<string>();
      for (const name of ['animationstart', 'transitionrun']) {
        element.addEventListener(name, () => names.add(name));
      }
      return names;
    });

    await setDeviceTime(page, '2027-01-11T23:00Z');

    await expect(row.getByText('New York')).toHaveCSS('color', 'rgb(255, 255, 255)');
    expect(await eventNames.evaluate((names) => [...names].sort())).toEqual(expectedNames);
  });
}

test('labels the row "Location off" when location is denied', async ({ page }) => {
  await openApp(page, { location: 'denied' });

  await expect(getClockRow(page, 'location')).toHaveAccessibleName(/^New York, Location off, 14:2/);
  await expect(page.getByRole('button', { name: 'Use my location' })).toBeHidden();
});

test('names the nearest city after "Use my location"', async ({ page }) => {
  await openApp(page, { location: 'unknown' });
  await expect(getClockRow(page, 'location')).toContainText('New York');
  await page.evaluate(() => {
    window.preview.services.geolocator.coordinates = { latitude: 42.36, longitude: -71.06 };
  });

  await page.getByRole('button', { name: 'Use my location' }).click();

  await expect(getClockRow(page, 'location')).toContainText('Boston');
  await expect(page.getByRole('button', { name: 'Use my location' })).toBeHidden();
});

test('warns about an unknown device zone and uses its offset', async ({ page }) => {
  await openApp(page);

  await page.evaluate(() =>
    window.preview.services.deviceEnvironment.updateSettings({
      timeZone: 'Europe/Atlantis',
      utcOffsetMinutes: 180,
    }),
  );

  await expect(page.getByRole('alert')).toContainText('Using GMT+03:00');
  await expect(getClockRow(page, 'location')).toContainText(/22:2\d/);
});

test('loads the saved cities with Retry after the city database failed', async ({ page }) => {
  await openApp(page);
  await saveCities(page, [CITY_IDS.tokyo]);
  await page.addInitScript(() => {
    window.configureServices = (services) => {
      const { openCityDatabase } = services;
      services.openCityDatabase = () =>
        location.hash === '#readable' ? openCityDatabase() : Promise.reject(new Error('I/O error'));
    };
  });
  await openApp(page);
  await expect(page.getByRole('alert')).toContainText('Can’t load your cities');
  await page.evaluate(() => (location.hash = 'readable'));

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(getClockRow(page, CITY_IDS.tokyo)).toBeVisible();
  await expect(page.getByText('Can’t load your cities')).toBeHidden();
});
