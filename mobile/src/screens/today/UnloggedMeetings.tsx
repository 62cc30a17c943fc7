import { isUnloggedMeeting } from '@sampan/domain/today/callList';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { AppText } from '../../components/AppText';
import { Button, IconButton } from '../../components/Button';
import { cardStyles, DividedCard, Section } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { useCurrentMinute } from '../../components/useToday';
import { useDateFormatter } from '../../config/dateFormat';
import { useQuickLogActions } from '../../store/quickLog';
import { useTable } from '../../store/records';
import { useOwnScheduleEntries } from '../../store/schedule';
import { useLocalValue, useSession } from '../../store/session/hooks';

const DISMISSED_KEY = 'dismissedMeetings';
const MAX_DISMISSED_COUNT = 100;
/** The most recent ones. Earlier meetings appear as these are logged or dismissed. */
const MAX_SHOWN_COUNT = 3;
const entryIdsSchema = z.array(z.string());

export function UnloggedMeetings() {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  const { localValues } = useSession();
  const { openQuickLog } = useQuickLogActions();
  const customers = useTable('customers');
  const now = useCurrentMinute();
  const dismissedIds = useLocalValue(DISMISSED_KEY, entryIdsSchema) ?? [];

  const meetings = useOwnScheduleEntries().flatMap((entry) => {
    const customer = customers.get(entry.customerId ?? '');
    const isShown =
      customer && isUnloggedMeeting(entry, customer, now) && !dismissedIds.includes(entry.id);
    return isShown ? { entry, customer } : [];
  });
  if (meetings.length === 0) return null;

  const dismissMeeting = (entryId: string) =>
    localValues.setValue(DISMISSED_KEY, [...dismissedIds, entryId].slice(-MAX_DISMISSED_COUNT));

  return (
    <Section title={t('today.unloggedMeetings')}>
      <DividedCard>
        {meetings.slice(-MAX_SHOWN_COUNT).map(({ entry, customer }) => (
          <Row key={entry.id} testID="unlogged-meeting" style={cardStyles.dividedItem}>
            <Column fill gap="none">
              <AppText variant="strong" numberOfLines={1}>
                {customer.name}
              </AppText>
              <AppText variant="caption" tone="muted" numberOfLines={2}>
                {formatDateTime(entry.start, 'dayAndMonth')} · {entry.title}
              </AppText>
            </Column>
            <Button
              label={t('today.log')}
              accessibleName={t('today.logMeeting')}
              onPress={() => void openQuickLog(customer, 'meeting', entry.start)}
            />
            <IconButton
              icon="close"
              label={t('common.dismiss')}
              onPress={() => dismissMeeting(entry.id)}
            />
          </Row>
        ))}
      </DividedCard>
    </Section>
  );
}
