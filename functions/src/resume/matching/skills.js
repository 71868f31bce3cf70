import { SKILL_TABLE } from './skill-table.js';

export const HAN_PATTERN = /\p{Script=Han}/u;

// In an English line these are ordinary words unless they are capitalised.
const AMBIGUOUS_NAME_PATTERN =
  /^(?:[A-Z]\w?|Excel|Word|Office|Spring|Swift|Rust|React|Shell|Node|Spark|Hive|Unity|Sketch)$/;

let skills;

function toPatternSource(name) {
  const body = name.replace(/[.+*?^$()[\]{}|\\]/g, '\\$&').replace(/[ -]/g, '[ -]?');
  const start = /^\w/.test(name) ? '(?<![A-Za-z.])' : '';
  if (/^[A-Za-z]{1,2}$/.test(name)) return `${start}${body}(?![A-Za-z\\d+#&端轮类级照-])`;
  // A version number may follow a name, as in Vue3.
  return /[A-Za-z]$/.test(name) ? `${start}${body}s?(?![A-Za-z])` : `${start}${body}`;
}

/** Returns `findName(line)`, which gives `{ index, text }` of the longest of `names` in it, or null. */
export function createNameFinder(names) {
  const patterns = names
    .toSorted((first, second) => second.length - first.length)
    .map((name) => ({
      anyCase: new RegExp(toPatternSource(name), 'i'),
      exactCase: AMBIGUOUS_NAME_PATTERN.test(name) && new RegExp(toPatternSource(name)),
    }));
  return function findName(line) {
    for (const { anyCase, exactCase } of patterns) {
      const match = (exactCase && !HAN_PATTERN.test(line) ? exactCase : anyCase).exec(line);
      if (match) return { index: match.index, text: match[0] };
    }
    return null;
  };
}

function parseSkill(entry) {
  const [names, narrowerNames = []] = entry.split('<').map((part) => part.trim().split('|'));
  return {
    id: names[0],
    findName: createNameFinder(names),
    evidenceNames: [...names, ...narrowerNames],
  };
}

/** Returns each known skill that `line` names, as `{ id, evidenceNames, index, text }`. */
export function findSkills(line) {
  skills ??= SKILL_TABLE.trim().split(/[;\n]/).map(parseSkill);
  return skills.flatMap(({ findName, ...skill }) => {
    const match = findName(line);
    return match ? [{ ...skill, ...match }] : [];
  });
}
