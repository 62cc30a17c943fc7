import * as z from 'zod';

/** Safe as a Firestore path segment, a storage key and a URL segment. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,127}$/);

/** Epoch milliseconds; a Firestore timestamp on the server. */
export const instantSchema = z.number();
export const optionalInstantSchema = instantSchema.nullable().default(null);
export const optionalStringSchema = z.string().nullable().default(null);

const versionShape = {
  id: z.string(),
  /** Server time of the last write. Delta listeners filter on it. */
  syncAt: instantSchema,
  /** Incremented by every write. Orders versions of one record, which `syncAt` cannot. */
  revision: z.number(),
};

export const syncedShape = { ...versionShape, deleted: z.literal(false) };

export const accessShape = {
  viewerIds: z.array(z.string()),
  /** Incremented when `viewerIds` changes or the record is deleted. Children copy the parent's. */
  accessVersion: z.number(),
};

export const auditShape = {
  createdAt: instantSchema,
  updatedAt: instantSchema,
  updatedBy: z.string(),
};

export const tombstoneSchema = z.object({
  ...versionShape,
  deleted: z.literal(true),
  viewerIds: accessShape.viewerIds.optional(),
  accessVersion: accessShape.accessVersion.optional(),
  customerId: z.string().optional(),
  /** Set on a customer that was merged into another. */
  mergedIntoId: z.string().optional(),
});

export type Tombstone = z.infer<typeof tombstoneSchema>;

export interface AccessFields {
  viewerIds: string[];
  accessVersion: number;
}

export function pickAccessFields({ viewerIds, accessVersion }: AccessFields): AccessFields {
  return { viewerIds, accessVersion };
}
