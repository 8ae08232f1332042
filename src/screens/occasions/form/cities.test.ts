import { findNearestCity, suggestCities } from './cities';

test('suggests a city whatever the spelling of its hamza', () => {
  expect(suggestCities('ابها', 'ar')).toEqual(['أبها']);
});

test('suggests the Arabic name for a name typed in English', () => {
  expect(suggestCities('bura', 'ar')).toEqual(['بريدة']);
});

test('finds the nearest bundled city', () => {
  expect(findNearestCity({ latitude: 26.05, longitude: 44 })?.en).toBe('Unaizah');
});

test('finds no city far from the region', () => {
  expect(findNearestCity({ latitude: 40.7, longitude: -74 })).toBeUndefined();
});
