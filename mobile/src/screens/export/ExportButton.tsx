import {
  describeExportFile,
  EXPORT_FORMATS,
  exportRecordsContract,
  MAX_EXPORT_MEGABYTES,
  MAX_EXPORT_ROW_COUNT,
  type ExportedList,
  type ExportFormat,
} from '@sampan/domain/export/api';
import { isManager } from '@sampan/domain/staff/policy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button, IconButton } from '../../components/Button';
import { ErrorCallout } from '../../components/Callout';
import { Sheet, SheetBody } from '../../components/Sheet';
import { useLocale } from '../../config/i18n';
import { shareSavedFile } from '../../services/device/files/savedFiles';
import { useActor } from '../../store/session/hooks';
import { useFileTransfer } from '../../store/useFileTransfer';
import { TransferProgress } from '../shared/TransferProgress';
import { useAction } from '../shared/useAction';

function ExportModal({ list, onClose }: { list: ExportedList; onClose: () => void }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { download, progress, cancel } = useFileTransfer();

  const exportList = useAction(
    async (format: ExportFormat) => {
      const request = { list, format, locale };
      const { fileName, mimeType } = describeExportFile(request, Date.now());
      const savedFile = await download(exportRecordsContract, request, {
        key: 'export',
        version: 'latest',
        name: fileName,
        mimeType,
      });
      if (!savedFile) return;
      // iOS presents the share sheet from this modal, so the modal closes only afterwards.
      await shareSavedFile(savedFile);
      onClose();
    },
    {
      showsErrorInline: true,
      reasonMessages: {
        exportTooLarge: t('export.tooLarge', {
          rowCount: MAX_EXPORT_ROW_COUNT,
          megabytes: MAX_EXPORT_MEGABYTES,
        }),
      },
    },
  );

  return (
    <Sheet title={t('export.title')} onClose={onClose}>
      <SheetBody>
        <AppText tone="secondary">{t('export.hint')}</AppText>
        <ErrorCallout message={exportList.errorMessage} />
        {progress !== undefined && (
          <TransferProgress label={t('export.preparing')} progress={progress} onCancel={cancel} />
        )}
        {EXPORT_FORMATS.map((format) => (
          <Button
            key={format}
            variant={format === 'xlsx' ? 'primary' : 'secondary'}
            icon="download-outline"
            label={t(`export.formats.${format}`)}
            disabled={exportList.isBusy}
            onPress={() => exportList.run(format)}
          />
        ))}
      </SheetBody>
    </Sheet>
  );
}

/** Renders nothing unless the signed-in person is a manager. */
export function ExportButton({ list }: { list: ExportedList }) {
  const { t } = useTranslation();
  const actor = useActor();
  const [isOpen, setIsOpen] = useState(false);
  if (!isManager(actor)) return null;
  return (
    <>
      <IconButton
        icon="download-outline"
        label={t('export.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ExportModal list={list} onClose={() => setIsOpen(false)} />}
    </>
  );
}
