import type { PermissionStatus } from './PermissionStatus';

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface Geolocator {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Returns a low-accuracy position, or null if there is no fix. Never shows a prompt. */
  getCoordinates(): Promise<Coordinates | null>;
}
