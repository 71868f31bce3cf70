import { createEmployeeSearchKeys, toEmployeeSearchKey } from '@xincheng/domain';

const PINYIN_COLLATOR = new Intl.Collator('zh-u-co-pinyin');
// The first character of each initial in pinyin order. No syllable starts with i, u or v.
const INITIALS = 'abcdefghjklmnopqrstwxyz';
const FIRST_CHARACTERS = [...'吖八嚓咑妸发旮哈丌咔垃呣拏喔妑七呥仨他屲夕丫帀'];
// Characters that are read differently as a surname, and 沈, which the collator files under chén.
const SURNAME_INITIALS = {
  曾: 'z',
  单: 's',
  解: 'x',
  仇: 'q',
  区: 'o',
  查: 'z',
  翟: 'z',
  乐: 'y',
  沈: 's',
};

function getInitial(character, index) {
  if (!/\p{Script=Han}/u.test(character)) return character;
  if (index === 0 && SURNAME_INITIALS[character]) return SURNAME_INITIALS[character];
  const initialIndex = FIRST_CHARACTERS.findLastIndex(
    (firstCharacter) => PINYIN_COLLATOR.compare(firstCharacter, character) <= 0,
  );
  return INITIALS[initialIndex] ?? character;
}

/**
 * Returns the fields that order and find an Employee. Firestore compares code points, so `sortKey`
 * puts the pinyin initial before each character: 陈明 gives `c陈m明`.
 */
export function createNameKeys(employee) {
  const characters = [...toEmployeeSearchKey(employee.name)];
  const initials = characters.map(getInitial);
  return {
    sortKey: characters.map((character, index) => initials[index] + character).join(''),
    searchKeys: createEmployeeSearchKeys(employee, initials.join('')),
  };
}
