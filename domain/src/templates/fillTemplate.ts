// Chinese keyboards type full-width braces.
const PLACEHOLDER = /[{｛]\s*(customer|sender)\s*[}｝]/gi;

/** Replaces in one pass through a function, so that a name containing `$&` or a placeholder stays text. */
export function fillTemplate(text: string, names: { customer: string; sender: string }): string {
  return text.replace(PLACEHOLDER, (_match, placeholder: string) =>
    placeholder.toLowerCase() === 'customer' ? names.customer : names.sender,
  );
}
