import { spawnSync } from 'node:child_process';
import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { POLICY_TABLES } from '@xincheng/domain';

import { publish } from './publishers/policy.js';
import { db } from '../functions/src/platform/firebase.js';

const [BEIJING_ROW] = POLICY_TABLES.CityPolicy.bundledRows;
const [MALE_RULE] = POLICY_TABLES.RetirementRule.bundledRows;

function publishFile(rowsByCollection) {
  const filePath = path.join(mkdtempSync(path.join(tmpdir(), 'policy-')), 'rows.json');
  writeFileSync(filePath, JSON.stringify(rowsByCollection));
  return spawnSync(process.execPath, ['scripts/publish-policy.js', filePath], {
    env: process.env,
    encoding: 'utf8',
  });
}

test('a new row is published under its city and start month', async () => {
  publishFile({ CityPolicy: [{ ...BEIJING_ROW, validFrom: '2027-07', medicalAddOnFen: 500 }] });
  expect((await db.doc('CityPolicy/110000_2027-07').get()).get('medicalAddOnFen')).toBe(500);
});

test('one invalid row is named, and nothing is published', async () => {
  const { stderr } = publishFile({
    CityPolicy: [{ ...BEIJING_ROW, validFrom: '2028-07' }],
    RetirementRule: [{ ...MALE_RULE, monthsPerStep: 0 }],
  });
  expect(stderr).toMatch(/RetirementRule\[0\]\.monthsPerStep.*received 0/);
  expect((await db.doc('CityPolicy/110000_2028-07').get()).exists).toBe(false);
});

test("publishing the bundled rows keeps an operator's revision", async () => {
  publishFile({ RetirementRule: [{ ...MALE_RULE, monthsPerStep: 3 }] });
  await publish();
  expect((await db.doc('RetirementRule/male').get()).get('monthsPerStep')).toBe(3);
});
