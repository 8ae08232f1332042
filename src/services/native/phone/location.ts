import Geolocation from '@react-native-community/geolocation';

import type { Location } from '../location';

const TIMEOUT_MS = 15_000;
const MAX_POSITION_AGE_MS = 10 * 60_000;

export const location: Location = {
  getCoordinates: () =>
    new Promise((resolve, reject) => {
      // The library's own request asks for precise location, which the app does not declare.
      Geolocation.setRNConfiguration({ skipPermissionRequests: true });
      Geolocation.getCurrentPosition(
        ({ coords }) => resolve({ latitude: coords.latitude, longitude: coords.longitude }),
        ({ code, message }) => reject(new Error(`geolocation failed with code ${code}: ${message}`)),
        { enableHighAccuracy: false, timeout: TIMEOUT_MS, maximumAge: MAX_POSITION_AGE_MS },
      );
    }),
};
