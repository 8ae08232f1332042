import type { Coordinates } from '../../../services/native/location';
import type { Language } from '../../../store/settings';
import { cleanText } from '../../../utils/text';

export type City = Record<Language, string> & Coordinates;

/** Larger cities come first, because suggestions keep this order. */
const CITIES: readonly City[] = [
  { ar: 'الرياض', en: 'Riyadh', latitude: 24.71, longitude: 46.68 },
  { ar: 'جدة', en: 'Jeddah', latitude: 21.54, longitude: 39.17 },
  { ar: 'مكة المكرمة', en: 'Makkah', latitude: 21.42, longitude: 39.83 },
  { ar: 'المدينة المنورة', en: 'Madinah', latitude: 24.47, longitude: 39.61 },
  { ar: 'الدمام', en: 'Dammam', latitude: 26.43, longitude: 50.1 },
  { ar: 'الطائف', en: 'Taif', latitude: 21.27, longitude: 40.42 },
  { ar: 'بريدة', en: 'Buraydah', latitude: 26.36, longitude: 43.98 },
  { ar: 'تبوك', en: 'Tabuk', latitude: 28.38, longitude: 36.57 },
  { ar: 'الأحساء', en: 'Al Ahsa', latitude: 25.38, longitude: 49.59 },
  { ar: 'الخبر', en: 'Khobar', latitude: 26.28, longitude: 50.21 },
  { ar: 'حائل', en: 'Hail', latitude: 27.52, longitude: 41.69 },
  { ar: 'أبها', en: 'Abha', latitude: 18.22, longitude: 42.51 },
  { ar: 'خميس مشيط', en: 'Khamis Mushait', latitude: 18.3, longitude: 42.73 },
  { ar: 'حفر الباطن', en: 'Hafar Al Batin', latitude: 28.43, longitude: 45.96 },
  { ar: 'الجبيل', en: 'Jubail', latitude: 27, longitude: 49.65 },
  { ar: 'الخرج', en: 'Al Kharj', latitude: 24.16, longitude: 47.31 },
  { ar: 'نجران', en: 'Najran', latitude: 17.49, longitude: 44.13 },
  { ar: 'جازان', en: 'Jazan', latitude: 16.89, longitude: 42.55 },
  { ar: 'ينبع', en: 'Yanbu', latitude: 24.09, longitude: 38.06 },
  { ar: 'عنيزة', en: 'Unaizah', latitude: 26.08, longitude: 43.99 },
  { ar: 'عرعر', en: 'Arar', latitude: 30.98, longitude: 41.04 },
  { ar: 'سكاكا', en: 'Sakaka', latitude: 29.97, longitude: 40.21 },
  { ar: 'الباحة', en: 'Al Bahah', latitude: 20.01, longitude: 41.47 },
  { ar: 'بيشة', en: 'Bisha', latitude: 20, longitude: 42.6 },
  { ar: 'الرس', en: 'Ar Rass', latitude: 25.87, longitude: 43.5 },
  { ar: 'القريات', en: 'Qurayyat', latitude: 31.33, longitude: 37.34 },
  { ar: 'الدوادمي', en: 'Dawadmi', latitude: 24.51, longitude: 44.39 },
  { ar: 'المجمعة', en: 'Majmaah', latitude: 25.9, longitude: 45.35 },
  { ar: 'الزلفي', en: 'Zulfi', latitude: 26.3, longitude: 44.8 },
  { ar: 'شقراء', en: 'Shaqra', latitude: 25.25, longitude: 45.25 },
  { ar: 'عفيف', en: 'Afif', latitude: 23.91, longitude: 42.92 },
  { ar: 'القويعية', en: 'Quwayiyah', latitude: 24.05, longitude: 45.27 },
  { ar: 'وادي الدواسر', en: 'Wadi ad-Dawasir', latitude: 20.46, longitude: 44.79 },
  { ar: 'الأفلاج', en: 'Aflaj', latitude: 22.29, longitude: 46.73 },
  { ar: 'الخفجي', en: 'Khafji', latitude: 28.44, longitude: 48.49 },
  { ar: 'رفحاء', en: 'Rafha', latitude: 29.63, longitude: 43.49 },
  { ar: 'العلا', en: 'AlUla', latitude: 26.61, longitude: 37.92 },
  { ar: 'القنفذة', en: 'Qunfudhah', latitude: 19.13, longitude: 41.08 },
  { ar: 'شرورة', en: 'Sharurah', latitude: 17.48, longitude: 47.12 },
  { ar: 'الكويت', en: 'Kuwait City', latitude: 29.38, longitude: 47.99 },
  { ar: 'الدوحة', en: 'Doha', latitude: 25.29, longitude: 51.53 },
  { ar: 'المنامة', en: 'Manama', latitude: 26.23, longitude: 50.59 },
  { ar: 'أبوظبي', en: 'Abu Dhabi', latitude: 24.45, longitude: 54.38 },
  { ar: 'دبي', en: 'Dubai', latitude: 25.2, longitude: 55.27 },
  { ar: 'مسقط', en: 'Muscat', latitude: 23.59, longitude: 58.41 },
];

const MAX_SUGGESTION_COUNT = 6;
const KILOMETERS_PER_DEGREE = 111;
const MAX_CITY_DISTANCE_KM = 250;

/** Folds the spelling differences that members ignore when typing. */
function foldSpelling(text: string): string {
  return cleanText(text).toLowerCase().replace(/[أإآ]/g, 'ا').replaceAll('ة', 'ه').replaceAll('ى', 'ي');
}

/** Returns the names of cities that contain `typedText` in either language, except the typed name itself. */
export function suggestCities(typedText: string, language: Language): string[] {
  const query = foldSpelling(typedText);
  return CITIES.filter(
    (city) => foldSpelling(city.ar).includes(query) || foldSpelling(city.en).includes(query),
  )
    .map((city) => city[language])
    .filter((name) => name !== typedText)
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** An equirectangular approximation, which is accurate enough within one region. */
function measureDistanceKm(from: Coordinates, to: Coordinates): number {
  const longitudeScale = Math.cos((from.latitude * Math.PI) / 180);
  return (
    KILOMETERS_PER_DEGREE *
    Math.hypot(to.latitude - from.latitude, (to.longitude - from.longitude) * longitudeScale)
  );
}

/** Returns undefined when no bundled city is within 250 km of `position`. */
export function findNearestCity(position: Coordinates): City | undefined {
  return CITIES.map((city) => ({ city, distanceKm: measureDistanceKm(position, city) }))
    .filter(({ distanceKm }) => distanceKm <= MAX_CITY_DISTANCE_KM)
    .sort((first, second) => first.distanceKm - second.distanceKm)[0]?.city;
}
