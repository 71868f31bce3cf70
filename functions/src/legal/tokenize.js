import { SEARCH_CONCEPTS } from './search-concepts.js';

// Question words, and names of the two parties, which nearly every article concerns.
const CHINESE_STOP_WORDS =
  /请问|你好|您好|律师|咨询|一下|谢谢|怎么办|怎么样|怎么|怎样|如何|是不是|是否|可不可以|能不能|能否|有没有|什么|哪些|可以|应该|应当|需要|情况|这种|这样|这个|现在|已经|但是|因为|所以|如果|我们|本人|用人单位|劳动者|公司|单位|企业|老板|员工|职工|[我你他她的了吗呢啊吧呀]/g;
const ENGLISH_STOP_WORDS = new Set(
  `a am an and are as at be boss by can company do doe employee employer for from get ha have how i
  if in is it me my of on or should that the they to wa what when which will with`.split(/\s+/),
);

function listBigrams(run) {
  return Array.from({ length: run.length - 1 }, (_, index) => run.slice(index, index + 2));
}

/** Returns the search tokens of `text`: Chinese bigrams, English words, numbers and concepts. */
export function tokenizeText(text) {
  const normalizedText = text.normalize('NFKC').toLowerCase();
  const chineseRuns = normalizedText
    .replaceAll('劳动合同', '合同')
    .replace(CHINESE_STOP_WORDS, ' ')
    .match(/\p{Script=Han}{2,}/gu);
  const words = (normalizedText.match(/[a-z\d]{2,}/g) ?? [])
    .map((word) => word.replace(/(?<=..)s$/, ''))
    .filter((word) => !ENGLISH_STOP_WORDS.has(word));
  const concepts = SEARCH_CONCEPTS.filter(({ pattern }) => pattern.test(normalizedText));
  return [
    ...(chineseRuns ?? []).flatMap(listBigrams),
    ...words,
    ...concepts.map(({ token }) => token),
  ];
}
