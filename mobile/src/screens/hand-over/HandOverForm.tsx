import {
  getRecipientId,
  MAX_HAND_OVER_SIZE,
  previewHandOver,
} from '@sampan/domain/hand-over/handOver';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ErrorCallout } from '../../components/Callout';
import { DividedCard, Section } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { getRecordId } from '../../components/RecordList';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useCurrentMinute } from '../../components/useToday';
import { useRouteParams } from '../../navigation/routeTypes';
import { useCustomerSelection } from '../../store/handOver';
import { useTable } from '../../store/records';
import { compareStrings } from '../../store/sortedList';
import { useStaffNameLookup } from '../../store/staff';
import { StaffField, StaffListField } from '../shared/staffPickers';

const PREVIEW_ROWS = ['customers', 'services', 'entries', 'nextActions'] as const;

interface HandOverFormProps {
  isBusy: boolean;
  errorMessage: string | undefined;
  onStart: (request: { customerIds: string[]; recipientIds: string[] }) => void;
}

export function HandOverForm({ isBusy, errorMessage, onStart }: HandOverFormProps) {
  const { t } = useTranslation();
  const getStaffName = useStaffNameLookup();
  const parameters = useRouteParams<'HandOver'>();
  const { selectedIds: storedSelection } = useCustomerSelection();
  const selectedIds = parameters?.source === 'selection' ? storedSelection : undefined;
  const [fromStaffId, setFromStaffId] = useState(parameters?.fromStaffId ?? '');
  const [pickedRecipientIds, setPickedRecipientIds] = useState<string[]>([]);
  const recipientIds = pickedRecipientIds.filter((id) => id !== fromStaffId);

  const table = useTable('customers');
  const customers = useMemo(() => {
    const chosenCustomers =
      selectedIds?.flatMap((id) => table.get(id) ?? []) ??
      [...table.values()].filter(({ ownerId }) => ownerId === fromStaffId);
    return chosenCustomers.sort((first, second) => compareStrings(first.level, second.level));
  }, [table, selectedIds, fromStaffId]);
  const related = {
    services: useTable('serviceRecords').values(),
    entries: useTable('scheduleEntries').values(),
  };
  const counts = previewHandOver(customers, related, useCurrentMinute());
  const isTooLarge = customers.length > MAX_HAND_OVER_SIZE;
  const problem = isTooLarge ? t('handOver.tooMany', { limit: MAX_HAND_OVER_SIZE }) : errorMessage;

  const footer = (
    <>
      <ErrorCallout message={problem} />
      <Button
        label={t('handOver.start')}
        isBusy={isBusy}
        disabled={isTooLarge || customers.length === 0 || recipientIds.length === 0}
        onPress={() => onStart({ customerIds: customers.map(getRecordId), recipientIds })}
      />
    </>
  );

  return (
    <ScrollScreen footer={footer}>
      {!selectedIds && (
        <StaffField
          offersDisabledStaff
          label={t('handOver.from')}
          hint={t('handOver.fromHint')}
          value={fromStaffId}
          onChange={setFromStaffId}
        />
      )}
      <StaffListField
        label={t('handOver.to')}
        hint={t('handOver.toHint')}
        isOffered={(id) => id !== fromStaffId}
        value={recipientIds}
        onChange={setPickedRecipientIds}
      />
      <Section title={t('handOver.preview')}>
        <DividedCard testID="hand-over-preview">
          {PREVIEW_ROWS.map((row) => (
            <DetailRow key={row} label={t(`handOver.counts.${row}`)} value={String(counts[row])} />
          ))}
        </DividedCard>
      </Section>
      {recipientIds.length > 0 && (
        <Section title={t('handOver.shares')}>
          <DividedCard>
            {recipientIds.map((id) => {
              const count = customers.filter(
                (_, index) => getRecipientId(recipientIds, index) === id,
              ).length;
              return (
                <DetailRow
                  key={id}
                  label={getStaffName(id)}
                  value={t('customers.count', { count })}
                />
              );
            })}
          </DividedCard>
        </Section>
      )}
    </ScrollScreen>
  );
}
