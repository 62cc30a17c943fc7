import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { requireValidFileId, type FileStore } from '@sampan/backend/src/modules/library/fileStore';

const PARTIAL_SUFFIX = '.partial';

function ignoreNotFound(error: NodeJS.ErrnoException): undefined {
  if (error.code === 'ENOENT') return undefined;
  throw error;
}

/** Replaces the project's bucket. */
export function createDiskFileStore(directory: string): FileStore {
  const getPath = (fileId: string) => path.join(directory, requireValidFileId(fileId));

  async function findFile(fileId: string) {
    const stats = await stat(getPath(fileId)).catch(ignoreNotFound);
    return stats && { fileId, sizeBytes: stats.size, createdAt: stats.mtimeMs };
  }

  return {
    findFile,

    async writeFile(fileId, content) {
      const filePath = getPath(fileId);
      await mkdir(directory, { recursive: true });
      await writeFile(filePath + PARTIAL_SUFFIX, content);
      await rename(filePath + PARTIAL_SUFFIX, filePath);
    },

    async readFile(fileId) {
      return readFile(getPath(fileId)).catch(ignoreNotFound);
    },

    async listFiles() {
      const names = (await readdir(directory).catch(ignoreNotFound)) ?? [];
      const fileIds = names.filter((name) => !name.includes('.'));
      const files = await Promise.all(fileIds.map(findFile));
      return files.filter((file) => file !== undefined);
    },

    async deleteFile(fileId) {
      await rm(getPath(fileId), { force: true });
    },
  };
}
