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

/** The fields of `record` that `schema` has, which are the initial values of that schema's form. */
export function pickSchemaFields<Source, Field extends keyof Source>(
  schema: { shape: Record<Field, unknown> },
  record: Source,
): Pick<Source, Field> {
  const fields = Object.keys(schema.shape) as Field[];
  return Object.fromEntries(fields.map((field) => [field, record[field]])) as Pick<Source, Field>;
}
