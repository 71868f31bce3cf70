import {
  createAmountSchema,
  idSchema,
  SERVICE_AUDIENCES,
  SERVICE_CATEGORIES,
  SERVICE_ICONS,
} from '@xincheng/domain';
import * as v from 'valibot';

import { SERVICES } from '../../content/services/index.js';
import { stampDocument } from '../../functions/src/platform/documents.js';
import { db } from '../../functions/src/platform/firebase.js';
import { createListSchema, localizedTextSchema } from '../lib/read-content.js';

const materialSchema = v.strictObject({
  id: idSchema,
  kind: v.picklist(['text', 'file']),
  label: localizedTextSchema,
  isRequired: v.boolean(),
});

const COMMON_ENTRIES = {
  id: idSchema,
  category: v.picklist(SERVICE_CATEGORIES),
  icon: v.picklist(SERVICE_ICONS),
  audiences: createListSchema(v.picklist(SERVICE_AUDIENCES)),
  name: localizedTextSchema,
  summary: localizedTextSchema,
  duration: localizedTextSchema,
  inclusions: createListSchema(localizedTextSchema),
  exclusion: localizedTextSchema,
  materials: createListSchema(materialSchema),
};

const serviceSchema = v.variant(
  'pricing',
  [
    {
      pricing: v.literal('fixed'),
      priceFen: createAmountSchema({ minFen: 1_00 }),
      productId: idSchema,
    },
    { pricing: v.literal('quote'), priceFen: v.null(), productId: v.null() },
    { pricing: v.literal('free'), priceFen: v.literal(0), productId: v.null() },
  ].map((priceEntries) => v.strictObject({ ...COMMON_ENTRIES, ...priceEntries })),
);

function assertService(service) {
  const { issues } = v.safeParse(serviceSchema, service);
  if (issues) throw new Error(`Service ${service.id} is invalid:\n${v.summarize(issues)}`);
}

/** Replaces the catalogue. An order keeps its own copy of the service's name, price and materials. */
export async function publish() {
  SERVICES.forEach(assertService);
  const collection = db.collection('Service');
  const batch = db.batch();
  for (const reference of await collection.listDocuments()) {
    if (!SERVICES.some(({ id }) => id === reference.id)) batch.delete(reference);
  }
  for (const [sortIndex, { id, ...fields }] of SERVICES.entries()) {
    batch.set(collection.doc(id), stampDocument({ ...fields, sortIndex }));
  }
  await batch.commit();
  return `Published ${SERVICES.length} services`;
}
