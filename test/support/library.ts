import { createDiskFileStore } from '../../dev/backend/diskFileStore';
import { buildCategory } from '../../dev/sample/libraryBuilders';
import { buildStoredDocument } from '../../dev/sample/sampleLibrary';
import { getFileDirectory } from '../../dev/tooling/emulators';
import { server } from './server';
import { TEST_PORTS } from './testPorts';

/** The store that the functions emulator uses. */
export const fileStore = createDiskFileStore(getFileDirectory({ ports: TEST_PORTS }));

/** Leaves one empty category of each kind, and no files. Call after `resetServer`. */
export async function resetLibrary() {
  for (const { fileId } of await fileStore.listFiles()) await fileStore.deleteFile(fileId);
  await server.insertRecords({
    categories: [
      buildCategory({ id: 'sales', kind: 'video', name: 'Sales', order: 0 }),
      buildCategory({ id: 'forms', kind: 'document', name: 'Forms', order: 0 }),
    ],
  });
}

export async function insertDocument(content, fields = {}) {
  const defaults = {
    id: 'fees',
    name: '收費表',
    fileName: 'fees.pdf',
    categoryId: 'forms',
    description: '',
  };
  const document = await buildStoredDocument(fileStore, { ...defaults, ...fields }, content);
  await server.insertRecords({ documents: [document] });
  return document;
}
