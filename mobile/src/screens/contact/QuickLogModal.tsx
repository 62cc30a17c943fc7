import type { Customer } from '@sampan/domain/customers/schema';
import { followUpFieldsSchema } from '@sampan/domain/follow-ups/schema';
import { STAGES } from '@sampan/domain/follow-ups/stages';
import { listNextActionDates } from '@sampan/domain/today/nextActionDates';
import { MAX_NOTE_LENGTH } from '@sampan/domain/validation/fields';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Callout, ErrorCallout } from '../../components/Callout';
import { ChipField } from '../../components/Chip';
import { Row } from '../../components/Layout';
import { createOptions } from '../../components/options';
import { Sheet, SheetBody } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useToday } from '../../components/useToday';
import { useDateFormatter } from '../../config/dateFormat';
import { useQuickLog, useQuickLogActions, type QuickLog } from '../../store/quickLog';
import { useRecord } from '../../store/records';
import { useResolvedCustomer } from '../../store/useResolvedCustomer';
import { InsetNote } from '../follow-ups/followUpParts';
import { getNextActionDate, useSaveQuickLog } from './useSaveQuickLog';

const OUTCOME_LABEL_KEYS = {
  call: { reached: 'today.quickLog.spoke', noAnswer: 'followUps.outcomes.noAnswer' },
  message: { reached: 'today.quickLog.sent', noAnswer: 'followUps.outcomes.noAnswer' },
  email: { reached: 'today.quickLog.sent', noAnswer: 'followUps.outcomes.noAnswer' },
  meeting: { reached: 'today.quickLog.met', noAnswer: 'today.quickLog.noShow' },
} as const;

function QuickLogForm({ quickLog, customer }: { quickLog: QuickLog; customer: Customer }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { setQuickLog } = useQuickLogActions();
  const today = useToday();
  const save = useSaveQuickLog(quickLog, customer);
  const isNoteTooLong = !followUpFieldsSchema.shape.note.safeParse(quickLog.note).success;
  const reachedDate = getNextActionDate(quickLog, customer, 'reached', today);
  const noAnswerDate = getNextActionDate(quickLog, customer, 'noAnswer', today);
  const labelKeys = OUTCOME_LABEL_KEYS[quickLog.method];

  const footer = (
    <>
      <ErrorCallout message={save.errorMessage} />
      <Row wrap>
        <Button
          fill
          variant="secondary"
          label={t(labelKeys.noAnswer)}
          disabled={isNoteTooLong}
          onPress={() => save.run('noAnswer')}
        />
        <Button
          fill
          variant="success"
          icon="checkmark"
          label={t(labelKeys.reached)}
          disabled={isNoteTooLong}
          onPress={() => save.run('reached')}
        />
      </Row>
    </>
  );

  return (
    <SheetBody footer={footer}>
      <ChipField
        label={t('followUps.fields.stage')}
        options={createOptions(STAGES, (stage) => t(`followUps.stages.${stage}`))}
        value={quickLog.stage ?? customer.stage}
        onChange={(stage) => setQuickLog({ ...quickLog, stage })}
      />
      <ChipField
        label={t('followUps.fields.nextActionAt')}
        hint={
          noAnswerDate && noAnswerDate !== reachedDate
            ? t('today.quickLog.noAnswerHint', {
                outcome: t(labelKeys.noAnswer),
                date: formatDate(noAnswerDate, 'weekdayAndDay'),
              })
            : undefined
        }
        options={createOptions([...listNextActionDates(today), null], (date) =>
          date ? formatDate(date, 'weekdayAndDay') : t('common.none'),
        )}
        value={reachedDate}
        onChange={(nextActionDate) => setQuickLog({ ...quickLog, nextActionDate })}
      />
      <TextField
        multiline
        label={t('followUps.fields.note')}
        placeholder={t('followUps.notePlaceholder')}
        defaultValue={quickLog.note}
        error={
          isNoteTooLong ? t('errors.validation.tooLong', { limit: MAX_NOTE_LENGTH }) : undefined
        }
        onChangeText={(note) => setQuickLog({ ...quickLog, note })}
      />
    </SheetBody>
  );
}

/** The sheet that is waiting when a person comes back from a call or a message. */
export function QuickLogModal() {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  const quickLog = useQuickLog();
  const { setQuickLog } = useQuickLogActions();
  const customer = useResolvedCustomer(quickLog?.customerId);

  // The app can be killed between storing the edit and removing the quick log.
  const isAlreadySaved = useRecord('followUps', quickLog?.recordId) !== undefined;
  useEffect(() => {
    if (isAlreadySaved) setQuickLog(undefined);
  }, [isAlreadySaved, setQuickLog]);
  if (!quickLog) return null;

  return (
    <Sheet
      title={customer?.name ?? t('followUps.followUp')}
      subtitle={`${t(`followUps.methods.${quickLog.method}`)} · ${formatDateTime(quickLog.occurredAt)}`}
      hasUnsavedText={quickLog.note.trim() !== ''}
      onClose={() => setQuickLog(undefined)}
    >
      {customer ? (
        <QuickLogForm key={quickLog.recordId} quickLog={quickLog} customer={customer} />
      ) : (
        <SheetBody>
          <Callout tone="warning" message={t('today.quickLog.customerGone')} />
          <InsetNote note={quickLog.note} />
        </SheetBody>
      )}
    </Sheet>
  );
}
