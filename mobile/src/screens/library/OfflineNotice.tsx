import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Column, Row } from '../../components/Layout';
import { openSavedFile } from '../../services/device/files/savedFiles';
import type { SavedFile } from '../../services/device/files/types';
import { useAction } from '../shared/useAction';
import type { FileAction } from './useDocumentDownload';

interface OfflineNoticeProps {
  savedCopy: SavedFile | undefined;
  onShare: FileAction;
}

export function OfflineNotice({ savedCopy, onShare }: OfflineNoticeProps) {
  const { t } = useTranslation();
  const opening = useAction(openSavedFile);
  const sharing = useAction(onShare);
  return (
    <Column gap="sm" role="alert">
      <Callout tone="warning" icon="cloud-offline-outline" message={t('library.needsConnection')} />
      {savedCopy && (
        <Row wrap>
          <Button
            fill
            variant="secondary"
            label={t('library.document.openSavedCopy')}
            onPress={() => opening.run(savedCopy)}
          />
          <Button
            fill
            variant="secondary"
            label={t('library.document.shareSavedCopy')}
            onPress={() => sharing.run(savedCopy)}
          />
        </Row>
      )}
    </Column>
  );
}
