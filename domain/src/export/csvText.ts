// Leading apostrophes are part of the pattern, so that escaping is reversible for every text.
const FORMULA_OR_NUMBER = /^'*(?:[=+\-@＝＋－＠\t\r]|\d[\d .,:/eE+-]*$)/;

/** Adds an apostrophe to text that a spreadsheet would run as a formula or convert to a number. */
export function escapeCsvText(text: string): string {
  return FORMULA_OR_NUMBER.test(text) ? `'${text}` : text;
}

export function unescapeCsvText(text: string): string {
  return text.startsWith("'") && FORMULA_OR_NUMBER.test(text) ? text.slice(1) : text;
}
