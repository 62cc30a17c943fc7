import type { ImportRequest } from '@sampan/domain/import/api';
import { hasNameColumn, type ImportField } from '@sampan/domain/import/schema';
import { isManager } from '@sampan/domain/staff/policy';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Callout, ErrorCallout } from '../../components/Callout';
import { DividedCard } from '../../components/Card';
import { ChipField } from '../../components/Chip';
import { createOptions } from '../../components/options';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SwitchRow } from '../../components/SwitchRow';
import { useActor } from '../../store/session/hooks';
import type { ImportDraft } from '../../store/useImportWizard';
import { StaffField } from '../shared/staffPickers';
import { ColumnRow } from './ColumnRow';
import { StepHeading, type RequestStatus } from './stepParts';

interface ColumnsStepProps {
  status: RequestStatus;
  draft: ImportDraft;
  onChange: (draft: ImportDraft) => void;
  onChooseSheet: (sheetName: string) => void;
  onChooseFile: () => void;
  onPreview: () => void;
}

export function ColumnsStep({
  status,
  draft,
  onChange,
  onChooseSheet,
  onChooseFile,
  onPreview,
}: ColumnsStepProps) {
  const { t } = useTranslation();
  const actor = useActor();
  const { fileName, table, request } = draft;
  const { isBusy } = status;
  const hasName = hasNameColumn(request.mapping);

  const updateRequest = (changes: Partial<ImportRequest>) =>
    onChange({ ...draft, request: { ...request, ...changes } });
  const mapColumn = (columnIndex: number, field: ImportField | null) =>
    updateRequest({
      mapping: request.mapping.map((current, index) => (index === columnIndex ? field : current)),
    });

  const footer = (
    <>
      {!hasName && <Callout tone="warning" message={t('import.errors.noNameColumn')} />}
      <ErrorCallout message={status.errorMessage} />
      <Button
        label={t('import.steps.preview')}
        isBusy={isBusy}
        disabled={!hasName}
        onPress={onPreview}
      />
    </>
  );

  return (
    <ScrollScreen footer={footer}>
      <StepHeading
        step="columns"
        detail={t('import.rowCount', { fileName, count: table.rowCount })}
      />
      {table.sheetNames.length > 1 && (
        <ChipField
          label={t('import.sheet')}
          options={createOptions(table.sheetNames, String)}
          value={table.sheetName ?? undefined}
          onChange={onChooseSheet}
        />
      )}
      {!table.hasKnownHeader && (
        <SwitchRow
          label={t('import.skipFirstRow')}
          value={request.skipsFirstRow}
          disabled={isBusy}
          onChange={(skipsFirstRow) => updateRequest({ skipsFirstRow })}
        />
      )}
      <DividedCard>
        {table.columns.map((column) => (
          <ColumnRow
            key={column.index}
            column={column}
            field={request.mapping[column.index] ?? null}
            unmappedLabel={t(
              request.keepsUnmappedColumns ? 'import.unmappedInNotes' : 'import.unmapped',
            )}
            disabled={isBusy}
            onChange={(field) => mapColumn(column.index, field)}
          />
        ))}
      </DividedCard>
      <SwitchRow
        label={t('import.keepUnmapped')}
        hint={t('import.keepUnmappedHint')}
        value={request.keepsUnmappedColumns}
        disabled={isBusy}
        onChange={(keepsUnmappedColumns) => updateRequest({ keepsUnmappedColumns })}
      />
      {isManager(actor) && (
        <StaffField
          label={t('import.defaultOwner')}
          value={request.defaultOwnerId}
          disabled={isBusy}
          onChange={(defaultOwnerId) => updateRequest({ defaultOwnerId })}
        />
      )}
      <Button
        variant="text"
        label={t('import.chooseAnotherFile')}
        disabled={isBusy}
        onPress={onChooseFile}
      />
    </ScrollScreen>
  );
}
