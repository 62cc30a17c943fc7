import type { LibraryDocument } from '@sampan/domain/library/schema';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { openSavedFile, shareSavedFile } from '../../services/device/files/savedFiles';
import { TransferProgress } from '../shared/TransferProgress';
import { OfflineNotice } from './OfflineNotice';
import { useDocumentDownload } from './useDocumentDownload';

export function DownloadActions({ document }: { document: LibraryDocument }) {
  const { t } = useTranslation();
  const { start, progress, cancel, offlineAttempt } = useDocumentDownload();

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
          onPress={() => start(document, openSavedFile)}
        />
        <Button
          fill
          variant="info"
          icon="share-social"
          label={t('library.document.share')}
          onPress={() => start(document, shareSavedFile)}
        />
      </Row>
      {offlineAttempt && <OfflineNotice {...offlineAttempt} onShare={shareSavedFile} />}
    </>
  );
}
