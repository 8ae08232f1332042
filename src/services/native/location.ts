export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface Location {
  /**
   * Returns a city-level position, and rejects when none is available.
   * Request the `location` permission first.
   */
  getCoordinates(): Promise<Coordinates>;
}
