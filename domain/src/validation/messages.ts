const VALIDATION_CODES = [
  'required',
  'tooLong',
  'tooMany',
  'invalidPhone',
  'invalidEmail',
  'invalidUrl',
  'invalidVersion',
  'latestBelowMinimum',
  'weakPassword',
  'samePassword',
  'passwordMismatch',
  'outOfRange',
  'futureDate',
  'endBeforeStart',
  'dueBeforeStart',
  'invalid',
] as const;

export type ValidationCode = (typeof VALIDATION_CODES)[number];

/** Zod issues carry one string, so the code and its limit are serialized for later translation. */
export function encodeValidationMessage(code: ValidationCode, limit?: number): string {
  return limit === undefined ? code : `${code}:${limit}`;
}

export function decodeValidationMessage(message: string): { code: ValidationCode; limit: number } {
  const [codeText, limitText] = message.split(':');
  const code = VALIDATION_CODES.find((candidate) => candidate === codeText) ?? 'invalid';
  return { code, limit: Number(limitText) };
}
