import { CITIES } from './city-table.js';
import { createChoiceSchema } from '../core/schemas.js';

export { CITIES };

const EARTH_RADIUS_KM = 6371;
const MAX_CITY_DISTANCE_KM = 80;

export const cityCodeSchema = createChoiceSchema(CITIES.map((city) => city.code));

export function findCity(cityCode) {
  return CITIES.find((city) => city.code === cityCode) ?? null;
}

function measureDistanceKm(first, second) {
  const toRadians = (degrees) => (degrees * Math.PI) / 180;
  const haversine =
    Math.sin(toRadians(second.latitude - first.latitude) / 2) ** 2 +
    Math.cos(toRadians(first.latitude)) *
      Math.cos(toRadians(second.latitude)) *
      Math.sin(toRadians(second.longitude - first.longitude) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

/** Returns the city nearest to `{ latitude, longitude }`, or null when none is within 80 km. */
export function findNearestCity(coordinates) {
  const [nearest] = CITIES.map((city) => ({
    city,
    distanceKm: measureDistanceKm(coordinates, city),
  })).sort((first, second) => first.distanceKm - second.distanceKm);
  return nearest.distanceKm <= MAX_CITY_DISTANCE_KM ? nearest.city : null;
}

/** Matches a Chinese name, or the start of an English name, of pinyin or of pinyin initials. */
export function searchCities(searchText) {
  const term = searchText.toLowerCase().replace(/[\s'’市]/g, '');
  return CITIES.filter((city) => {
    const syllables = city.pinyin.split(' ');
    const spellings = [
      city.name.en.toLowerCase(),
      syllables.join(''),
      syllables.map((syllable) => syllable[0]).join(''),
    ];
    return city.name.zh.includes(term) || spellings.some((spelling) => spelling.startsWith(term));
  });
}
