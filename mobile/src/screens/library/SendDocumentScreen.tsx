import { isVideo } from '@sampan/domain/library/items';
import type { LibraryItem } from '@sampan/domain/library/schema';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { layoutStyles, Row } from '../../components/Layout';
import { ScreenFooter } from '../../components/ScrollScreen';
import { useAppNavigation, useRouteParams } from '../../navigation/routeTypes';
import { shareSavedFile } from '../../services/device/files/savedFiles';
import { useQuickLogActions } from '../../store/quickLog';
import { useRecord } from '../../store/records';
import { NoMarketingBadge } from '../shared/recordMarks';
import { MissingRecordView } from '../shared/recordStates';
import { TransferProgress } from '../shared/TransferProgress';
import { LibraryList } from './LibraryList';
import { OfflineNotice } from './OfflineNotice';
import { useDocumentDownload, type FileAction } from './useDocumentDownload';

export function SendDocumentScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openQuickLog } = useQuickLogActions();
  const { start, progress, cancel, offlineAttempt } = useDocumentDownload();
  const { customerId } = useRouteParams<'SendDocument'>();
  const customer = useRecord('customers', customerId);
  if (!customer) return <MissingRecordView collection="customers" id={customerId} />;

  const shareAndLog: FileAction = async (file) => {
    await shareSavedFile(file);
    navigation.goBack();
    await openQuickLog(customer, 'message');
  };
  const sendItem = (item: LibraryItem) => {
    if (!isVideo(item)) start(item, shareAndLog);
  };

  const header = (
    <Row wrap>
      <AppText tone="secondary" style={layoutStyles.shrink}>
        {t('library.document.sendHint', { name: customer.name })}
      </AppText>
      {customer.noMarketingAt !== null && <NoMarketingBadge />}
    </Row>
  );

  return (
    <>
      <LibraryList kind="document" header={header} onSelect={sendItem} />
      {progress !== undefined && (
        <ScreenFooter>
          <TransferProgress
            label={t('library.document.downloading')}
            progress={progress}
            onCancel={cancel}
          />
        </ScreenFooter>
      )}
      {offlineAttempt && (
        <ScreenFooter>
          <OfflineNotice {...offlineAttempt} onShare={shareAndLog} />
        </ScreenFooter>
      )}
    </>
  );
}
