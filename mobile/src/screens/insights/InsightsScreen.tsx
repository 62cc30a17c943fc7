import { groupByStage } from '@sampan/domain/insights/figures';
import { getPeriod, PERIOD_UNITS, type PeriodUnit } from '@sampan/domain/insights/periods';
import { isManager } from '@sampan/domain/staff/policy';
import { addCalendarDays } from '@sampan/domain/time/hongKongTime';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BarChart } from '../../components/BarChart';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Section } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { createOptions } from '../../components/options';
import { PeriodStepper } from '../../components/PeriodStepper';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { LoadingView } from '../../components/StateView';
import { useToday } from '../../components/useToday';
import { useDateFormatter } from '../../config/dateFormat';
import { STAGE_TONES } from '../../config/valueTones';
import { useActivity, useCustomersOwnedBy } from '../../store/insights';
import { useCoverage } from '../../store/records';
import { useActor } from '../../store/session/hooks';
import { ListEmptyState } from '../shared/recordStates';
import { StaffFilterChip } from '../shared/staffPickers';
import { ActivityCharts } from './ActivityCharts';
import { PeopleTable } from './PeopleTable';
import { useDrillDown } from './useDrillDown';

function ActivityStatus({ activity, status, reload }: ReturnType<typeof useActivity>) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  if (status === 'loading' && !activity) return <LoadingView />;

  const missingText = t(status === 'offline' ? 'insights.needsConnection' : 'insights.loadFailed');
  const message = activity
    ? t('insights.countedAt', { time: formatDateTime(activity.countedAt) })
    : missingText;
  if (status !== 'offline' && status !== 'failed') {
    return (
      <AppText variant="caption" tone="muted">
        {message}
      </AppText>
    );
  }
  return (
    <Callout
      tone="warning"
      icon="time-outline"
      message={message}
      action={
        status === 'failed' && <Button variant="text" label={t('common.retry')} onPress={reload} />
      }
    />
  );
}

export function InsightsScreen() {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { openCustomers } = useDrillDown();
  const actor = useActor();
  const [unit, setUnit] = useState<PeriodUnit>('month');
  const [date, setDate] = useState(useToday());
  const [staffId, setStaffId] = useState(isManager(actor) ? null : actor.id);

  const period = getPeriod(unit, date);
  const request = useActivity({ unit, date, staffId });
  const customers = useCustomersOwnedBy(staffId);
  const stageGroups = useMemo(() => groupByStage(customers), [customers]);
  // Every figure reads the customers, and must not be computed from part of them.
  if (!useCoverage('customers').isLoaded)
    return <ListEmptyState collection="customers" isFiltered={false} />;

  const funnelBars = stageGroups.map(({ stage, customers: group }) => {
    const label = t(`followUps.stages.${stage}`);
    return {
      label,
      value: group.length,
      tone: STAGE_TONES[stage],
      onPress: () => openCustomers(label, group),
    };
  });

  return (
    <ScrollScreen>
      <Column gap="xs">
        <SegmentedControl
          options={createOptions(PERIOD_UNITS, (value) => t(`insights.units.${value}`))}
          value={unit}
          onChange={setUnit}
        />
        <PeriodStepper
          title={
            unit === 'month'
              ? formatDate(period.from, 'monthAndYear')
              : `${formatDate(period.from)} – ${formatDate(period.to)}`
          }
          previousLabel={t('insights.previousPeriod')}
          nextLabel={t('insights.nextPeriod')}
          onStep={(direction) =>
            setDate(addCalendarDays(direction < 0 ? period.from : period.to, direction))
          }
        />
        {isManager(actor) && (
          <Row>
            <StaffFilterChip label={t('schedule.person')} value={staffId} onChange={setStaffId} />
          </Row>
        )}
        <ActivityStatus {...request} />
      </Column>
      {request.activity && <ActivityCharts activity={request.activity} staffId={staffId} />}
      <View testID="funnel">
        <Section title={t('insights.funnel')}>
          <BarChart bars={funnelBars} />
        </Section>
      </View>
      {request.activity && (
        <PeopleTable activity={request.activity} period={period} customers={customers} />
      )}
    </ScrollScreen>
  );
}
