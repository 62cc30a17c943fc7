import { randomBytes } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';

import { uploadLibraryFileContract } from '@sampan/domain/library/api';

import { buildVideo } from '../../dev/sample/libraryBuilders';
import { buildCustomer } from '../../dev/sample/recordBuilders';
import { SAMPLE_VIDEO_PATH } from '../../dev/sample/sampleLibrary';
import { insertDocument, resetLibrary } from '../support/library';
import { amy, listLiveRecords, manager, server } from '../support/server';
import { APP_URL } from '../support/testPorts';
import {
  disconnectFirebase,
  getButton,
  getDialog,
  getField,
  getItems,
  getRadio,
  getText,
  openTab,
  reconnectFirebase,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';

const VIDEO_URL = new URL(SAMPLE_VIDEO_PATH, APP_URL).href;
const OFFLINE_MESSAGE = 'Connect to the internet to open this file';
const CONTENT = Buffer.from('%PDF-1.4');
const { maxBytes } = uploadLibraryFileContract;

const insertVideo = (url) =>
  server.insertRecords({
    videos: [
      buildVideo({ id: 'intro', categoryId: 'sales', title: 'Intro', description: '', url }),
    ],
  });

async function openSegment(page, segment) {
  await openTab(page, 'Library');
  await getRadio(page, segment).click();
}

async function openOnlyItem(page, segment) {
  await openSegment(page, segment);
  await getItems(page, 'library-row').click();
}

async function chooseFile(page, buttonName, name, content) {
  const filePath = test.info().outputPath(name);
  await writeFile(filePath, content);
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await chooser).setFiles(filePath);
}

async function captureDownload(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, buttonName).click(),
  ]);
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

test.beforeEach(() => resetLibrary());

test('acceptance 9: a manager adds a video, and the share sheet of staff contains its URL', async ({
  openApp,
}) => {
  const managerPage = await openApp(manager);
  await openTab(managerPage, 'Library');
  await getRadio(managerPage, 'Sales').click();
  await expect(getText(managerPage, 'No items in this category')).toBeVisible();
  await getButton(managerPage, 'Add video').click();
  await getField(managerPage, 'Title').fill('跟進入門');
  await getField(managerPage, 'Video link').fill(VIDEO_URL);
  await getButton(managerPage, 'Save').click();

  const page = await openApp(amy);
  // Chromium on Linux has no share sheet of its own.
  await page.evaluate(() => {
    navigator.share = async (data) => void (window.sharedData = data);
  });
  await openTab(page, 'Library');
  await expect(getItems(page, 'library-row')).toContainText(/跟進入門.*0:12/);
  await getItems(page, 'library-row').click();
  await getButton(page, 'Share link').click();

  await expect.poll(() => page.evaluate(() => window.sharedData)).toEqual({ url: VIDEO_URL });
  await expect(getButton(page, /^(Edit|Delete)$/)).toHaveCount(0);
});

test('a video plays after a retry, and stops when its screen is covered', async ({ openApp }) => {
  await insertVideo(VIDEO_URL);
  const page = await openApp(manager);
  await page.route(VIDEO_URL, (route) => route.abort());
  await openOnlyItem(page, 'Videos');
  await expect(getText(page, 'The video could not be loaded')).toBeVisible();

  await page.unroute(VIDEO_URL);
  await getButton(page, 'Try again').click();
  await getButton(page, 'Play video').click();
  const video = page.locator('video');
  await expect.poll(() => video.evaluate(({ currentTime }) => currentTime)).toBeGreaterThan(0.5);

  await getButton(page, 'Edit').click();
  await expect(video).toHaveJSProperty('paused', true);
  await expect(video).toHaveJSProperty('ended', false);
});

test('a link to a page opens outside the app, and is copied without a share sheet', async ({
  openApp,
}) => {
  const url = 'https://videos.example/watch?v=abc';
  await insertVideo(url);
  const page = await openApp(amy, { permissions: ['clipboard-read', 'clipboard-write'] });
  await page.context().route(url, (route) => route.fulfill({ body: 'A video page' }));
  await openOnlyItem(page, 'Videos');

  await getButton(page, 'Share link').click();
  await expect(getText(page, 'Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(url);

  const [popup] = await Promise.all([
    page.context().waitForEvent('page'),
    getButton(page, 'Open link').click(),
  ]);
  await expect(popup).toHaveURL(url);
  await expect(page.locator('video')).toHaveCount(0);
});

test('acceptance 10: Download shows the connection message offline, and opens the file online', async ({
  openApp,
}) => {
  await insertDocument(CONTENT);
  const expectedFile = { name: '收費表.pdf', content: CONTENT };
  const page = await openApp(amy);
  await openOnlyItem(page, 'Documents');
  await disconnectFirebase(page);

  await getButton(page, 'Download').click();
  await expect(getText(page, OFFLINE_MESSAGE)).toBeVisible();
  await expect(getButton(page, 'Open saved copy')).toHaveCount(0);

  await reconnectFirebase(page);
  await expect(getItems(page, 'sync-banner')).toHaveCount(0);
  expect(await captureDownload(page, 'Download')).toEqual(expectedFile);
  await expect(getText(page, OFFLINE_MESSAGE)).toHaveCount(0);

  await disconnectFirebase(page);
  await getButton(page, 'Download').click();
  expect(await captureDownload(page, 'Open saved copy')).toEqual(expectedFile);
});

test('the form refuses an empty or oversized file, and 25 MB comes back unchanged', async ({
  openApp,
}) => {
  const content = randomBytes(maxBytes);
  const page = await openApp(manager);
  await openSegment(page, 'Documents');
  await getButton(page, 'Add document').click();

  await chooseFile(page, /^File:/, 'empty.pdf', Buffer.alloc(0));
  await expect(getText(page, 'This file is empty')).toBeVisible();
  await chooseFile(page, /^File:/, 'large.pdf', Buffer.alloc(maxBytes + 1));
  await expect(getText(page, 'This file is larger than 25 MB')).toBeVisible();

  await chooseFile(page, /^File:/, '僱傭合約 (範本).zip', content);
  await expect(getField(page, 'Name')).toHaveValue('僱傭合約 (範本)');
  await getRadio(page, 'Forms').click();
  await getButton(page, 'Save').click();

  const file = await captureDownload(page, 'Download');
  expect(file.name).toBe('僱傭合約 (範本).zip');
  expect(file.content.equals(content)).toBe(true);
});

test('a cancelled upload leaves the old file, and a replaced file is fetched anew', async ({
  openApp,
}) => {
  const newContent = Buffer.from('a,b');
  await insertDocument(CONTENT);
  const page = await openApp(manager);
  await openOnlyItem(page, 'Documents');
  const replaceFile = async () => {
    await chooseFile(page, 'Upload new file', 'new.csv', newContent);
    await getButton(getDialog(page), 'Replace').click();
  };

  await page.route(/uploadLibraryFile/, () => undefined, { times: 1 });
  await Promise.all([page.waitForRequest(/uploadLibraryFile/), replaceFile()]);
  await expect(page.getByRole('progressbar', { name: 'Uploading…' })).toBeVisible();
  await getButton(page, 'Cancel').click();
  expect(await captureDownload(page, 'Share')).toEqual({ name: '收費表.pdf', content: CONTENT });

  await replaceFile();
  await expect(getText(page, /^CSV$/)).toBeVisible();
  expect(await captureDownload(page, 'Share')).toEqual({ name: '收費表.csv', content: newContent });
});

test('a manager renames and deletes a document', async ({ openApp }) => {
  await insertDocument(CONTENT);
  const page = await openApp(manager);
  await openOnlyItem(page, 'Documents');

  await getButton(page, 'Edit').click();
  await getField(page, 'Name').fill('Fees 2027');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Fees 2027' })).toBeVisible();

  await getButton(page, 'Delete').click();
  await getButton(getDialog(page), 'Delete').click();
  await expect(getButton(page, 'Add document')).toBeVisible();
  expect(await listLiveRecords('documents')).toEqual([]);
});

test('a manager adds, reorders, renames and deletes categories, and no item is lost', async ({
  openApp,
}) => {
  await insertVideo(VIDEO_URL);
  const page = await openApp(manager);
  await openTab(page, 'Library');
  await getButton(page, 'Manage categories').click();
  const rows = getItems(page, 'category-row');
  const saveName = async (buttonName, name) => {
    await getButton(page, buttonName).click();
    await getField(page, 'Category name').fill(name);
    await getButton(page, 'Save').click();
  };

  await saveName('Add category', 'Legal');
  await getButton(page, 'Move Legal up').click();
  await saveName('Rename Legal', '法律');
  await expect(rows).toContainText(['法律0 videos', 'Sales1 video']);

  await getButton(page, 'Delete Sales').click();
  await expect(getButton(page, 'Move and delete')).toBeDisabled();
  await getRadio(getDialog(page), '法律').click();
  await getButton(page, 'Move and delete').click();
  await expect(rows).toHaveText([/^法律1 video/]);
});

test('Send a document shares the file and offers the quick log', async ({ openApp }) => {
  await insertDocument(CONTENT);
  await server.insertRecords({
    customers: [buildCustomer({ id: 'chan', name: '陳大文', ownerId: amy.id })],
  });
  const page = await openApp(amy);
  await page.goto('/customers/chan');
  await getButton(page, 'Send a document').click();

  expect(await captureDownload(page, /^收費表/)).toEqual({ name: '收費表.pdf', content: CONTENT });
  await getButton(getDialog(page), 'Sent').click();

  await expect
    .poll(() => listLiveRecords('followUps'))
    .toMatchObject([{ customerId: 'chan', method: 'message' }]);
});

test('signing out deletes the saved copies', async ({ openApp }) => {
  await insertDocument(CONTENT);
  const page = await openApp(amy);
  await openOnlyItem(page, 'Documents');
  await captureDownload(page, 'Download');
  await getButton(page, 'Back').click();

  await openTab(page, 'Me');
  await getButton(page, 'Sign out').click();
  await signIn(page, amy);

  await openOnlyItem(page, 'Documents');
  await disconnectFirebase(page);
  await getButton(page, 'Download').click();
  await expect(getText(page, OFFLINE_MESSAGE)).toBeVisible();
  await expect(getButton(page, 'Open saved copy')).toHaveCount(0);
});
