import type { Customer } from '@sampan/domain/customers/schema';
import { buildFollowUpCreation } from '@sampan/domain/follow-ups/edits';
import { toNextActionInstant, type Outcome } from '@sampan/domain/follow-ups/schema';
import { isFinalStage } from '@sampan/domain/follow-ups/stages';
import { toCalendarDate, type CalendarDate } from '@sampan/domain/time/hongKongTime';
import { getNextWorkingDay, suggestNextActionDate } from '@sampan/domain/today/nextActionDates';
import { useTranslation } from 'react-i18next';

import { showToast, type ToastAction } from '../../components/Toast';
import { useAppNavigation } from '../../navigation/routeTypes';
import { requestNotificationPermission } from '../../store/notificationPermission';
import { useQuickLogActions, type QuickLog } from '../../store/quickLog';
import { useSession } from '../../store/session/hooks';
import { useStageConfirmation } from '../follow-ups/useStageConfirmation';
import { useAction } from '../shared/useAction';

export function getNextActionDate(
  quickLog: QuickLog,
  customer: Customer,
  outcome: Outcome,
  today: CalendarDate,
): CalendarDate | null {
  if (quickLog.nextActionDate !== undefined) return quickLog.nextActionDate;
  if (outcome === 'noAnswer') return getNextWorkingDay(today);
  return suggestNextActionDate(customer.level, quickLog.stage ?? customer.stage, today);
}

export function useSaveQuickLog(quickLog: QuickLog, customer: Customer) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { engine } = useSession();
  const { setQuickLog } = useQuickLogActions();
  const { confirmNewFollowUpStage } = useStageConfirmation();
  const { recordId, method, occurredAt, note, stage = customer.stage } = quickLog;

  const undo = useAction(async () => {
    await engine.submitEdit({ kind: 'followUp.delete', recordId }, customer.name);
    showToast(t('today.quickLog.undone'));
  });

  const saveQuickLog = async (outcome: Outcome) => {
    if (!(await confirmNewFollowUpStage(customer.stage, stage))) return;
    const now = Date.now();
    const date = getNextActionDate(quickLog, customer, outcome, toCalendarDate(now));
    const fields = {
      method,
      outcome,
      note,
      occurredAt,
      nextActionAt: date ? toNextActionInstant(date) : null,
    };
    await engine.submitEdit(
      buildFollowUpCreation({ recordId, customer, fields, stage, now }),
      customer.name,
    );
    setQuickLog(undefined);

    const actions: ToastAction[] = [];
    if (date) {
      const parameters = { customerId: customer.id, date, purpose: 'nextAction' } as const;
      actions.push({
        label: t('schedule.addFromFollowUp'),
        onPress: () => navigation.navigate('ScheduleCreate', parameters),
      });
    }
    const hasClosedDeal = isFinalStage(stage) && stage !== customer.stage;
    if (!hasClosedDeal) actions.push({ label: t('common.undo'), onPress: undo.run });
    showToast(t('common.saved'), { actions });
    if (date) requestNotificationPermission(t('notices.title'));
  };

  return useAction(saveQuickLog, { showsErrorInline: true });
}
