import {
  DOCUMENT_TEMPLATES,
  documentDraftSchema,
  getCitationId,
  OFFER_RULES,
  renderDocument,
} from '@xincheng/domain';
import * as v from 'valibot';

import { findLibraryEntry, listLibraryEntries } from './library.js';
import { searchGuidingCases, searchStatutes } from './search-statutes.js';
import { findTextCitations, removeUnknownCitations } from './text-citations.js';
import { createDraft } from '../../../test/support/documents.js';
import { LEGAL_QUESTIONS, measureRecall } from '../../../test/support/legal.js';

const listNumbers = (slug) =>
  listLibraryEntries()
    .filter(({ statuteSlug }) => statuteSlug === slug)
    .map(({ articleNumber }) => articleNumber);
const listMissingIds = (citations) =>
  citations.filter((citation) => !findLibraryEntry(citation)).map(getCitationId);

describe('the library', () => {
  test('holds all 98 articles of the Labor Contract Law', () => {
    expect(listNumbers('labor-contract-law')).toEqual(
      Array.from({ length: 98 }, (_, index) => index + 1),
    );
  });

  test('holds the 13 guiding cases', () => {
    expect(listNumbers('guiding-cases')).toEqual([
      18, 40, 94, 179, 180, 181, 182, 183, 184, 185, 190, 191, 237,
    ]);
  });

  test('gives every entry search terms, and a topic and summary in both languages', () => {
    const incompleteEntries = listLibraryEntries().filter(
      ({ terms, topic, summary }) =>
        ![terms, topic.zh, topic.en, summary.zh, summary.en].every(Boolean),
    );
    expect(incompleteEntries).toEqual([]);
  });

  test('holds every article that the offer rules cite', () => {
    expect(listMissingIds(Object.values(OFFER_RULES).flatMap((rule) => rule.citations))).toEqual(
      [],
    );
  });

  test.each([
    ...Object.keys(DOCUMENT_TEMPLATES).map((template) => [template, {}]),
    ['resignation_letter', { ground: 'uninsured' }],
    [
      'arbitration_application',
      { unpaidOvertimeFen: 1, doublePayFen: 1, leavePayFen: 1, severanceFen: null, damagesFen: 1 },
    ],
  ])('holds every article that %s cites with %j', (template, overrides) => {
    const { body } = renderDocument(v.parse(documentDraftSchema, createDraft(template, overrides)));
    const citations = findTextCitations(body);
    expect(citations).not.toEqual([]);
    expect(listMissingIds(citations)).toEqual([]);
  });
});

describe('searchStatutes', () => {
  test('returns slugs and numbers, best first, up to the limit', () => {
    expect(searchStatutes('试用期最长多久', 1)).toEqual([
      { statuteSlug: 'labor-contract-law', articleNumber: 19 },
    ]);
  });

  test('reaches a recall@5 of 0.65 on the held-out, model-labelled questions', () => {
    const recall = measureRecall(LEGAL_QUESTIONS.heldOut, (question) =>
      searchStatutes(question, 5),
    );
    expect(recall).toBeGreaterThanOrEqual(0.65);
  });

  test.each([
    ['劳动合同法实施条例第25条是什么意思', 'labor-contract-law-regulations:25'],
    ['How many days of maternity leave do I get?', 'female-employee-protection-provisions:7'],
    ['Ｎ＋１里的代通知金怎么算', 'labor-contract-law-regulations:20'],
  ])('"%s" finds %s first', (question, expectedId) => {
    expect(getCitationId(searchStatutes(question, 5)[0])).toBe(expectedId);
  });

  test.each(['', '？？', '🙂'])('"%s" finds nothing', (question) => {
    expect(searchStatutes(question, 5)).toEqual([]);
  });

  test('refuses a question that is not a string', () => {
    expect(() => searchStatutes(null, 5)).toThrow('question must be a string');
  });

  test('leaves guiding cases to their own search', () => {
    const question = '外卖骑手和平台有劳动关系吗';
    expect(searchStatutes(question, 5).map(getCitationId)).not.toContain('guiding-cases:237');
    expect(searchGuidingCases(question).map(getCitationId)).toContain('guiding-cases:237');
  });
});

describe('removeUnknownCitations', () => {
  const ALLOWED_CITATIONS = [
    { statuteSlug: 'labor-contract-law', articleNumber: 46 },
    { statuteSlug: 'labor-contract-law', articleNumber: 47 },
    { statuteSlug: 'guiding-cases', articleNumber: 18 },
  ];

  test.each([
    '依据《劳动合同法》第四十七条第一款，可以要补偿。',
    '见《中华人民共和国劳动合同法》第46条、第47条。',
    '见《劳动合同法》第四十六、四十七条。',
    '最高法指导案例18号也这样认为。',
    '先看看《员工手册》，准备好3条证据。',
    'See Labor Contract Law, Article 47.',
    'Articles 46 and 47 of the Labor Contract Law apply.',
  ])('keeps %s', (sentence) => {
    expect(removeUnknownCitations(sentence, ALLOWED_CITATIONS)).toBe(sentence);
  });

  test.each([
    '依据《劳动合同法》第九十九条可以要补偿。',
    '依据《劳动合同法》第四十七条、第八十七条可以要补偿。',
    '依据《劳动合同法》第四十七条至第九十条。',
    '依据《劳动合同法实施条例》第四十七条。',
    '依据《台湾劳动合同法》第四十七条。',
    '依据《劳动合同法》第四十七、九十九条。',
    '依据《劳动合同法》第46至99条。',
    '依据刑法276条。',
    '依据第４７条。',
    '依据《职工权益保障条例》可以要补偿。',
    '指导案例999号也这样认为。',
    '参见（2021）京01民终1234号判决。',
    'See Labor Law, Article 47.',
    'See Art. 276 of the Criminal Law.',
    'Guiding Case 181 agrees.',
  ])('drops %s', (sentence) => {
    expect(removeUnknownCitations(`先协商。${sentence}`, ALLOWED_CITATIONS)).toBe('先协商。');
  });
});
