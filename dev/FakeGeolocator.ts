import type { Coordinates, Geolocator } from '@Services/Geolocator';
import type { PermissionStatus } from '@Services/PermissionStatus';

/** A geolocator with a settable permission and position. The user accepts its prompt. */
export class FakeGeolocator implements Geolocator {
  constructor(
    public permission: PermissionStatus,
    public coordinates: Coordinates | null,
  ) {}

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permission === 'unknown') this.permission = 'granted';
    return this.permission;
  }

  async getCoordinates(): Promise<Coordinates | null> {
    return this.permission === 'granted' ? this.coordinates : null;
  }
}
