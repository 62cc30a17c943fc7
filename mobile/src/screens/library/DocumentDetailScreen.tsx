import { isManager } from '@sampan/domain/staff/policy';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useConfirm } from '../../components/ConfirmProvider';
import { Column, Row } from '../../components/Layout';
import { ScrollScreen } from '../../components/ScrollScreen';
import { showToast } from '../../components/Toast';
import { useAppNavigation, useRouteParams } from '../../navigation/routeTypes';
import { useEditLibrary } from '../../store/library';
import { useRecord } from '../../store/records';
import { useActor } from '../../store/session/hooks';
import { MissingRecordView } from '../shared/recordStates';
import { TransferProgress } from '../shared/TransferProgress';
import { useAction } from '../shared/useAction';
import { DownloadActions } from './DownloadActions';
import { ItemDetails, ItemHeading } from './itemDetailParts';
import { ItemIcon } from './ItemIcon';
import { pickDocumentFile, useDocumentUpload } from './useDocumentUpload';
import { useLibraryReasons } from './useLibraryReasons';

function ManagerActions({ documentId }: { documentId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const editLibrary = useEditLibrary();
  const { uploadFile, progress, cancel } = useDocumentUpload();

  const replacement = useAction(
    async () => {
      const pickedFile = await pickDocumentFile();
      if (!pickedFile) return;
      const isConfirmed = await confirm({
        title: t('library.document.replaceTitle'),
        message: t('library.document.replaceMessage', { fileName: pickedFile.name }),
        confirmLabel: t('library.document.replace'),
      });
      const file = isConfirmed && (await uploadFile(pickedFile));
      if (!file) return;
      await editLibrary({ kind: 'document.replaceFile', recordId: documentId, file });
      showToast(t('library.document.replaced'));
    },
    { reasonMessages: useLibraryReasons() },
  );

  if (progress !== undefined) {
    return (
      <TransferProgress
        label={t('library.document.uploading')}
        progress={progress}
        onCancel={cancel}
      />
    );
  }
  return (
    <Row wrap>
      <Button
        fill
        variant="secondary"
        icon="cloud-upload-outline"
        label={t('library.document.uploadNewFile')}
        isBusy={replacement.isBusy}
        onPress={replacement.run}
      />
      <Button
        fill
        variant="secondary"
        icon="create-outline"
        label={t('common.edit')}
        onPress={() => navigation.navigate('DocumentEdit', { documentId })}
      />
    </Row>
  );
}

export function DocumentDetailScreen() {
  const canEdit = isManager(useActor());
  const { documentId } = useRouteParams<'DocumentDetail'>();
  const document = useRecord('documents', documentId);
  if (!document) return <MissingRecordView collection="documents" id={documentId} />;

  return (
    <ScrollScreen>
      <Card>
        <Row gap="md">
          <ItemIcon item={document} />
          <ItemHeading item={document} />
        </Row>
      </Card>
      <Column gap="sm">
        <DownloadActions key={document.fileId} document={document} />
        {canEdit && <ManagerActions documentId={documentId} />}
      </Column>
      <ItemDetails item={document} />
    </ScrollScreen>
  );
}
