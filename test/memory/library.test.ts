import { randomUUID } from 'node:crypto';

import { writeRecords } from '@sampan/backend/src/common/records';
import { createLibraryModule } from '@sampan/backend/src/modules/library';
import { listCategories } from '@sampan/domain/library/items';
import { setRecord } from '@sampan/domain/records/writes';
import { DAY_MS, HOUR_MS } from '@sampan/domain/time/durations';
import { beforeEach, describe, expect, test } from 'vitest';

import { buildStaff } from '../../dev/sample/recordBuilders';
import { getAccount } from '../../dev/testAccounts';
import { createMemoryBackend } from '../support/memoryBackend';
import { createTemporaryFileStore } from '../support/temporaryFileStore';

const manager = getAccount('manager');
const VIDEO_FIELDS = {
  title: 'Intro',
  description: '',
  url: 'https://example.com/a.mp4',
  categoryId: 'sales',
};
const DOCUMENT_FIELDS = { name: 'Terms', description: '', categoryId: 'forms' };

let backend;
let fileStore;
let now;

const editLibrary = (kind, recordId, rest = {}) =>
  backend.callFunction(manager, 'editLibrary', { kind, recordId, ...rest });
const createCategory = (id, categoryKind = 'video', name = id) =>
  editLibrary('category.create', id, { categoryKind, name });
const createVideo = (changes = {}) =>
  editLibrary('video.create', 'intro', { fields: { ...VIDEO_FIELDS, ...changes } });
const createDocument = (file) =>
  editLibrary('document.create', 'terms', { fields: DOCUMENT_FIELDS, file });
const expectRejection = (request, reason) =>
  expect(request).rejects.toMatchObject({ details: { reason } });
const listVideoCategoryNames = async () =>
  listCategories(await backend.listLiveRecords('categories'), 'video').map(({ name }) => name);
const listFileIds = async () => (await fileStore.listFiles()).map(({ fileId }) => fileId);

async function uploadFile(fileExtension = '.pdf', text = 'content') {
  const fileId = randomUUID();
  await fileStore.writeFile(fileId, Buffer.from(text));
  return { fileId, fileExtension };
}

beforeEach(async () => {
  now = Date.now();
  fileStore = createTemporaryFileStore();
  backend = createMemoryBackend({
    getCurrentTime: () => now,
    createModules: (context) => [createLibraryModule({ ...context, fileStore })],
  });
  await backend.database.runTransaction(async (transaction) =>
    writeRecords(transaction, [setRecord('staff', manager.id, buildStaff(manager))]),
  );
  await createCategory('sales');
  await createCategory('legal');
  await createCategory('forms', 'document');
});

describe('categories', () => {
  test('a new category comes last', async () => {
    await createCategory('hr');

    expect(await listVideoCategoryNames()).toEqual(['sales', 'legal', 'hr']);
  });

  test('a repeated create changes nothing', async () => {
    await createCategory('sales');

    expect(await listVideoCategoryNames()).toEqual(['sales', 'legal']);
  });

  test('a rename keeps the order', async () => {
    await editLibrary('category.rename', 'sales', { name: '銷售' });

    expect(await listVideoCategoryNames()).toEqual(['銷售', 'legal']);
  });

  test('a name is unique within its kind', async () => {
    await expectRejection(createCategory('new', 'video', 'SALES'), 'duplicateCategory');
    await expectRejection(
      editLibrary('category.rename', 'legal', { name: 'sales' }),
      'duplicateCategory',
    );
    await expect(createCategory('new', 'document', 'sales')).resolves.toBeNull();
  });

  test.each([
    ['hr', 0, ['hr', 'sales', 'legal']],
    ['sales', 1, ['legal', 'sales', 'hr']],
    ['sales', 99, ['legal', 'hr', 'sales']],
  ])('%s moves to index %i', async (id, index, expectedNames) => {
    await createCategory('hr');

    await editLibrary('category.move', id, { index });

    expect(await listVideoCategoryNames()).toEqual(expectedNames);
  });

  test('an empty category is deleted without a destination', async () => {
    await editLibrary('category.delete', 'sales', { destinationId: null });

    expect(await listVideoCategoryNames()).toEqual(['legal']);
  });

  test('deleting a category moves its items', async () => {
    await createVideo();

    await editLibrary('category.delete', 'sales', { destinationId: 'legal' });

    expect(await backend.readRecord('videos', 'intro')).toMatchObject({ categoryId: 'legal' });
  });

  test.each([
    [null, 'categoryNotEmpty'],
    ['sales', 'categoryNotEmpty'],
    ['forms', 'categoryNotFound'],
    ['missing', 'categoryNotFound'],
  ])('a category with items stays when the destination is %j', async (destinationId, reason) => {
    await createVideo();

    await expectRejection(editLibrary('category.delete', 'sales', { destinationId }), reason);

    expect(await listVideoCategoryNames()).toContain('sales');
  });
});

describe('videos', () => {
  test('a video cannot be added to or moved into a deleted category', async () => {
    await createVideo();
    await editLibrary('category.delete', 'legal', { destinationId: null });

    const changes = { categoryId: 'legal' };
    await expectRejection(createVideo(changes), 'categoryNotFound');
    await expectRejection(editLibrary('video.update', 'intro', { changes }), 'categoryNotFound');
  });

  test('only web links are accepted', async () => {
    await expectRejection(createVideo({ url: 'javascript:alert(1)' }), 'malformed');
  });

  test('a repeated create does not revive a deleted video', async () => {
    await createVideo();
    await editLibrary('video.delete', 'intro');

    await expectRejection(createVideo(), 'notFound');
  });

  test('a measured duration leaves the update time', async () => {
    await createVideo();
    const updatedAt = now;
    now += HOUR_MS;

    await editLibrary('video.setDuration', 'intro', { url: VIDEO_FIELDS.url, durationSec: 12 });

    expect(await backend.readRecord('videos', 'intro')).toMatchObject({
      durationSec: 12,
      updatedAt,
    });
  });

  test('a new link never has the duration of the old one', async () => {
    const measurement = { url: VIDEO_FIELDS.url, durationSec: 12 };
    await createVideo();
    await editLibrary('video.setDuration', 'intro', measurement);

    await editLibrary('video.update', 'intro', { changes: { url: 'https://example.com/b.mp4' } });
    await editLibrary('video.setDuration', 'intro', measurement);

    expect(await backend.readRecord('videos', 'intro')).toMatchObject({ durationSec: null });
  });
});

describe('documents', () => {
  test('a new file replaces the size, the type and the stored bytes', async () => {
    await createDocument(await uploadFile());
    const file = await uploadFile('.CSV', 'a,b');

    await editLibrary('document.replaceFile', 'terms', { file });

    expect(await backend.readRecord('documents', 'terms')).toMatchObject({
      name: 'Terms',
      mimeType: 'text/csv',
      sizeBytes: 3,
    });
    expect(await listFileIds()).toEqual([file.fileId]);
  });

  test('a replacement whose upload did not finish leaves the old file', async () => {
    const oldFile = await uploadFile();
    await createDocument(oldFile);
    const file = { fileId: randomUUID(), fileExtension: '.pdf' };

    await expectRejection(editLibrary('document.replaceFile', 'terms', { file }), 'fileNotFound');

    expect(await backend.readRecord('documents', 'terms')).toMatchObject(oldFile);
    expect(await listFileIds()).toEqual([oldFile.fileId]);
  });

  test('an edit of the name keeps the file', async () => {
    const file = await uploadFile();
    await createDocument(file);

    await editLibrary('document.update', 'terms', { changes: { name: '條款' } });

    expect(await listFileIds()).toEqual([file.fileId]);
  });

  test('deleting a document deletes its file', async () => {
    await createDocument(await uploadFile());

    await editLibrary('document.delete', 'terms');

    expect(await listFileIds()).toEqual([]);
  });

  test.each(['/../a', '.pdf\r\nX: 1', 'pdf'])('the extension %j is rejected', async (extension) => {
    await expectRejection(createDocument(await uploadFile(extension)), 'malformed');
  });

  test('the daily job keeps an upload that may still be attached', async () => {
    const { fileId } = await uploadFile();
    now += HOUR_MS;

    await backend.runJob('deleteOrphanedFiles');

    expect(await listFileIds()).toEqual([fileId]);
  });

  test('the daily job deletes only the old files without a document', async () => {
    const attachedFile = await uploadFile();
    await createDocument(attachedFile);
    await uploadFile();
    now += 2 * DAY_MS;

    await backend.runJob('deleteOrphanedFiles');

    expect(await listFileIds()).toEqual([attachedFile.fileId]);
  });
});
