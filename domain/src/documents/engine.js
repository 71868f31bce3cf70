import * as v from 'valibot';

import { arbitrationApplication } from './templates/arbitration-application.js';
import { employmentContract } from './templates/employment-contract.js';
import { resignationLetter } from './templates/resignation-letter.js';
import { salesAgreement } from './templates/sales-agreement.js';
import { wageClaim } from './templates/wage-claim.js';

/**
 * Templates by id. A template has:
 * - `audience`: `individual` or `company`; `partyField`: the field that names the other party;
 * - `groups`: the form's cards by name, each a list of fields or of rows of fields;
 * - `constraints`: rules across fields, `{ field, message, isMet(fields) }`;
 * - `draftBlocks(fields)`, and optionally `findFlags(fields, today, policy)`.
 */
export const DOCUMENT_TEMPLATES = Object.fromEntries(
  [resignationLetter, wageClaim, arbitrationApplication, employmentContract, salesAgreement].map(
    (template) => [template.id, template],
  ),
);

function listFields(templateId) {
  return Object.values(DOCUMENT_TEMPLATES[templateId].groups).flat(2);
}

export function isDocumentFieldShown(field, values) {
  return field.isShown?.(values) ?? true;
}

/** Returns the values of an empty form. `prefills` holds what is known of the user. */
export function getInitialDocumentFields(templateId, prefills) {
  return Object.fromEntries(
    listFields(templateId).map(({ name, prefill, defaultValue }) => [
      name,
      prefills[prefill] ?? defaultValue ?? null,
    ]),
  );
}

export function createDocumentFieldsSchema(templateId) {
  const checks = DOCUMENT_TEMPLATES[templateId].constraints.map(({ field, message, isMet }) =>
    v.forward(v.check(isMet, message), [field]),
  );
  return v.lazy((values) => {
    const fields = listFields(templateId).filter((field) =>
      isDocumentFieldShown(field, values ?? {}),
    );
    const entries = Object.fromEntries(fields.map(({ name, schema }) => [name, schema]));
    return v.pipe(v.object(entries), ...checks);
  });
}

/** A draft is `{ template, fields }`. */
export const documentDraftSchema = v.variant(
  'template',
  Object.keys(DOCUMENT_TEMPLATES).map((templateId) =>
    v.object({ template: v.literal(templateId), fields: createDocumentFieldsSchema(templateId) }),
  ),
);

/** Returns the offer-rule flags of a valid draft, each with its `field`. Any flag refuses it. */
export function findDocumentFlags({ template, fields }, today, policy) {
  return DOCUMENT_TEMPLATES[template].findFlags?.(fields, today, policy) ?? [];
}

/** Drafts a valid draft that has no flag. Returns `{ partyName, blocks, body }`. */
export function renderDocument({ template, fields }) {
  const { partyField, draftBlocks } = DOCUMENT_TEMPLATES[template];
  const blocks = draftBlocks(fields);
  return { partyName: fields[partyField], blocks, body: blocks.map(({ text }) => text).join('\n') };
}
