import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyCard, Section } from '../../components/Card';
import { Column } from '../../components/Layout';
import { useCurrentMinute } from '../../components/useToday';
import { useAppNavigation } from '../../navigation/routeTypes';
import { useScheduleEntries } from '../../store/schedule';
import { EntryRow } from './EntryRow';

export const UpcomingEntries = memo(function UpcomingEntries({
  customerId,
}: {
  customerId: string;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useCurrentMinute();
  const entries = useScheduleEntries(null).filter(
    (entry) => entry.customerId === customerId && entry.end >= now,
  );

  return (
    <Section
      title={t('schedule.upcoming')}
      action={
        <Button
          variant="text"
          icon="add"
          label={t('schedule.add')}
          onPress={() => navigation.navigate('ScheduleCreate', { customerId })}
        />
      }
    >
      <Column gap="sm">
        {entries.length === 0 && <EmptyCard message={t('schedule.empty')} />}
        {entries.map((entry) => (
          <EntryRow key={entry.id} entry={entry} showsDate />
        ))}
      </Column>
    </Section>
  );
});
