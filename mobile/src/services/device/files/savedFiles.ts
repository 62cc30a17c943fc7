import { toSafeFileName } from '@sampan/domain/files/fileName';
import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { generateId } from '../generateId';
import type { SavedFile, TextFile } from './types';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

const getDownloadDirectory = () => new Directory(Paths.document, 'downloads');
const getTemporaryDirectory = () => new Directory(Paths.cache, 'transfers');
/** Where expo-document-picker copies each picked file. */
const getPickerDirectory = () => new Directory(Paths.cache, 'DocumentPicker');

function deleteDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}

function getKeyDirectory({ key, isTemporary }: SavedFile): Directory {
  return new Directory(isTemporary ? getTemporaryDirectory() : getDownloadDirectory(), key);
}

function findFile(savedFile: SavedFile): File | undefined {
  const directory = new Directory(getKeyDirectory(savedFile), savedFile.version);
  return directory.exists ? directory.list().find((entry) => entry instanceof File) : undefined;
}

/** Other apps show the name on disk, which is stale if the file was renamed since its download. */
async function requireNamedFile(savedFile: SavedFile): Promise<File> {
  const file = findFile(savedFile);
  if (!file) throw new Error(`No file is saved under the key "${savedFile.key}"`);
  const name = toSafeFileName(savedFile.name);
  // iOS lists names in decomposed form.
  if (file.name.normalize() !== name.normalize()) {
    await file.move(new File(file.parentDirectory, name));
  }
  return file;
}

/** A path in a new directory. The file itself is not created. */
export function createTemporaryPath(name: string): File {
  const directory = new Directory(getTemporaryDirectory(), generateId());
  directory.create({ intermediates: true });
  return new File(directory, toSafeFileName(name));
}

export async function storeSavedFile(savedFile: SavedFile, source: File): Promise<void> {
  deleteDirectory(getKeyDirectory(savedFile));
  const directory = new Directory(getKeyDirectory(savedFile), savedFile.version);
  directory.create({ intermediates: true });
  await source.move(new File(directory, toSafeFileName(savedFile.name)));
}

export async function hasSavedFile(savedFile: SavedFile): Promise<boolean> {
  return findFile(savedFile) !== undefined;
}

export async function shareSavedFile(savedFile: SavedFile): Promise<void> {
  const { uri } = await requireNamedFile(savedFile);
  await shareAsync(uri, { mimeType: savedFile.mimeType });
}

/** On iOS the share sheet offers the viewers. On Android it only sends, so an intent opens the file. */
export async function openSavedFile(savedFile: SavedFile): Promise<void> {
  if (Platform.OS !== 'android') return shareSavedFile(savedFile);

  const { contentUri } = await requireNamedFile(savedFile);
  try {
    await startActivityAsync('android.intent.action.VIEW', {
      data: contentUri,
      type: savedFile.mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  } catch {
    // No installed app views this type, but one may still accept it from the share sheet.
    await shareSavedFile(savedFile);
  }
}

export async function shareTextFile({ name, mimeType, text }: TextFile): Promise<void> {
  const file = createTemporaryPath(name);
  file.create();
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

/** Deletes every downloaded, shared and picked file. */
export async function deleteSavedFiles(): Promise<void> {
  [getDownloadDirectory(), getTemporaryDirectory(), getPickerDirectory()].forEach(deleteDirectory);
}
