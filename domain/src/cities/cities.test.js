import { findNearestCity, searchCities } from './index.js';

test('a position in Tongzhou is in Beijing', () => {
  expect(findNearestCity({ latitude: 39.91, longitude: 116.66 }).code).toBe('110000');
});

test('a position over 80 km from every city has none', () => {
  expect(findNearestCity({ latitude: 39.47, longitude: 75.99 })).toBeNull();
});

test.each(['深圳', '深圳市', 'shenzhen', 'Shen Zhen', 'sz'])(
  'a search for %s finds Shenzhen',
  (text) => {
    expect(searchCities(text).map((city) => city.code)).toContain('440300');
  },
);
