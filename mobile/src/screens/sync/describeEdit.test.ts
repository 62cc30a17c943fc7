import { editPayloadSchema } from '@sampan/domain/edits/edit';
import { expect, test } from 'vitest';

import { getTypedText } from './describeEdit';

const FREE_TEXT = '任何文字 any text';

const freeTextFields = editPayloadSchema.options.flatMap(({ shape }) =>
  ['fields', 'changes'].flatMap((container) =>
    Object.entries(shape[container]?.shape ?? {})
      .filter(([, schema]) => schema.safeParse(FREE_TEXT).success)
      .map(([field]) => ({ kind: shape.kind.value, container, field })),
  ),
);

test('the text of a not-saved edit includes every free-text field of every kind of edit', () => {
  const omittedFields = freeTextFields.filter(
    ({ kind, container, field }) =>
      getTypedText({ kind, [container]: { [field]: FREE_TEXT } }) !== FREE_TEXT,
  );

  expect(freeTextFields).toContainEqual({
    kind: 'followUp.create',
    container: 'fields',
    field: 'note',
  });
  expect(omittedFields).toEqual([]);
});
