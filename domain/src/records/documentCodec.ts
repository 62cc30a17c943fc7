/** Document fields with instants as epoch ms. Reads include the document id as `id`. */
export type DocumentData = Record<string, unknown>;

export const SERVER_TIMESTAMP = Symbol('serverTimestamp');
export const INCREMENT = Symbol('increment');

/** The value constructors of one Firestore SDK. */
export interface FieldValueFactory {
  createTimestamp: (instant: number) => unknown;
  createServerTimestamp: () => unknown;
  createIncrement: () => unknown;
}

/** Naming convention for the fields that Firestore stores as timestamps. */
const INSTANT_FIELD_NAME = /(At|^at|^start|^end)$/;

function mapValues(
  data: object,
  mapValue: (value: unknown, field: string) => unknown,
): DocumentData {
  const result: DocumentData = {};
  for (const [field, value] of Object.entries(data)) result[field] = mapValue(value, field);
  return result;
}

export function encodeValue(field: string, value: unknown, factory: FieldValueFactory): unknown {
  if (value === SERVER_TIMESTAMP) return factory.createServerTimestamp();
  if (value === INCREMENT) return factory.createIncrement();
  if (typeof value === 'number' && INSTANT_FIELD_NAME.test(field)) {
    return factory.createTimestamp(value);
  }
  if (Array.isArray(value)) return value.map((item) => encodeValue(field, item, factory));
  if (typeof value === 'object' && value !== null) return encodeDocument(value, factory);
  return value;
}

export function encodeDocument(data: object, factory: FieldValueFactory): DocumentData {
  return mapValues(data, (value, field) => encodeValue(field, value, factory));
}

// Structural check: the web, lite and admin SDKs each have their own Timestamp class.
function isTimestamp(value: object): value is { toMillis: () => number } {
  return 'toMillis' in value && typeof value.toMillis === 'function';
}

function decodeValue(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map(decodeValue);
  return isTimestamp(value) ? Math.floor(value.toMillis()) : mapValues(value, decodeValue);
}

export function decodeDocument(id: string, data: object): DocumentData {
  return Object.assign(mapValues(data, decodeValue), { id });
}
