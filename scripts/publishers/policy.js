import { POLICY_TABLES } from '@xincheng/domain';

import { db } from '../../functions/src/platform/firebase.js';
import { parsePolicyRows, writePolicyRows } from '../lib/policy-rows.js';

/** Publishes the bundled rows, except those of which an operator has published a revision. */
export async function publish() {
  const tables = Object.entries(POLICY_TABLES).map(([name, table]) => [name, table.bundledRows]);
  const entries = parsePolicyRows(Object.fromEntries(tables));
  const snapshots = await db.getAll(...entries.map((entry) => entry.reference));
  const isNewer = ({ row }, index) => row.revisedOn > (snapshots[index].get('revisedOn') ?? '');
  return writePolicyRows(entries.filter(isNewer));
}
