/** The fields of `edited` that differ from `original`, so that concurrent edits merge by field. */
export function pickChangedFields<Fields extends object>(
  original: { [Field in keyof Fields]: unknown },
  edited: Fields,
): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const field of Object.keys(edited) as (keyof Fields)[]) {
    if (JSON.stringify(edited[field]) !== JSON.stringify(original[field])) {
      changes[field] = edited[field];
    }
  }
  return changes;
}

export function hasFields(fields: object): boolean {
  return Object.keys(fields).length > 0;
}
