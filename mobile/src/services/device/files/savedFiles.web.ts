import { toSafeFileName } from '@sampan/domain/files/fileName';
import { MINUTE_MS } from '@sampan/domain/time/durations';
import { clear, createStore, get, set } from 'idb-keyval';

import type { SavedFile, TextFile } from './types';

interface StoredBlob {
  version: string;
  blob: Blob;
}

const store = createStore('sampan-downloads', 'files');

async function findBlob({ key, version }: SavedFile): Promise<Blob | undefined> {
  const stored = await get<StoredBlob>(key, store);
  return stored?.version === version ? stored.blob : undefined;
}

function startBrowserDownload(content: BlobPart, name: string, mimeType: string): void {
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  anchor.download = toSafeFileName(name);
  anchor.click();
  // The browser reads the URL some time after the click, and signals nothing when it has.
  setTimeout(() => URL.revokeObjectURL(anchor.href), MINUTE_MS);
}

export function storeSavedFile({ key, version }: SavedFile, blob: Blob): Promise<void> {
  return set(key, { version, blob } satisfies StoredBlob, store);
}

export async function hasSavedFile(savedFile: SavedFile): Promise<boolean> {
  return (await findBlob(savedFile)) !== undefined;
}

export async function openSavedFile(savedFile: SavedFile): Promise<void> {
  const blob = await findBlob(savedFile);
  if (!blob) throw new Error(`No file is saved under the key "${savedFile.key}"`);
  // A blob URL has the app's origin, so it must never get a type that renders as a page.
  startBrowserDownload(blob, savedFile.name, 'application/octet-stream');
}

export const shareSavedFile = openSavedFile;

export async function shareTextFile({ name, mimeType, text }: TextFile): Promise<void> {
  startBrowserDownload(text, name, mimeType);
}

export function deleteSavedFiles(): Promise<void> {
  return clear(store);
}
