import { idSchema, languageSchema, uploadSchema } from '@xincheng/domain';
import * as v from 'valibot';

import { defineEmployeeRecordType } from './employee-record-type.js';
import { importRoster } from './import-roster.js';
import { defineCallable } from '../platform/callable.js';

async function getRosterTemplate({ input }) {
  const { createRosterTemplate } = await import('./roster/template.js');
  return createRosterTemplate(input.language);
}

export function createEmployeesFeature({ cipher }) {
  return {
    recordTypes: [defineEmployeeRecordType({ cipher })],
    functions: {
      importRoster: defineCallable({
        schema: v.object({ companyId: idSchema, file: uploadSchema, isPreview: v.boolean() }),
        memory: '1GiB',
        timeoutSeconds: 180,
        handler: (request) => importRoster({ cipher, ...request }),
      }),
      getRosterTemplate: defineCallable({
        schema: v.object({ language: languageSchema }),
        handler: getRosterTemplate,
      }),
    },
  };
}
