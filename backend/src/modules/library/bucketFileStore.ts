import type { Storage } from 'firebase-admin/storage';

import { requireValidFileId, type FileStore, type StoredFile } from './fileStore';

type Bucket = ReturnType<Storage['bucket']>;
type ObjectMetadata = ReturnType<Bucket['file']>['metadata'];

const OBJECT_PREFIX = 'library/';
/** The client computes its default, CRC32C, in JavaScript, which blocks for seconds on 25 MB. */
const CHECKSUM = 'md5';

function toStoredFile({ name, size, timeCreated }: ObjectMetadata): StoredFile {
  return {
    fileId: String(name).slice(OBJECT_PREFIX.length),
    sizeBytes: Number(size),
    createdAt: Date.parse(String(timeCreated)),
  };
}

function ignoreNotFound(error: unknown): undefined {
  if (error instanceof Error && 'code' in error && error.code === 404) return undefined;
  throw error;
}

/** `getBucket` is called on use, so that a project without a bucket can still load its functions. */
export function createBucketFileStore(getBucket: () => Bucket): FileStore {
  const getObject = (fileId: string) =>
    getBucket().file(OBJECT_PREFIX + requireValidFileId(fileId));

  return {
    async writeFile(fileId, content) {
      await getObject(fileId).save(content, {
        resumable: false,
        validation: CHECKSUM,
        contentType: 'application/octet-stream',
      });
    },

    async readFile(fileId) {
      const response = await getObject(fileId)
        .download({ validation: CHECKSUM })
        .catch(ignoreNotFound);
      return response?.[0];
    },

    async findFile(fileId) {
      const response = await getObject(fileId).getMetadata().catch(ignoreNotFound);
      return response && toStoredFile(response[0]);
    },

    async listFiles() {
      const [objects] = await getBucket().getFiles({ prefix: OBJECT_PREFIX });
      return objects.map(({ metadata }) => toStoredFile(metadata));
    },

    async deleteFile(fileId) {
      await getObject(fileId).delete({ ignoreNotFound: true });
    },
  };
}
