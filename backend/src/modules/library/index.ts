import { randomUUID } from 'node:crypto';

import {
  downloadDocumentContract,
  editLibraryContract,
  uploadLibraryFileContract,
} from '@sampan/domain/library/api';

import { toDownloadFunction, toUploadFunction, type HttpContext } from '../../common/httpFunctions';
import { defineHandler, type BackendModule } from '../../common/module';
import { editLibrary } from './editLibrary';
import { deleteOrphanedFiles, readDocumentFile, type LibraryContext } from './files';

export function createLibraryModule(context: LibraryContext & HttpContext): BackendModule {
  const storeUpload = async (_request: null, content: Buffer) => {
    const fileId = randomUUID();
    await context.fileStore.writeFile(fileId, content);
    return { fileId };
  };

  return {
    callables: [
      defineHandler(editLibraryContract, async (edit, actor) => {
        await editLibrary(context, actor, edit);
        return null;
      }),
    ],
    httpFunctions: {
      [uploadLibraryFileContract.name]: toUploadFunction(
        context,
        uploadLibraryFileContract,
        storeUpload,
      ),
      [downloadDocumentContract.name]: toDownloadFunction(
        context,
        downloadDocumentContract,
        (request) => readDocumentFile(context, request),
      ),
    },
    jobs: [
      {
        name: 'deleteOrphanedFiles',
        schedule: '30 3 * * *',
        run: () => deleteOrphanedFiles(context),
      },
    ],
  };
}
