import { assertAllowed } from '@sampan/domain/edits/rejection';
import { buildFollowUpCreation } from '@sampan/domain/follow-ups/edits';
import { STAGES } from '@sampan/domain/follow-ups/stages';
import { toCalendarDate, type CalendarDate } from '@sampan/domain/time/hongKongTime';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/ConfirmProvider';
import { createOptions } from '../../components/options';
import { PickerField } from '../../components/PickerField';
import { showToast } from '../../components/Toast';
import { useDateFormatter } from '../../config/dateFormat';
import { useAppNavigation, useRouteParams } from '../../navigation/routeTypes';
import { generateId } from '../../services/device/generateId';
import { useSession } from '../../store/session/hooks';
import { useResolvedCustomer } from '../../store/useResolvedCustomer';
import { CustomerField } from '../shared/customerPickers';
import { FormField } from '../shared/formFields';
import { FormScreen } from '../shared/FormScreen';
import { useDraftForm } from '../shared/useDraftForm';
import {
  FollowUpFormFields,
  followUpFormSchema,
  type FollowUpFormValues,
} from './FollowUpFormFields';
import { useStageConfirmation } from './useStageConfirmation';

export function FollowUpCreateScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { engine } = useSession();
  const { formatDate } = useDateFormatter();
  const confirm = useConfirm();
  const { confirmNewFollowUpStage } = useStageConfirmation();
  const initialCustomerId = useRouteParams<'FollowUpCreate'>()?.customerId ?? '';
  const [openedAt] = useState(Date.now);
  const { form, isDraftRestored, clearDraft } = useDraftForm({
    draftKey: `followUp/new/${initialCustomerId}`,
    schema: followUpFormSchema,
    timeDependentFields: ['occurredAt'],
    initialValues: {
      customerId: initialCustomerId,
      method: 'call',
      outcome: 'reached',
      stage: null,
      note: '',
      occurredAt: openedAt,
      nextActionAt: null,
    },
  });
  const { control } = form;
  const customer = useResolvedCustomer(useWatch({ control, name: 'customerId' }));

  const offerScheduleEntry = (date: CalendarDate) =>
    confirm({
      title: t('schedule.offerTitle'),
      message: formatDate(date, 'withWeekday'),
      confirmLabel: t('schedule.addFromFollowUp'),
      cancelLabel: t('common.notNow'),
    });

  const createFollowUp = async (values: FollowUpFormValues) => {
    assertAllowed(customer, 'noAccess');
    const { customerId: _customerId, stage: pickedStage, ...fields } = values;
    const stage = pickedStage ?? customer.stage;
    if (!(await confirmNewFollowUpStage(customer.stage, stage))) return;

    const recordId = generateId();
    const payload = buildFollowUpCreation({ recordId, customer, fields, stage, now: Date.now() });
    await engine.submitEdit(payload, customer.name);
    clearDraft();
    showToast(t('followUps.saved'));

    const date = fields.nextActionAt === null ? null : toCalendarDate(fields.nextActionAt);
    if (date && (await offerScheduleEntry(date))) {
      navigation.replace('ScheduleCreate', {
        customerId: customer.id,
        date,
        purpose: 'nextAction',
      });
    } else {
      navigation.goBack();
    }
  };

  return (
    <FormScreen form={form} onSubmit={createFollowUp} isDraftRestored={isDraftRestored}>
      <FormField control={control} name="customerId">
        {(field) => (
          <CustomerField
            {...field}
            value={customer?.id ?? field.value}
            onChange={(id) => field.onChange(id ?? '')}
          />
        )}
      </FormField>
      <FollowUpFormFields
        control={control}
        stageField={
          <FormField control={control} name="stage">
            {({ value, onChange }) => (
              <PickerField
                label={t('followUps.fields.stage')}
                options={createOptions(STAGES, (stage) => t(`followUps.stages.${stage}`))}
                value={value ?? customer?.stage ?? 'new'}
                onChange={onChange}
              />
            )}
          </FormField>
        }
      />
    </FormScreen>
  );
}
