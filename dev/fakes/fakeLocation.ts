import type { Coordinates, Location } from '../../src/services/native/location';

const RIYADH: Coordinates = { latitude: 24.71, longitude: 46.68 };

export interface FakeLocation extends Location {
  /** Null makes `getCoordinates` reject. */
  coordinates: Coordinates | null;
}

export function createFakeLocation(coordinates: Coordinates | null = RIYADH): FakeLocation {
  const location: FakeLocation = {
    coordinates,
    getCoordinates: async () => {
      if (location.coordinates === null) {
        throw new Error('no position is available');
      }
      return location.coordinates;
    },
  };
  return location;
}
