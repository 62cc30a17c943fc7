import { RequestRejectedError } from '@sampan/domain/api/callable';
import {
  getImportProgressContract,
  inspectImportContract,
  previewImportContract,
  runImportContract,
  uploadImportFileContract,
  type ImportPreview,
  type ImportReport,
  type ImportRequest,
  type ImportSource,
  type Inspection,
} from '@sampan/domain/import/api';
import { SECOND_MS } from '@sampan/domain/time/durations';
import { useCallback, useEffect, useState } from 'react';

import { pickFile } from '../services/device/files/pickFile';
import { useSession } from './session/hooks';
import { useFileTransfer } from './useFileTransfer';
import { useRemoteValue } from './useRemoteValue';

const PROGRESS_POLL_INTERVAL_MS = 1.5 * SECOND_MS;

export type InspectionOf<Status> = Extract<Inspection, { status: Status }>;

/** A readable file and the choices made for it so far. */
export interface ImportDraft {
  fileName: string;
  table: InspectionOf<'readable'>;
  request: ImportRequest;
}

type WizardState =
  | { step: 'file'; fileError?: InspectionOf<'unreadable'> }
  | {
      step: 'encoding';
      fileName: string;
      source: ImportSource;
      choices: InspectionOf<'needsEncoding'>['choices'];
    }
  | { step: 'columns'; draft: ImportDraft }
  | { step: 'preview'; draft: ImportDraft; preview: ImportPreview; hasStarted: boolean }
  | { step: 'report'; report: ImportReport };

/** The steps of an import. A transition that rejects leaves the current step in place. */
export function useImportWizard() {
  const { actor, callFunction } = useSession();
  const transfer = useFileTransfer();
  const [state, setState] = useState<WizardState>({ step: 'file' });

  async function inspectSource(fileName: string, source: ImportSource) {
    const inspection = await callFunction(inspectImportContract, source);
    switch (inspection.status) {
      case 'unreadable':
        // The workbook's other sheets may still be readable.
        if (source.sheetName !== null) throw new RequestRejectedError(inspection.code);
        return setState({ step: 'file', fileError: inspection });
      case 'needsEncoding':
        return setState({ step: 'encoding', fileName, source, choices: inspection.choices });
      case 'readable': {
        const request = {
          ...source,
          sheetName: inspection.sheetName,
          mapping: inspection.mapping,
          dateOrder: null,
          keepsUnmappedColumns: false,
          skipsFirstRow: false,
          defaultOwnerId: actor.id,
        };
        return setState({ step: 'columns', draft: { fileName, table: inspection, request } });
      }
    }
  }

  return {
    state,
    uploadProgress: transfer.progress,
    cancelUpload: transfer.cancel,
    inspectSource,
    editDraft: (draft: ImportDraft) => setState({ step: 'columns', draft }),

    async chooseFile() {
      // No type filter: phones report CSV and vCard files under many different MIME types.
      const file = await pickFile();
      if (!file) return;
      setState({ step: 'file' });
      const upload = await transfer.upload(uploadImportFileContract, null, file);
      if (upload) await inspectSource(file.name, { ...upload, encoding: null, sheetName: null });
    },

    async previewDraft(draft: ImportDraft) {
      const preview = await callFunction(previewImportContract, draft.request);
      setState({ step: 'preview', draft, preview, hasStarted: false });
    },

    async runImport(draft: ImportDraft, preview: ImportPreview) {
      setState({ step: 'preview', draft, preview, hasStarted: true });
      setState({ step: 'report', report: await callFunction(runImportContract, draft.request) });
    },
  };
}

/** Polls the number of customers that a running import has added. */
export function useAddedCount(jobId: string, uploadId: string): number {
  const { callFunction } = useSession();
  const { status, value, reload } = useRemoteValue(
    useCallback(
      () => callFunction(getImportProgressContract, { jobId, uploadId }),
      [callFunction, jobId, uploadId],
    ),
  );
  useEffect(() => {
    if (status === 'loading') return;
    const timer = setTimeout(reload, PROGRESS_POLL_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [status, reload]);
  return value?.addedCount ?? 0;
}
