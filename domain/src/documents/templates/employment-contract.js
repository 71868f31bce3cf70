import {
  draftEmploymentContract,
  draftTermSentence,
  draftWageSentence,
} from './employment-clauses.js';
import {
  checkEmploymentTerms,
  checkOfferText,
  findMinimumWage,
  isMissingTermCode,
} from '../../offers/index.js';
import {
  defineAddressField,
  defineAmountField,
  defineChoiceField,
  defineCityField,
  defineCreditCodeField,
  defineDayField,
  defineNumberField,
  defineParagraphsField,
  defineTextField,
  SIGN_DATE_FIELD,
} from '../fields.js';

// The fields whose text becomes part of a clause.
const CLAUSE_TEXT_FIELDS = ['position', 'workAddress', 'additionalTerms'];

/** Applies the offer rules to the structured terms, then to the text that the user wrote. */
function findFlags(fields, today, policy) {
  const context = { cityCode: fields.cityCode, today };
  const terms = { ...fields, nonCompeteCompensationFen: fields.nonCompeteCompensationFen ?? 0 };
  const termFlags = checkEmploymentTerms(terms, findMinimumWage(context, policy));
  // A rule may compare the user's text with the term or the wage.
  const preamble = draftTermSentence(fields) + draftWageSentence(fields);
  const findTextFlags = (text) => checkOfferText({ ...context, text }, policy).flags;
  const preambleQuotes = findTextFlags(preamble).map((flag) => flag.quote);
  const textFlags = CLAUSE_TEXT_FIELDS.filter((field) => fields[field]).flatMap((field) =>
    findTextFlags(`${preamble}\n${fields[field]}`)
      .filter(({ code, quote }) => !isMissingTermCode(code) && !preambleQuotes.includes(quote))
      .map((flag) => ({ ...flag, field })),
  );
  return [...termFlags, ...textFlags];
}

// The ranges admit unlawful values on purpose: the offer rules refuse those, with their article.
const defineMonthsField = (name, options) =>
  defineNumberField(name, { min: 0, max: 120, unit: 'months', ...options });

export const employmentContract = {
  id: 'employment_contract',
  audience: 'company',
  partyField: 'employeeName',
  groups: {
    employer: [
      defineTextField('employerName', { prefill: 'companyName' }),
      defineCreditCodeField('creditCode', { isOptional: true, prefill: 'creditCode' }),
      defineTextField('representative'),
      defineAddressField('employerAddress'),
    ],
    employee: [
      [defineTextField('employeeName'), defineTextField('position')],
      defineTextField('idNumber', { isOptional: true, type: 'code' }),
      defineAddressField('employeeAddress', { isOptional: true }),
    ],
    term: [
      defineChoiceField('termType', ['fixed', 'open_ended'], { defaultValue: 'fixed' }),
      [defineDayField('startDate', { prefill: 'today' }), SIGN_DATE_FIELD],
      [
        defineMonthsField('termMonths', {
          min: 1,
          defaultValue: 36,
          isShown: ({ termType }) => termType === 'fixed',
        }),
        defineMonthsField('probationMonths', { defaultValue: 0 }),
      ],
    ],
    work: [
      [
        defineCityField('cityCode', { prefill: 'cityCode' }),
        defineAddressField('workAddress', { isOptional: true }),
      ],
      [
        defineNumberField('dailyHours', {
          min: 1,
          max: 24,
          unit: 'hours',
          hasDecimals: true,
          defaultValue: 8,
        }),
        defineNumberField('weeklyWorkDays', {
          min: 1,
          max: 7,
          unit: 'days',
          hasDecimals: true,
          defaultValue: 5,
        }),
      ],
    ],
    pay: [
      [
        defineAmountField('monthlyWageFen'),
        defineNumberField('payday', { min: 1, max: 28, unit: 'dayOfMonth', defaultValue: 10 }),
      ],
      defineAmountField('probationWageFen', {
        isOptional: true,
        isShown: ({ probationMonths }) => probationMonths > 0,
      }),
    ],
    otherTerms: [
      defineMonthsField('nonCompeteMonths', { isOptional: true }),
      defineAmountField('nonCompeteCompensationFen', {
        isOptional: true,
        isShown: ({ nonCompeteMonths }) => nonCompeteMonths > 0,
      }),
      defineParagraphsField('additionalTerms', { isOptional: true }),
    ],
  },
  constraints: [],
  findFlags,
  draftBlocks: draftEmploymentContract,
};
