import {
  AppError,
  documentDraftSchema,
  findDocumentFlags,
  idSchema,
  renderDocument,
} from '@xincheng/domain';
import * as v from 'valibot';

import { loadPolicy } from '../calculators/index.js';
import { requireOwnedRecord } from '../platform/access.js';
import { defineCallable } from '../platform/callable.js';
import { getToday } from '../platform/documents.js';
import { db } from '../platform/firebase.js';
import { defineOwnedRecordType } from '../platform/owned-record-type.js';

const DOCX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document';

/** Returns `draft` with its text, or throws `document_unlawful_terms`. */
function toDocument(draft, policy) {
  const codes = findDocumentFlags(draft, getToday(), policy).map((flag) => flag.code);
  if (codes.length > 0) {
    throw new AppError('document_unlawful_terms', `fields raise ${codes.join(', ')}`, { codes });
  }
  return { ...draft, ...renderDocument(draft) };
}

/** An edit carries a whole draft. The server writes the text, which later templates do not change. */
function defineDocumentRecordType({ cipher }) {
  const options = { cipher, collection: 'Document', plainFields: ['template', 'partyName'] };

  async function applyEdit(request) {
    const policy = await loadPolicy();
    const schema = v.pipe(
      documentDraftSchema,
      v.transform((draft) => toDocument(draft, policy)),
    );
    const recordType = defineOwnedRecordType({
      ...options,
      createSchema: schema,
      updateSchema: schema,
    });
    return recordType.applyEdit(request);
  }

  return { ...defineOwnedRecordType(options), applyEdit };
}

async function exportDocument({ cipher, userId, input }) {
  const reference = db.doc(`Document/${input.documentId}`);
  const record = await requireOwnedRecord(userId, reference);
  const { blocks, partyName } = cipher.decryptRecord(reference.path, record);
  const { createDocx } = await import('./create-docx.js');
  const buffer = await createDocx(blocks);
  const [title] = blocks;
  return {
    name: `${title.text}-${partyName}.docx`,
    mimeType: DOCX_MIME_TYPE,
    base64: buffer.toString('base64'),
  };
}

export function createDocumentsFeature({ cipher }) {
  return {
    recordTypes: [defineDocumentRecordType({ cipher })],
    functions: {
      exportDocument: defineCallable({
        schema: v.object({ documentId: idSchema }),
        handler: (request) => exportDocument({ cipher, ...request }),
      }),
    },
  };
}
