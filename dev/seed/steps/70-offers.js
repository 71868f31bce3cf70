import { LAWFUL_OFFER, UNFAIR_OFFER } from '../../../test/fixtures/offers/documents.js';

const ALL_CLEAR = {
  registration: 'clear',
  abnormalOperation: 'clear',
  seriousViolation: 'clear',
  defaulter: 'clear',
  enforcement: 'clear',
  penalty: 'clear',
  litigation: 'clear',
};

// The employers and partners are fictional.
const OFFERS = [
  { checkId: 'demo-lawful-offer', employerName: '远山数据', text: LAWFUL_OFFER },
  { checkId: 'demo-unfair-offer', employerName: '启航优选商贸', text: UNFAIR_OFFER },
];
const PARTNERS = [
  {
    recordId: 'demo-clear-partner',
    name: '青禾设计',
    creditCode: '91310104MA00000024',
    answers: ALL_CLEAR,
  },
  {
    recordId: 'demo-doubtful-partner',
    name: '启航优选商贸',
    creditCode: '91110105MA00000038',
    answers: { ...ALL_CLEAR, abnormalOperation: 'found', litigation: 'unchecked' },
  },
];
const NEWS_POST = {
  topic: 'subsidy',
  title: { zh: '申报前，先备好这三份材料', en: 'Three papers to prepare before you apply' },
  summary: {
    zh: '顾问整理的常见退件原因，提前准备能少跑一趟。',
    en: 'Our advisers’ most common reasons for a returned application.',
  },
  body: {
    zh: '参保证明、劳动合同和收款账户信息，是最常被要求补交的三份材料。\n下单后把它们发到订单对话里，顾问会先帮你核对。',
    en: 'The insurance record, the labor contract and the bank details are the papers most often missing.\nSend them in your order’s chat, and your adviser will check them first.',
  },
  sourceUrl: '',
};

export async function seed({ accounts: { employee, admin, adviser }, companyId }) {
  for (const offer of OFFERS) await employee.call('checkOffer', { ...offer, cityCode: '110000' });
  for (const { recordId, ...fields } of PARTNERS) {
    await admin.edit({
      collection: 'PartnerCheck',
      action: 'create',
      recordId,
      patch: { ...fields, companyId },
    });
  }
  await admin.call('refreshSubsidyMatches', { companyId });
  await adviser.edit({ collection: 'FeedPost', action: 'create', patch: NEWS_POST });
}
