import type { EditPayload } from '@sampan/domain/edits/edit';
import { readField } from '@sampan/domain/records/collections';
import type { TFunction } from 'i18next';

import type { QueueEntry } from '../../services/sync/EditQueue';

/** The fields of any edit that hold typed text, in display order. */
const TYPED_FIELDS = [
  'displayName',
  'name',
  'otherName',
  'title',
  'company',
  'phone',
  'otherPhone',
  'email',
  'wechatId',
  'location',
  'note',
  'notes',
  'body',
];

export function summarizeEdit(t: TFunction, { edit, label }: QueueEntry): string {
  return [t(`sync.edits.${edit.payload.kind}`), label].filter(Boolean).join(' · ');
}

export function getTypedText(payload: EditPayload): string {
  const values = readField(payload, 'fields') ?? readField(payload, 'changes') ?? {};
  return TYPED_FIELDS.map((field) => readField(values, field))
    .filter((value) => typeof value === 'string' && value !== '')
    .join('\n');
}
