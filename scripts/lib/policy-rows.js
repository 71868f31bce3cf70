import { POLICY_TABLES } from '@xincheng/domain';
import * as v from 'valibot';

import { stampDocument } from '../../functions/src/platform/documents.js';
import { db } from '../../functions/src/platform/firebase.js';

/** Validates `{ [collection]: rows }` and returns `[{ reference, row }]`, or throws every problem. */
export function parsePolicyRows(rowsByCollection) {
  const problems = [];
  const entries = Object.entries(rowsByCollection).flatMap(([collection, rows]) => {
    const table = POLICY_TABLES[collection];
    if (!table || !Array.isArray(rows)) {
      throw new Error(`${collection} must be a list named one of ${Object.keys(POLICY_TABLES)}`);
    }
    return rows.flatMap((row, index) => {
      const { output, issues = [] } = v.safeParse(table.schema, row);
      for (const issue of issues) {
        const field = v.getDotPath(issue) ?? 'row';
        problems.push(
          `${collection}[${index}].${field}: ${issue.message}, received ${issue.received}`,
        );
      }
      if (issues.length > 0) return [];
      return [{ reference: db.collection(collection).doc(table.getRowId(output)), row: output }];
    });
  });
  if (problems.length > 0) throw new Error(problems.join('\n'));
  return entries;
}

/** Writes all of `entries` or none. */
export async function writePolicyRows(entries) {
  const batch = db.batch();
  for (const { reference, row } of entries) batch.set(reference, stampDocument(row));
  await batch.commit();
  return `Published ${entries.length} policy rows`;
}
