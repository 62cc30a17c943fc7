import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Callout, ErrorCallout } from '../../components/Callout';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StateView } from '../../components/StateView';
import { useIsOffline } from '../../store/session/hooks';
import type { InspectionOf } from '../../store/useImportWizard';
import { TransferProgress } from '../shared/TransferProgress';
import { describeImportError, IMPORT_LIMITS } from './importErrors';
import { StepHeading, type RequestStatus } from './stepParts';

interface FileStepProps {
  status: RequestStatus;
  fileError: InspectionOf<'unreadable'> | undefined;
  uploadProgress: number | undefined;
  onChooseFile: () => void;
  onCancelUpload: () => void;
}

export function FileStep({
  status,
  fileError,
  uploadProgress,
  onChooseFile,
  onCancelUpload,
}: FileStepProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  const footer = (
    <>
      {isOffline && <Callout tone="warning" message={t('errors.needsConnection')} />}
      <ErrorCallout
        message={
          status.errorMessage ??
          (fileError && describeImportError(t, fileError.code, fileError.line))
        }
      />
      {uploadProgress === undefined ? (
        <Button
          icon="folder-open-outline"
          label={t('import.chooseFile')}
          isBusy={status.isBusy}
          disabled={isOffline}
          onPress={onChooseFile}
        />
      ) : (
        <TransferProgress
          label={t('import.uploading')}
          progress={uploadProgress}
          onCancel={onCancelUpload}
        />
      )}
    </>
  );

  return (
    <ScrollScreen footer={footer}>
      <StepHeading step="file" />
      <StateView
        icon="cloud-upload-outline"
        title={t('import.introTitle')}
        message={t('import.introMessage', IMPORT_LIMITS)}
      />
    </ScrollScreen>
  );
}
