import type { ImportSource } from '@sampan/domain/import/api';
import { useTranslation } from 'react-i18next';

import { useImportWizard, type ImportDraft } from '../../store/useImportWizard';
import { useAction } from '../shared/useAction';
import { ColumnsStep } from './ColumnsStep';
import { EncodingStep } from './EncodingStep';
import { FileStep } from './FileStep';
import { getImportReasonMessages } from './importErrors';
import { PreviewStep } from './PreviewStep';
import { ReportStep } from './ReportStep';

export function ImportScreen() {
  const { t } = useTranslation();
  const wizard = useImportWizard();
  const { run: runTransition, ...status } = useAction(
    async (transition: () => Promise<void> | void) => transition(),
    {
      reasonMessages: getImportReasonMessages(t),
      showsErrorInline: true,
    },
  );

  const chooseFile = () => runTransition(wizard.chooseFile);
  const inspectSource = (fileName: string, source: ImportSource) =>
    runTransition(() => wizard.inspectSource(fileName, source));
  const previewDraft = (draft: ImportDraft) => runTransition(() => wizard.previewDraft(draft));

  const { state } = wizard;
  switch (state.step) {
    case 'file':
      return (
        <FileStep
          status={status}
          fileError={state.fileError}
          uploadProgress={wizard.uploadProgress}
          onChooseFile={chooseFile}
          onCancelUpload={wizard.cancelUpload}
        />
      );
    case 'encoding': {
      const { fileName, source, choices } = state;
      return (
        <EncodingStep
          status={status}
          fileName={fileName}
          choices={choices}
          onChooseEncoding={(encoding) => inspectSource(fileName, { ...source, encoding })}
          onChooseFile={chooseFile}
        />
      );
    }
    case 'columns': {
      const { draft } = state;
      const { uploadId, encoding } = draft.request;
      return (
        <ColumnsStep
          status={status}
          draft={draft}
          onChange={wizard.editDraft}
          onChooseSheet={(sheetName) =>
            inspectSource(draft.fileName, { uploadId, encoding, sheetName })
          }
          onChooseFile={chooseFile}
          onPreview={() => previewDraft(draft)}
        />
      );
    }
    case 'preview': {
      const { draft, preview, hasStarted } = state;
      return (
        <PreviewStep
          status={status}
          draft={draft}
          preview={preview}
          hasStarted={hasStarted}
          onChangeDateOrder={(dateOrder) =>
            previewDraft({ ...draft, request: { ...draft.request, dateOrder } })
          }
          onBack={() => runTransition(() => wizard.editDraft(draft))}
          onImport={() => runTransition(() => wizard.runImport(draft, preview))}
        />
      );
    }
    case 'report':
      return <ReportStep status={status} report={state.report} onChooseFile={chooseFile} />;
  }
}
