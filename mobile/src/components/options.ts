export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

export function createOptions<Value>(
  values: readonly Value[],
  getLabel: (value: Value) => string,
): Option<Value>[] {
  return values.map((value) => ({ value, label: getLabel(value) }));
}
