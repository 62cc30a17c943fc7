import { downloadDocumentContract } from '@sampan/domain/library/api';
import { getDocumentFileName } from '@sampan/domain/library/items';
import type { LibraryDocument } from '@sampan/domain/library/schema';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Column, Row } from '../../components/Layout';
import {
  hasSavedFile,
  openSavedFile,
  shareSavedFile,
} from '../../services/device/files/savedFiles';
import type { SavedFile } from '../../services/device/files/types';
import { RemoteUnavailableError } from '../../services/sync/errors';
import { useIsOffline } from '../../store/session/hooks';
import { useFileTransfer } from '../../store/useFileTransfer';
import { TransferProgress } from '../shared/TransferProgress';
import { useAction } from '../shared/useAction';
import { useLibraryReasons } from './useLibraryReasons';

type FileAction = (file: SavedFile) => Promise<void>;

function OfflineNotice({ savedCopy }: { savedCopy: SavedFile | undefined }) {
  const { t } = useTranslation();
  const { run } = useAction((action: FileAction, file: SavedFile) => action(file));
  return (
    <Column gap="sm" role="alert">
      <Callout tone="warning" icon="cloud-offline-outline" message={t('library.needsConnection')} />
      {savedCopy && (
        <Row wrap>
          <Button
            fill
            variant="secondary"
            label={t('library.document.openSavedCopy')}
            onPress={() => run(openSavedFile, savedCopy)}
          />
          <Button
            fill
            variant="secondary"
            label={t('library.document.shareSavedCopy')}
            onPress={() => run(shareSavedFile, savedCopy)}
          />
        </Row>
      )}
    </Column>
  );
}

export function DownloadActions({ document }: { document: LibraryDocument }) {
  const { id: documentId, fileId, mimeType } = document;
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { download, progress, cancel } = useFileTransfer();
  const [offlineAttempt, setOfflineAttempt] = useState<{ hasSavedCopy: boolean }>();
  const savedFile = {
    key: documentId,
    version: fileId,
    name: getDocumentFileName(document),
    mimeType,
  };

  const transfer = useAction(
    async (action: FileAction) => {
      const hasSavedCopy = await hasSavedFile(savedFile);
      // Offline, a saved copy may have been replaced, so it is offered instead of opened.
      setOfflineAttempt(isOffline ? { hasSavedCopy } : undefined);
      if (isOffline) return;
      try {
        const file = hasSavedCopy
          ? savedFile
          : await download(downloadDocumentContract, { documentId, fileId }, savedFile);
        if (file) await action(file);
      } catch (error) {
        if (!(error instanceof RemoteUnavailableError)) throw error;
        setOfflineAttempt({ hasSavedCopy });
      }
    },
    { reasonMessages: useLibraryReasons() },
  );

  if (progress !== undefined) {
    return (
      <TransferProgress
        label={t('library.document.downloading')}
        progress={progress}
        onCancel={cancel}
      />
    );
  }
  return (
    <>
      <Row wrap>
        <Button
          fill
          icon="download-outline"
          label={t('library.document.download')}
          onPress={() => transfer.run(openSavedFile)}
        />
        <Button
          fill
          variant="info"
          icon="share-social"
          label={t('library.document.share')}
          onPress={() => transfer.run(shareSavedFile)}
        />
      </Row>
      {offlineAttempt && (
        <OfflineNotice savedCopy={offlineAttempt.hasSavedCopy ? savedFile : undefined} />
      )}
    </>
  );
}
