import { getClockRow, getClockRows } from './support/clocks';
import { openTab } from './support/controls';
import { getPendingNotifications, getUploadedRecordCount } from './support/device';
import {
  advanceUntilVisible,
  ASYNC_FAULTS,
  buildFaults,
  clearFaultsAndRetry,
  disableServiceTimeouts,
  installFaults,
  setFaults,
} from './support/faults';
import { CITY_IDS, DEMO, expect, openApp, test } from './support/preview';
import { getSyncStatus, openSettings } from './support/settings';

/** The location row and five saved cities. */
const DEMO_ROW_COUNT = 6;

const GEOLOCATOR_METHODS = ['geolocator.getPermission', 'geolocator.getCoordinates'];
const SCHEDULER_METHODS = [
  'scheduler.getAccess',
  'scheduler.getPendingNotifications',
  'scheduler.scheduleOccurrences',
];
const SYNC_METHODS = ['syncStore.getStatus', 'syncStore.pullRecords'];
const OPTIONAL_METHODS = ['pushGateway.registerDevice', 'quickActionMenu.setActions'];

test('shows every row while location, scheduling and sync hang', async ({ page }) => {
  const methods = [GEOLOCATOR_METHODS, SCHEDULER_METHODS, SYNC_METHODS, OPTIONAL_METHODS].flat();
  await installFaults(page, buildFaults(methods, 'hangs'));
  await disableServiceTimeouts(page);

  await openApp(page, DEMO);

  await expect(getClockRows(page)).toHaveCount(DEMO_ROW_COUNT);
});

test('shows the location row and a spinner while the city database hangs', async ({ page }) => {
  await installFaults(page);
  await openApp(page, DEMO);
  await setFaults(page, { openCityDatabase: 'hangs' });
  await disableServiceTimeouts(page);

  await openApp(page, DEMO);

  await expect(getClockRow(page, 'location')).toContainText('New York');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(page.getByText('Who’s on your clock?')).toBeHidden();
});

test('shows every row when each optional service fails', async ({ page }) => {
  await installFaults(page, {
    ...buildFaults([...GEOLOCATOR_METHODS, ...OPTIONAL_METHODS], 'rejects'),
    ...buildFaults(['widgetPublisher.publishPayload', 'keyValueStorage.getString'], 'throws'),
  });

  await openApp(page, DEMO);

  await expect(getClockRows(page)).toHaveCount(DEMO_ROW_COUNT);
  await expect(getClockRow(page, 'location')).toContainText('New York');
});

for (const fault of ASYNC_FAULTS) {
  test(`reports a scheduler that ${fault}, and schedules after Retry`, async ({ page }) => {
    await installFaults(page, buildFaults(SCHEDULER_METHODS, fault));
    await openApp(page, DEMO);
    await openTab(page, 'Reminders');
    const banner = page.getByText('Some reminders may not ring');
    await advanceUntilVisible(banner);

    await clearFaultsAndRetry(page);

    await advanceUntilVisible(page.locator('body').filter({ hasNot: banner }));
    expect(await getPendingNotifications(page)).toHaveLength(24);
  });

  test(`reports a sync store that ${fault}, and syncs when it recovers`, async ({ page }) => {
    await installFaults(page, buildFaults(SYNC_METHODS, fault));
    await openSettings(page, DEMO);
    await advanceUntilVisible(page.getByText('Couldn’t reach iCloud'));

    await setFaults(page, {});

    await advanceUntilVisible(getSyncStatus(page, 'Synced'));
    expect(await getUploadedRecordCount(page)).toBe(9);
  });

  test(`reports a city database that ${fault}, and keeps the saved cities`, async ({ page }) => {
    await installFaults(page, { 'cityDatabase.queryRows': fault });
    await openApp(page, DEMO);
    await advanceUntilVisible(page.getByText('Can’t load your cities'));

    await clearFaultsAndRetry(page);

    await advanceUntilVisible(getClockRow(page, CITY_IDS.tokyo));
    await expect(getClockRows(page)).toHaveCount(DEMO_ROW_COUNT);
  });
}
