import * as v from 'valibot';

/** The `statuteSlug` of a guiding case, whose `articleNumber` is the case's number. */
export const GUIDING_CASE_SLUG = 'guiding-cases';

/** Short titles by slug. The English titles are unofficial. */
export const STATUTE_TITLES = {
  'civil-code-contracts': { zh: '民法典', en: 'Civil Code' },
  'employment-promotion-law': { zh: '就业促进法', en: 'Employment Promotion Law' },
  'female-employee-protection-provisions': {
    zh: '女职工劳动保护特别规定',
    en: 'Female Employee Protection Provisions',
  },
  'housing-provident-fund-regulations': {
    zh: '住房公积金管理条例',
    en: 'Housing Provident Fund Regulations',
  },
  'individual-income-tax-law': { zh: '个人所得税法', en: 'Individual Income Tax Law' },
  'labor-contract-law': { zh: '劳动合同法', en: 'Labor Contract Law' },
  'labor-contract-law-regulations': {
    zh: '劳动合同法实施条例',
    en: 'Labor Contract Law Regulations',
  },
  'labor-dispute-arbitration-law': {
    zh: '劳动争议调解仲裁法',
    en: 'Labor Dispute Arbitration Law',
  },
  'labor-dispute-interpretation-1': {
    zh: '劳动争议司法解释（一）',
    en: 'Labor Dispute Interpretation (I)',
  },
  'labor-dispute-interpretation-2': {
    zh: '劳动争议司法解释（二）',
    en: 'Labor Dispute Interpretation (II)',
  },
  'labor-law': { zh: '劳动法', en: 'Labor Law' },
  'minimum-wage-provisions': { zh: '最低工资规定', en: 'Minimum Wage Provisions' },
  'paid-annual-leave-regulations': {
    zh: '职工带薪年休假条例',
    en: 'Paid Annual Leave Regulations',
  },
  'retirement-age-measures': { zh: '渐进式延迟法定退休年龄办法', en: 'Retirement Age Measures' },
  'social-insurance-law': { zh: '社会保险法', en: 'Social Insurance Law' },
  'unemployment-insurance-regulations': {
    zh: '失业保险条例',
    en: 'Unemployment Insurance Regulations',
  },
  'wage-payment-provisions': { zh: '工资支付暂行规定', en: 'Wage Payment Provisions' },
  'work-injury-insurance-regulations': {
    zh: '工伤保险条例',
    en: 'Work Injury Insurance Regulations',
  },
  'working-hours-provisions': {
    zh: '国务院关于职工工作时间的规定',
    en: 'Working Hours Provisions',
  },
};

export const citationSchema = v.object({
  statuteSlug: v.picklist([...Object.keys(STATUTE_TITLES), GUIDING_CASE_SLUG]),
  articleNumber: v.pipe(v.number(), v.integer()),
});

const DIGITS = '零一二三四五六七八九';
const UNITS = ['', '十', '百', '千'];

/** Writes an integer from 1 to 9999 as statutes number their articles: 104 gives 一百零四. */
export function formatArticleNumeral(number) {
  const digits = [...String(number)].map(Number);
  return digits
    .map((digit, index) => DIGITS[digit] + (digit ? UNITS[digits.length - 1 - index] : ''))
    .join('')
    .replace(/零+$/, '')
    .replace(/零+/, '零')
    .replace(/^一十/, '十');
}

/** Returns the string that identifies a citation: `labor-contract-law:19`. */
export function getCitationId({ statuteSlug, articleNumber }) {
  return `${statuteSlug}:${articleNumber}`;
}

/** Formats a citation in `language`: 《劳动合同法》第十九条, or Labor Contract Law, Article 19. */
export function formatCitation({ statuteSlug, articleNumber }, language) {
  const isChinese = language === 'zh';
  if (statuteSlug === GUIDING_CASE_SLUG) {
    return isChinese ? `最高法指导案例${articleNumber}号` : `Guiding Case ${articleNumber}`;
  }
  const title = STATUTE_TITLES[statuteSlug][language];
  return isChinese
    ? `《${title}》第${formatArticleNumeral(articleNumber)}条`
    : `${title}, Article ${articleNumber}`;
}
