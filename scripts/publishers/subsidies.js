import { feedPostSchema, subsidySchema } from '@xincheng/domain';
import * as v from 'valibot';

import { GUIDES } from '../../content/guides/index.js';
import { SUBSIDIES } from '../../content/subsidies/index.js';
import { stampDocument } from '../../functions/src/platform/documents.js';
import { db } from '../../functions/src/platform/firebase.js';

// Guides sort below every post that staff publish, in the order of GUIDES.
const GUIDE_EPOCH_MS = Date.parse('2020-01-01T00:00:00Z');

function parseContent(schema, id, fields) {
  const { issues, output } = v.safeParse(schema, fields);
  if (issues) throw new Error(`Entry ${id} is invalid:\n${v.summarize(issues)}`);
  return output;
}

/** Makes `entries` the only documents of `collection` that `ownQuery` matches. */
async function replaceDocuments(batch, { collection, ownQuery = collection, entries }) {
  const { docs } = await ownQuery.select().get();
  for (const { id, ref } of docs) {
    if (!entries.some((entry) => entry.id === id)) batch.delete(ref);
  }
  for (const { id, ...fields } of entries) batch.set(collection.doc(id), stampDocument(fields));
}

/** Replaces the subsidies and the evergreen guides. Posts by staff stay. */
export async function publish() {
  const subsidies = SUBSIDIES.map((subsidy) => parseContent(subsidySchema, subsidy.id, subsidy));
  const guides = GUIDES.map(({ id, ...post }, index) => ({
    ...parseContent(feedPostSchema, id, post),
    id,
    kind: 'guide',
    createdAt: new Date(GUIDE_EPOCH_MS - index).toISOString(),
  }));

  const batch = db.batch();
  const posts = db.collection('FeedPost');
  await replaceDocuments(batch, { collection: db.collection('Subsidy'), entries: subsidies });
  await replaceDocuments(batch, {
    collection: posts,
    ownQuery: posts.where('kind', '==', 'guide'),
    entries: guides,
  });
  await batch.commit();
  return `Published ${subsidies.length} subsidies and ${guides.length} guides`;
}
