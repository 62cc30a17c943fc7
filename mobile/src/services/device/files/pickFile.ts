import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { PickedFile } from './types';

/** Resolves to undefined when the picker is dismissed. */
export async function pickFile(mimeTypes = ['*/*']): Promise<PickedFile | undefined> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
  const asset = assets?.[0];
  if (!asset) return undefined;
  // A browser always reports the size. A phone's document provider may not.
  return { uri: asset.uri, name: asset.name, sizeBytes: asset.size ?? new File(asset.uri).size };
}
