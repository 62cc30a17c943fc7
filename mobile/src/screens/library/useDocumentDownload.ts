import { downloadDocumentContract } from '@sampan/domain/library/api';
import { getDocumentFileName } from '@sampan/domain/library/items';
import type { LibraryDocument } from '@sampan/domain/library/schema';
import { useState } from 'react';

import { hasSavedFile } from '../../services/device/files/savedFiles';
import type { SavedFile } from '../../services/device/files/types';
import { RemoteUnavailableError } from '../../services/sync/errors';
import { useIsOffline } from '../../store/session/hooks';
import { useFileTransfer } from '../../store/useFileTransfer';
import { useAction } from '../shared/useAction';
import { useLibraryReasons } from './useLibraryReasons';

export type FileAction = (file: SavedFile) => Promise<void>;

/** `start` puts a document's file on the device, unless it is there, and passes it to an action. */
export function useDocumentDownload() {
  const isOffline = useIsOffline();
  const { download, progress, cancel } = useFileTransfer();
  const [offlineAttempt, setOfflineAttempt] = useState<{ savedCopy: SavedFile | undefined }>();

  const downloadThenRun = async (document: LibraryDocument, action: FileAction) => {
    const { id: documentId, fileId, mimeType } = document;
    const savedFile = {
      key: documentId,
      version: fileId,
      name: getDocumentFileName(document),
      mimeType,
    };
    const savedCopy = (await hasSavedFile(savedFile)) ? savedFile : undefined;
    // Offline, the file may have been replaced unnoticed, so a saved copy is only offered.
    setOfflineAttempt(isOffline ? { savedCopy } : undefined);
    if (isOffline) return;
    try {
      const file =
        savedCopy ?? (await download(downloadDocumentContract, { documentId, fileId }, savedFile));
      if (file) await action(file);
    } catch (error) {
      if (!(error instanceof RemoteUnavailableError)) throw error;
      setOfflineAttempt({ savedCopy });
    }
  };
  const { run: start } = useAction(downloadThenRun, { reasonMessages: useLibraryReasons() });

  return { start, progress, cancel, offlineAttempt };
}
