import * as z from 'zod';

import { accessShape, syncedShape } from './base';

/**
 * Tells the former viewers in `viewerIds` to drop every version of one record, and of its
 * children, whose `accessVersion` is below this document's.
 */
export const revocationSchema = z.object({ ...syncedShape, ...accessShape });

export function getRevocationId(collection: string, recordId: string): string {
  return `${collection}_${recordId}`;
}
