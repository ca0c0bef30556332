import { createLocationCoordinator } from '@Services/location/locationCoordinator';
import type { PermissionStatus } from '@Services/PermissionStatus';
import { waitFor } from '@testing-library/react-native';

import { FakeGeolocator } from '../../../dev/FakeGeolocator';
import { createTestCityRepository } from '../../support/cityDatabase';
import { createTestDevice, loadTestStores, type TestDevice } from '../../support/createTestDevice';

const BOSTON = { latitude: 42.36, longitude: -71.06 };
const MIAMI = { latitude: 25.77, longitude: -80.19 };

const cityRepository = createTestCityRepository();

async function launchApp(permission: PermissionStatus, previousDevice?: TestDevice) {
  const device = previousDevice ?? (await createTestDevice({ timeZone: 'America/New_York' }));
  const { stores } = await loadTestStores(device);
  const geolocator = new FakeGeolocator(permission, BOSTON);
  const coordinator = createLocationCoordinator({ ...device, stores, geolocator, cityRepository });
  const getRow = () => {
    const { permission, location } = stores.location.getState();
    const { names, countryCode, timeZone } = location;
    return { permission, name: names.en, countryCode, timeZone };
  };
  return { device, stores, geolocator, coordinator, getRow };
}

async function launchAppInBoston() {
  const app = await launchApp('granted');
  app.coordinator.start();
  await app.coordinator.refreshLocation();
  return app;
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['unknown', 'New York'],
  ['denied', 'New York'],
  ['granted', 'Boston'],
] as const)('with permission %s names the row %s', async (permission, name) => {
  const { coordinator, getRow } = await launchApp(permission);

  await coordinator.refreshLocation();

  expect(getRow()).toEqual({ permission, name, countryCode: 'US', timeZone: 'America/New_York' });
});

it('names the nearest city after the user grants permission', async () => {
  const { coordinator, getRow } = await launchApp('unknown');

  await coordinator.requestPermission();

  expect(getRow()).toMatchObject({ permission: 'granted', name: 'Boston' });
});

it("shows the zone's city while a fix is pending", async () => {
  const { coordinator, geolocator, getRow } = await launchApp('granted');
  let rowBeforeFix;
  jest.spyOn(geolocator, 'getCoordinates').mockImplementation(async () => {
    rowBeforeFix = getRow();
    return BOSTON;
  });

  await coordinator.refreshLocation();

  expect(rowBeforeFix).toMatchObject({
    permission: 'granted',
    name: 'New York',
    countryCode: 'US',
  });
});

it('ignores a fix that arrives after a later refresh', async () => {
  const { coordinator, geolocator, getRow } = await launchApp('granted');
  const pendingFix = { resolve: (_coordinates: typeof MIAMI) => {} };
  jest
    .spyOn(geolocator, 'getCoordinates')
    .mockReturnValueOnce(new Promise((resolve) => (pendingFix.resolve = resolve)));

  const outdatedRefresh = coordinator.refreshLocation();
  await waitFor(() => expect(getRow()).toMatchObject({ permission: 'granted', countryCode: 'US' }));
  await coordinator.refreshLocation();
  pendingFix.resolve(MIAMI);
  await outdatedRefresh;

  expect(getRow().name).toBe('Boston');
});

it('restores the previous row synchronously at launch', async () => {
  const { device } = await launchAppInBoston();
  const { coordinator, getRow } = await launchApp('granted', device);

  coordinator.start();

  expect(getRow()).toMatchObject({ permission: 'granted', name: 'Boston' });
});

it('does not replace the restored row during the first refresh', async () => {
  const { device } = await launchAppInBoston();
  const { coordinator, stores } = await launchApp('granted', device);
  coordinator.start();
  const listener = jest.fn();
  stores.location.subscribe(listener);

  await coordinator.refreshLocation();

  expect(listener).not.toHaveBeenCalled();
});

it('does not restore a row of another zone', async () => {
  const { device } = await launchAppInBoston();
  const deviceInTokyo = {
    ...(await createTestDevice({ timeZone: 'Asia/Tokyo' })),
    keyValueStorage: device.keyValueStorage,
  };
  const { coordinator, getRow } = await launchApp('denied', deviceInTokyo);

  coordinator.start();

  expect(getRow()).toMatchObject({ name: 'Tokyo', timeZone: 'Asia/Tokyo' });
});

it('refreshes when the app enters the foreground', async () => {
  const { device, geolocator, getRow } = await launchAppInBoston();
  geolocator.coordinates = MIAMI;

  device.deviceEnvironment.updateSettings({ isForeground: false });
  device.deviceEnvironment.updateSettings({ isForeground: true });

  await waitFor(() => expect(getRow().name).toBe('Miami'));
});

it('shows the name of the new zone synchronously after a zone change', async () => {
  const { device, geolocator, getRow } = await launchAppInBoston();
  geolocator.coordinates = null;

  device.deviceEnvironment.updateSettings({ timeZone: 'Asia/Calcutta' });

  expect(getRow()).toMatchObject({ name: 'Calcutta', timeZone: 'Asia/Calcutta' });
});

it("shows the new zone's city after a zone change without a fix", async () => {
  const { device, geolocator, getRow } = await launchAppInBoston();
  geolocator.coordinates = null;

  device.deviceEnvironment.updateSettings({ timeZone: 'Asia/Calcutta' });

  await waitFor(() =>
    expect(getRow()).toMatchObject({ name: 'Kolkata', timeZone: 'Asia/Calcutta' }),
  );
});

it.each([
  ['returns nothing', () => Promise.resolve(null)],
  ['rejects', () => Promise.reject(new Error('location unavailable'))],
])('keeps the last known city when the fix %s', async (_description, getCoordinates) => {
  const { coordinator, geolocator, getRow } = await launchAppInBoston();
  geolocator.getCoordinates = getCoordinates;

  await coordinator.refreshLocation();

  expect(getRow().name).toBe('Boston');
});

it("returns to the zone's city when permission is revoked", async () => {
  const { coordinator, geolocator, getRow } = await launchAppInBoston();
  geolocator.permission = 'denied';

  await coordinator.refreshLocation();

  expect(getRow()).toMatchObject({ permission: 'denied', name: 'New York' });
});

it('keeps the previous permission when reading it fails', async () => {
  const { coordinator, geolocator, getRow } = await launchAppInBoston();
  jest.spyOn(geolocator, 'getPermission').mockRejectedValue(new Error('service unavailable'));

  await coordinator.refreshLocation();

  expect(getRow().permission).toBe('granted');
});

it('shows the name of the zone when the city database fails', async () => {
  const { coordinator, getRow } = await launchApp('denied');
  jest.spyOn(cityRepository, 'findZoneCity').mockRejectedValue(new Error('missing asset'));

  await coordinator.refreshLocation();

  expect(getRow()).toMatchObject({ permission: 'denied', name: 'New York', countryCode: null });
});

it('names the row when the storage is full', async () => {
  const { device, coordinator, getRow } = await launchApp('granted');
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(device.keyValueStorage, 'setString').mockImplementation(() => {
    throw new Error('disk full');
  });

  await coordinator.refreshLocation();

  expect(getRow().name).toBe('Boston');
});
