import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { getRecord, writeRecords } from '@sampan/backend/src/common/records';
import { getFileFields } from '@sampan/backend/src/modules/library/files';
import type { FileStore } from '@sampan/backend/src/modules/library/fileStore';
import { getFileExtension } from '@sampan/domain/files/fileName';
import type { DocumentFields, LibraryDocument } from '@sampan/domain/library/schema';
import { isLiveRecord } from '@sampan/domain/records/collections';
import { updateRecord } from '@sampan/domain/records/writes';

import { DEV_APP_PORT, LOOPBACK_HOST } from '../addresses';
import { createDiskFileStore } from '../backend/diskFileStore';
import type { EmulatorAdmin } from '../tooling/emulatorAdmin';
import { resolveProjectPath } from '../tooling/paths';
import { buildCategory, buildDocument, buildVideo } from './libraryBuilders';

const SAMPLE_VIDEO_ID = 'follow-up-basics';
/** Expo serves dev/public at the root of the app's address. */
export const SAMPLE_VIDEO_PATH = '/sample/follow-up-basics.mp4';

const SAMPLE_CATEGORIES = [
  { id: 'sales-skills', kind: 'video', name: 'Sales skills', order: 0 },
  { id: 'new-staff', kind: 'video', name: '新同事入職', order: 1 },
  { id: 'for-customers', kind: 'document', name: 'For customers', order: 0 },
  { id: 'internal', kind: 'document', name: '內部參考', order: 1 },
] as const;

const SAMPLE_DOCUMENTS = [
  {
    id: 'company-set-up-checklist',
    fileName: 'company-set-up-checklist.pdf',
    categoryId: 'for-customers',
    name: 'Company set-up checklist',
    description: 'What a customer brings to the first meeting. Send it once they have booked.',
  },
  {
    id: 'fee-schedule',
    fileName: 'fee-schedule.csv',
    categoryId: 'for-customers',
    name: 'Fee schedule 收費表',
    description: 'Standard fees for each service.',
  },
  {
    id: 'first-meeting-questions',
    fileName: 'first-meeting-questions.pdf',
    categoryId: 'internal',
    name: '大灣區創業：首次會面問題',
    description: '了解客戶計劃的四條問題，會面後請記入跟進記錄。',
  },
];

/** Writes `content` to `fileStore`, and returns a document that refers to it. */
export async function buildStoredDocument(
  fileStore: FileStore,
  { fileName, ...fields }: DocumentFields & { id: string; fileName: string },
  content: Buffer,
): Promise<LibraryDocument> {
  const file = { fileId: randomUUID(), fileExtension: getFileExtension(fileName) };
  await fileStore.writeFile(file.fileId, content);
  return buildDocument({ ...fields, ...(await getFileFields(fileStore, fields.id, file)) });
}

export async function seedSampleLibrary(
  admin: EmulatorAdmin,
  fileDirectory: string,
): Promise<void> {
  const fileStore = createDiskFileStore(fileDirectory);
  const documents = await Promise.all(
    SAMPLE_DOCUMENTS.map(async (fields) => {
      const content = await readFile(resolveProjectPath('dev/sample/documents', fields.fileName));
      return buildStoredDocument(fileStore, fields, content);
    }),
  );
  const video = buildVideo({
    id: SAMPLE_VIDEO_ID,
    categoryId: 'sales-skills',
    title: 'A good follow-up in three steps',
    description: 'What to do after every enquiry.',
    url: `http://${LOOPBACK_HOST}:${DEV_APP_PORT}${SAMPLE_VIDEO_PATH}`,
    durationSec: 12,
  });
  await admin.insertRecords({
    categories: SAMPLE_CATEGORIES.map(buildCategory),
    videos: [video],
    documents,
  });
}

/** A phone reaches the sample video only at this machine's network address, which can change. */
export async function setSampleVideoOrigin(admin: EmulatorAdmin, origin: string): Promise<void> {
  const url = origin + SAMPLE_VIDEO_PATH;
  await admin.database.runTransaction(async (transaction) => {
    const video = await getRecord(transaction, 'videos', SAMPLE_VIDEO_ID);
    if (isLiveRecord(video) && video.url !== url && video.url.endsWith(SAMPLE_VIDEO_PATH)) {
      writeRecords(transaction, [updateRecord('videos', video.id, { url })]);
    }
  });
}
