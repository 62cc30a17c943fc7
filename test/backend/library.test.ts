import { randomBytes, randomUUID } from 'node:crypto';
import { request as createRequest } from 'node:http';

import { getTransferPath, UPLOAD_CONTENT_TYPE } from '@sampan/domain/api/transfer';
import { downloadDocumentContract, uploadLibraryFileContract } from '@sampan/domain/library/api';
import { deleteDoc, doc, getDoc, setDoc, updateDoc } from 'firebase/firestore/lite';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { buildVideo } from '../../dev/sample/libraryBuilders';
import { connectClient } from '../support/client';
import { fileStore, insertDocument, resetLibrary } from '../support/library';
import { amy, ben, carmen, manager, readRecord, resetServer, server } from '../support/server';

const { maxBytes } = uploadLibraryFileContract;
const CONTENT = Buffer.from('%PDF-1.4');
const UPLOAD_URL = server.getFunctionUrl(getTransferPath(uploadLibraryFileContract, null));

const clients = {};
let document;

async function getHeaders(callerName) {
  const idToken = await clients[callerName].firebase.auth.currentUser?.getIdToken();
  return {
    'Content-Type': UPLOAD_CONTENT_TYPE,
    ...(idToken && { Authorization: `Bearer ${idToken}` }),
  };
}

const downloadFile = async (callerName, fileUrl = document.fileUrl) =>
  fetch(server.getFunctionUrl(fileUrl), { headers: await getHeaders(callerName) });
const uploadFile = async (callerName, body) =>
  fetch(UPLOAD_URL, { method: 'POST', body, headers: await getHeaders(callerName) });
const readRejection = async (response) => [response.status, (await response.json()).error.reason];

beforeAll(async () => {
  await resetServer();
  const accounts = { manager, staff: amy, inactive: ben, disabled: carmen, signedOut: undefined };
  for (const [name, account] of Object.entries(accounts))
    clients[name] = await connectClient(account);
  await server.firestore.doc(`staff/${ben.id}`).update({ active: false });
  await server.firestore.doc(`staff/${carmen.id}`).update({ active: false });
  await server.auth.updateUser(carmen.id, { disabled: true });
});

beforeEach(async () => {
  await resetLibrary();
  document = await insertDocument(CONTENT);
});

describe('downloads', () => {
  test('staff get the file under its Chinese name', async () => {
    const response = await downloadFile('staff');

    expect(Buffer.from(await response.arrayBuffer())).toEqual(CONTENT);
    expect(response.headers.get('Content-Type')).toBe('application/pdf');
    expect(response.headers.get('Content-Disposition')).toContain(
      `filename*=UTF-8''${encodeURIComponent('收費表.pdf')}`,
    );
  });

  test.each([
    ['signedOut', 401, 'unauthenticated'],
    ['inactive', 403, 'accountDisabled'],
    ['disabled', 403, 'accountDisabled'],
  ])('a caller who is %s is rejected', async (callerName, ...expected) => {
    expect(await readRejection(await downloadFile(callerName))).toEqual(expected);
  });

  test('an invalid token is rejected', async () => {
    const response = await fetch(server.getFunctionUrl(document.fileUrl), {
      headers: { Authorization: 'Bearer invalid' },
    });

    expect(await readRejection(response)).toEqual([401, 'unauthenticated']);
  });

  test('an HTML file is an attachment that cannot run as a page', async () => {
    const { fileUrl } = await insertDocument(Buffer.from('<script></script>'), {
      name: 'page',
      fileName: 'page.html',
    });

    const { headers } = await downloadFile('staff', fileUrl);

    expect(Object.fromEntries(headers)).toMatchObject({
      'content-disposition': 'attachment; filename="page.html"',
      'content-security-policy': "default-src 'none'; sandbox",
      'x-content-type-options': 'nosniff',
    });
  });

  test('a name cannot add a header or a directory', async () => {
    const { fileUrl } = await insertDocument(CONTENT, { name: '../a"\r\nX-Extra: 1' });

    const { headers } = await downloadFile('staff', fileUrl);

    expect(headers.get('Content-Disposition')).toBe('attachment; filename="_a___X-Extra_ 1.pdf"');
  });

  test.each([
    ['an outdated fileId', { fileId: randomUUID() }, 422, 'fileReplaced'],
    ['a path as fileId', { fileId: '../firebase.json' }, 400, 'malformed'],
    ['an unknown documentId', { documentId: 'missing' }, 404, 'notFound'],
  ])('%s is rejected', async (_title, changes, ...expected) => {
    const request = { documentId: document.id, fileId: document.fileId, ...changes };

    const response = await downloadFile(
      'staff',
      getTransferPath(downloadDocumentContract, request),
    );

    expect(await readRejection(response)).toEqual(expected);
  });
});

describe('uploads', () => {
  test('a file of exactly 25 MB is downloaded unchanged', async () => {
    const content = randomBytes(maxBytes);
    const { fileId } = await (await uploadFile('manager', content)).json();
    await clients.manager.callFunction('editLibrary', {
      kind: 'document.replaceFile',
      recordId: document.id,
      file: { fileId, fileExtension: '.zip' },
    });

    const response = await downloadFile(
      'staff',
      (await readRecord('documents', document.id)).fileUrl,
    );

    expect(Buffer.from(await response.arrayBuffer()).equals(content)).toBe(true);
  });

  test.each([
    ['manager', 0, 422, 'fileEmpty'],
    ['manager', maxBytes + 1, 413, 'fileTooLarge'],
    ['staff', 1, 403, 'notAllowed'],
    ['signedOut', 1, 401, 'unauthenticated'],
  ])('%s cannot upload %i bytes', async (callerName, sizeBytes, ...expected) => {
    const response = await uploadFile(callerName, Buffer.alloc(sizeBytes));

    expect(await readRejection(response)).toEqual(expected);
    expect(await fileStore.listFiles()).toHaveLength(1);
  });

  test('an interrupted upload stores nothing', async () => {
    const headers = { ...(await getHeaders('manager')), 'Content-Length': 2000 };
    await new Promise((resolve) => {
      const request = createRequest(UPLOAD_URL, { method: 'POST', headers }).on('error', resolve);
      request.write(Buffer.alloc(1000), () => request.destroy());
    });

    const { fileId } = await (await uploadFile('manager', CONTENT)).json();

    const storedIds = (await fileStore.listFiles()).map((file) => file.fileId);
    expect(storedIds.sort()).toEqual([document.fileId, fileId].sort());
  });
});

describe('permissions', () => {
  const PATHS = ['categories/sales', 'videos/intro', 'documents/fees'];
  const DENIED = { code: 'permission-denied' };
  const getReference = (callerName, path) => doc(clients[callerName].firebase.restFirestore, path);

  beforeAll(() => {
    const fields = { title: 'Intro', description: '', url: 'https://example.com/a.mp4' };
    return server.insertRecords({
      videos: [buildVideo({ id: 'intro', categoryId: 'sales', ...fields })],
    });
  });

  test('staff cannot edit through the function', async () => {
    const request = clients.staff.callFunction('editLibrary', {
      kind: 'document.delete',
      recordId: document.id,
    });

    await expect(request).rejects.toMatchObject({ details: { reason: 'notAllowed' } });
  });

  test.each(PATHS)('only active staff read %s', async (path) => {
    expect((await getDoc(getReference('staff', path))).exists()).toBe(true);
    await expect(getDoc(getReference('inactive', path))).rejects.toMatchObject(DENIED);
    await expect(getDoc(getReference('signedOut', path))).rejects.toMatchObject(DENIED);
  });

  test.each(PATHS)('not even a manager writes %s directly', async (path) => {
    const reference = getReference('manager', path);
    const data = (await getDoc(reference)).data();

    await expect(setDoc(getReference('manager', `${path}-copy`), data)).rejects.toMatchObject(
      DENIED,
    );
    await expect(updateDoc(reference, { revision: 2 })).rejects.toMatchObject(DENIED);
    await expect(deleteDoc(reference)).rejects.toMatchObject(DENIED);
  });
});
