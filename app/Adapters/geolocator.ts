import { MS_PER_MINUTE } from '@Domain/duration';
import type { Geolocator } from '@Services/Geolocator';
import type { PermissionStatus } from '@Services/PermissionStatus';
import * as Location from 'expo-location';

/** An older position can be in a city that the user has left. */
const MAX_POSITION_AGE_MS = 10 * MS_PER_MINUTE;

export function createGeolocator(): Geolocator {
  return {
    getPermission: async () => getPermissionStatus(await Location.getForegroundPermissionsAsync()),

    requestPermission: async () =>
      getPermissionStatus(await Location.requestForegroundPermissionsAsync()),

    async getCoordinates() {
      if (!(await Location.hasServicesEnabledAsync())) return null;
      const { coords } =
        (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
        (await Location.getCurrentPositionAsync({
          accuracy: Location.Accuracy.Low,
          mayShowUserSettingsDialog: false,
        }));
      return { latitude: coords.latitude, longitude: coords.longitude };
    },
  };
}

function getPermissionStatus({ status }: Location.LocationPermissionResponse): PermissionStatus {
  if (status === Location.PermissionStatus.UNDETERMINED) return 'unknown';
  return status === Location.PermissionStatus.GRANTED ? 'granted' : 'denied';
}
