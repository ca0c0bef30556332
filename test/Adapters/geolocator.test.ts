import { createGeolocator } from '@Adapters/geolocator';
import * as Location from 'expo-location';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const COORDINATES = { latitude: 48.86, longitude: 2.35 };
const POSITION = { coords: COORDINATES } as Location.LocationObject;

const library = jest.mocked(Location);
const geolocator = createGeolocator();

beforeEach(() => {
  jest.resetAllMocks();
  library.hasServicesEnabledAsync.mockResolvedValue(true);
});

it.each([
  ['undetermined', 'unknown'],
  ['granted', 'granted'],
  ['denied', 'denied'],
])('reports the status %s as %s', async (status, expectedPermission) => {
  library.getForegroundPermissionsAsync.mockResolvedValue({
    status,
  } as Location.LocationPermissionResponse);

  expect(await geolocator.getPermission()).toBe(expectedPermission);
});

it('uses a recent position without requesting a fix', async () => {
  library.getLastKnownPositionAsync.mockResolvedValue(POSITION);

  expect(await geolocator.getCoordinates()).toEqual(COORDINATES);
  expect(library.getCurrentPositionAsync).not.toHaveBeenCalled();
});

it('requests a low-accuracy fix without a dialog when no position is recent', async () => {
  library.getLastKnownPositionAsync.mockResolvedValue(null);
  library.getCurrentPositionAsync.mockResolvedValue(POSITION);

  expect(await geolocator.getCoordinates()).toEqual(COORDINATES);
  expect(library.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.Low,
    mayShowUserSettingsDialog: false,
  });
});

it('returns null when location services are off', async () => {
  library.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await geolocator.getCoordinates()).toBeNull();
});
