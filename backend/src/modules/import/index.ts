import { randomUUID } from 'node:crypto';

import { RequestRejectedError } from '@sampan/domain/api/callable';
import {
  getImportProgressContract,
  inspectImportContract,
  previewImportContract,
  runImportContract,
  uploadImportFileContract,
} from '@sampan/domain/import/api';
import type { Actor } from '@sampan/domain/staff/policy';

import { toUploadFunction, type HttpContext } from '../../common/httpFunctions';
import { defineHandler, type BackendContext, type BackendModule } from '../../common/module';
import type { FileStore } from '../library/fileStore';
import { getJobId, getJobPath, readAddedCount } from './importJob';
import { inspectFile } from './inspectFile';
import { planImport } from './planImport';
import { runImport } from './runImport';

const PREVIEW_SAMPLE_COUNT = 3;

/** No library document refers to an upload, so `deleteOrphanedFiles` removes it after a day. */
function getFileId(actor: Actor, uploadId: string): string {
  return `import-${actor.id}-${uploadId}`;
}

export function createImportModule(
  context: BackendContext & HttpContext & { fileStore: FileStore },
): BackendModule {
  const { database, fileStore } = context;

  async function readUpload(actor: Actor, uploadId: string): Promise<Buffer> {
    const bytes = await fileStore.readFile(getFileId(actor, uploadId));
    if (!bytes) throw new RequestRejectedError('uploadExpired');
    return bytes;
  }

  return {
    httpFunctions: {
      [uploadImportFileContract.name]: toUploadFunction(
        context,
        uploadImportFileContract,
        async (_request, content, actor) => {
          const uploadId = randomUUID();
          await fileStore.writeFile(getFileId(actor, uploadId), content);
          return { uploadId };
        },
      ),
    },
    callables: [
      defineHandler(inspectImportContract, async (source, actor) =>
        inspectFile(await readUpload(actor, source.uploadId), source),
      ),
      defineHandler(previewImportContract, async (request, actor) => {
        const bytes = await readUpload(actor, request.uploadId);
        const { newCustomers, report, dateOrder } = await planImport(
          context,
          actor,
          bytes,
          request,
        );
        const samples = newCustomers.slice(0, PREVIEW_SAMPLE_COUNT);
        return { ...report, dateOrder, samples, jobId: getJobId(bytes, request) };
      }),
      defineHandler(runImportContract, async (request, actor) =>
        runImport(context, actor, await readUpload(actor, request.uploadId), request),
      ),
      defineHandler(getImportProgressContract, async ({ jobId, uploadId }, actor) => ({
        addedCount: await readAddedCount(database, getJobPath(actor, jobId), uploadId),
      })),
    ],
  };
}
