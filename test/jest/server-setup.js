import { randomUUID } from 'node:crypto';

import { assertQueriesAreIndexed } from '../support/indexes.js';

// Each test file has an empty project of its own on the emulators.
const projectId = `demo-${randomUUID().slice(0, 8)}`;
process.env.GCLOUD_PROJECT = projectId;

afterAll(() => assertQueriesAreIndexed(projectId));
