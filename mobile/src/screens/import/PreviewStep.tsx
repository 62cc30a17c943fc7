import type { ImportPreview } from '@sampan/domain/import/api';
import { DATE_ORDERS, type DateOrder } from '@sampan/domain/import/schema';
import { formatPhone } from '@sampan/domain/phone/formatPhone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Callout, ErrorCallout } from '../../components/Callout';
import { cardStyles, DividedCard, Section } from '../../components/Card';
import { ChipField } from '../../components/Chip';
import { Column, layoutStyles, Row } from '../../components/Layout';
import { createOptions } from '../../components/options';
import { ProgressBar } from '../../components/ProgressBar';
import { ScreenFooter } from '../../components/ScrollScreen';
import { useDateFormatter } from '../../config/dateFormat';
import { useStaffNameLookup } from '../../store/staff';
import { useAddedCount, type ImportDraft } from '../../store/useImportWizard';
import { LevelBadge } from '../shared/recordMarks';
import { ReportList } from './ReportList';
import { StepHeading, type RequestStatus } from './stepParts';

function SampleRow({ customer }: { customer: ImportPreview['samples'][number] }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const getStaffName = useStaffNameLookup();
  const { name, company, phone, email, level, ownerId, importedContactAt } = customer;
  const detailLines = [
    [company, phone && formatPhone(phone), email].filter(Boolean).join(' · '),
    t('common.labelledValue', { label: t('import.fields.owner'), value: getStaffName(ownerId) }),
    importedContactAt !== null && t('import.lastContact', { date: formatDate(importedContactAt) }),
  ];
  return (
    <View style={cardStyles.dividedItem}>
      <Row>
        <AppText variant="title" style={layoutStyles.fill}>
          {name}
        </AppText>
        <LevelBadge level={level} />
      </Row>
      <AppText variant="caption" tone="secondary">
        {detailLines.filter(Boolean).join('\n')}
      </AppText>
    </View>
  );
}

function ImportProgress({ preview, uploadId }: { preview: ImportPreview; uploadId: string }) {
  const { t } = useTranslation();
  const { jobId, newCount } = preview;
  const addedCount = Math.min(useAddedCount(jobId, uploadId), newCount);
  const label = t('import.progress', { addedCount, newCount });
  return (
    <Column gap="sm">
      <AppText variant="label" tone="secondary">
        {label}
      </AppText>
      <ProgressBar label={label} fraction={addedCount / newCount} />
    </Column>
  );
}

interface PreviewStepProps {
  status: RequestStatus;
  draft: ImportDraft;
  preview: ImportPreview;
  /** True while the import runs, and after it has been interrupted. */
  hasStarted: boolean;
  onChangeDateOrder: (dateOrder: DateOrder) => void;
  onBack: () => void;
  onImport: () => void;
}

function PreviewActions({
  status,
  draft,
  preview,
  hasStarted,
  onBack,
  onImport,
}: PreviewStepProps) {
  const { t } = useTranslation();
  if (hasStarted && status.isBusy)
    return <ImportProgress preview={preview} uploadId={draft.request.uploadId} />;
  return (
    <>
      {hasStarted && <Callout message={t('import.resumeHint')} />}
      <Row wrap>
        <Button
          variant="secondary"
          icon="chevron-back"
          label={t('import.changeColumns')}
          disabled={status.isBusy}
          onPress={onBack}
        />
        <Button
          fill
          label={hasStarted ? t('import.resume') : t('import.start', { count: preview.newCount })}
          isBusy={status.isBusy}
          disabled={preview.newCount === 0}
          onPress={onImport}
        />
      </Row>
    </>
  );
}

export function PreviewStep(props: PreviewStepProps) {
  const { status, draft, preview, hasStarted, onChangeDateOrder } = props;
  const { t } = useTranslation();
  return (
    <>
      <ReportList
        heading={<StepHeading step="preview" detail={draft.fileName} />}
        report={preview}
        newCountLabel={t('import.counts.new')}
      >
        {preview.dateOrder !== null && !hasStarted && (
          <ChipField
            label={t('import.dateOrder')}
            options={createOptions(DATE_ORDERS, (order) => t(`import.dateOrders.${order}`))}
            value={preview.dateOrder}
            onChange={onChangeDateOrder}
          />
        )}
        {preview.newCount === 0 ? (
          <Callout message={t('import.nothingNew')} />
        ) : (
          <Section title={t('import.samples')}>
            <DividedCard>
              {preview.samples.map((customer, index) => (
                <SampleRow key={index} customer={customer} />
              ))}
            </DividedCard>
          </Section>
        )}
      </ReportList>
      <ScreenFooter>
        <ErrorCallout message={status.errorMessage} />
        <PreviewActions {...props} />
      </ScreenFooter>
    </>
  );
}
