// Path separators, control and direction-override characters, unpaired surrogates, what Windows
// forbids, and what java.net.URI refuses in the file URIs that Android's file API parses.
const UNSAFE_CHARACTERS = /[\p{Cc}\p{Cf}\p{Cs}/\\:*?"<>|[\]^]/gu;
const EXTENSION_PATTERN = /\.[A-Za-z0-9]{1,10}$/;
/** File systems allow 255 bytes. The rest is left for the extension and a suffix such as " (2)". */
const MAX_STEM_BYTES = 200;

/** The extension with its dot, or the empty string. */
export function getFileExtension(fileName: string): string {
  return EXTENSION_PATTERN.exec(fileName)?.[0] ?? '';
}

export function getFileStem(fileName: string): string {
  return fileName.replace(EXTENSION_PATTERN, '');
}

function truncateToBytes(text: string, maxBytes: number): string {
  const encoder = new TextEncoder();
  const characters = Array.from(text).slice(0, maxBytes);
  while (encoder.encode(characters.join('')).length > maxBytes) characters.pop();
  return characters.join('');
}

/** One visible path segment that is valid on every platform and in a response header. */
export function toSafeFileName(fileName: string): string {
  const stem = getFileStem(fileName)
    .replace(UNSAFE_CHARACTERS, '_')
    .replace(/^[.\s]+/, '');
  return (truncateToBytes(stem, MAX_STEM_BYTES).trim() || '_') + getFileExtension(fileName);
}
