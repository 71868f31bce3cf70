import * as v from 'valibot';

import { creditCodeSchema, decodeCreditCode, hasValidCreditCodeChecksum } from './credit-code.js';

test.each([
  '9152000071430580XT',
  '91440300192317458F',
  '9144030010001686XA',
  '91350900587527783P',
  '91100000100003962T',
  '911101085923662400',
])('%s passes the checksum', (creditCode) => {
  expect(hasValidCreditCodeChecksum(creditCode)).toBe(true);
});

test.each(['91440300192317458G', '91350100M0001TGQXM'])('%s fails the checksum', (creditCode) => {
  expect(hasValidCreditCodeChecksum(creditCode)).toBe(false);
});

test('a pasted code is read without its spaces, in upper case and half width', () => {
  expect(v.parse(creditCodeSchema, ' ９144 0300-192317458f ')).toBe('91440300192317458F');
});

test.each([
  ['91440300192317458', 'validation.creditCodeLength'],
  ['91440300192317458F0', 'validation.creditCodeLength'],
  ['9144O300192317458F', 'validation.creditCodeCharacters'],
])('%s is refused with %s', (text, message) => {
  expect(v.safeParse(creditCodeSchema, text).issues[0].message).toBe(message);
});

test('a code names its entity kind, region and organization', () => {
  expect(decodeCreditCode('91440300192317458F')).toEqual({
    entityKind: 'enterprise',
    regionCode: '440300',
    provinceCode: '440000',
    cityCode: '440300',
    organizationCode: '192317458',
    hasValidChecksum: true,
  });
});

test.each([
  ['911101085923662400', '110000'],
  ['91100000100003962T', null],
])('the city of %s is %s', (creditCode, cityCode) => {
  expect(decodeCreditCode(creditCode).cityCode).toBe(cityCode);
});
