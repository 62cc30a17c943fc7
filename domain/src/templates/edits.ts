import * as z from 'zod';

import {
  assertIdUnused,
  assertManager,
  defineEdit,
  getCreationAudit,
  getUpdateAudit,
  requireRecord,
} from '../edits/definition';
import { idSchema } from '../records/base';
import { deleteRecord, setRecord, updateRecord } from '../records/writes';
import { templateFieldsSchema } from './schema';

const createTemplate = defineEdit(
  z.strictObject({
    kind: z.literal('template.create'),
    recordId: idSchema,
    fields: templateFieldsSchema,
  }),
  ({ recordId, fields }, context) => {
    assertManager(context);
    assertIdUnused(context, 'templates', recordId);
    const write = setRecord('templates', recordId, { ...fields, ...getCreationAudit(context) });
    return { writes: [write], isDirect: false };
  },
);

const updateTemplate = defineEdit(
  z.strictObject({
    kind: z.literal('template.update'),
    recordId: idSchema,
    changes: templateFieldsSchema.partial(),
  }),
  ({ recordId, changes }, context) => {
    assertManager(context);
    const { id } = requireRecord(context, 'templates', recordId);
    const write = updateRecord('templates', id, { ...changes, ...getUpdateAudit(context) });
    return { writes: [write], isDirect: false };
  },
);

const deleteTemplate = defineEdit(
  z.strictObject({ kind: z.literal('template.delete'), recordId: idSchema }),
  ({ recordId }, context) => {
    assertManager(context);
    const template = requireRecord(context, 'templates', recordId);
    return { writes: [deleteRecord('templates', template)], isDirect: false };
  },
);

export const TEMPLATE_EDITS = [createTemplate, updateTemplate, deleteTemplate];
