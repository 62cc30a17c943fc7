const MAX_EXCERPT_LENGTH = 60;

/** Counts code points, as the customer schema does. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return Array.from(text.slice(0, maxLength * 2))
    .slice(0, maxLength)
    .join('')
    .trimEnd();
}

export function toSingleLine(text: string): string {
  return text.replace(/\s+/g, ' ');
}

export function toExcerpt(text: string): string {
  const excerpt = truncateText(text, MAX_EXCERPT_LENGTH);
  return toSingleLine(excerpt === text ? text : `${excerpt}…`);
}
