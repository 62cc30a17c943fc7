import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';

import { ImportFileError } from '../ImportFileError';

/** Node's own Big5 decoder lacks the Hong Kong supplementary characters. */
export function decodeText(bytes: Uint8Array, encoding = 'utf-8'): string {
  try {
    return new TextDecoder(getBOMEncoding(bytes) ?? encoding, { fatal: true }).decode(bytes);
  } catch {
    throw new ImportFileError('invalidEncoding');
  }
}
