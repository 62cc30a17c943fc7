import type { Activity } from '@sampan/domain/insights/api';
import { getResults, getResultsBySource, type Results } from '@sampan/domain/insights/figures';
import { useTranslation } from 'react-i18next';

import { BarChart } from '../../components/BarChart';
import { EmptyCard, Section } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Tile } from '../../components/Tile';
import { useDateFormatter } from '../../config/dateFormat';
import { STAGE_TONES } from '../../config/valueTones';
import { useTable } from '../../store/records';
import { useDrillDown } from './useDrillDown';

const FINAL_STAGES = ['won', 'lost'] as const;

const formatWinRate = ({ winRate }: Results) =>
  winRate === null ? '–' : `${Math.round(winRate * 100)}%`;

export function ActivityCharts({
  activity,
  staffId,
}: {
  activity: Activity;
  staffId: string | null;
}) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { openCustomers, openFollowUps } = useDrillDown();
  const customers = useTable('customers');
  const results = getResults(activity.closings, customers);
  const openClosed = (title: string, { won, lost }: Results) =>
    openCustomers(title, [...won, ...lost]);

  const weekBars = activity.weeks.map((week) => {
    const label = `${formatDate(week.from, 'dayAndMonth')} – ${formatDate(week.to, 'dayAndMonth')}`;
    return {
      label,
      value: week.followUpCount,
      tone: 'accent' as const,
      onPress: () => openFollowUps(label, staffId, week),
    };
  });
  const sourceBars = getResultsBySource(activity.closings, customers).map((sourceResults) => {
    const { source, won, lost, winRate } = sourceResults;
    const label = t(`customers.sources.${source}`);
    const countText = t('insights.wonAndLost', { wonCount: won.length, lostCount: lost.length });
    return {
      label,
      value: winRate ?? 0,
      valueText: `${countText} · ${formatWinRate(sourceResults)}`,
      tone: STAGE_TONES.won,
      onPress: () => openClosed(label, sourceResults),
    };
  });

  return (
    <>
      <Row testID="results">
        {FINAL_STAGES.map((stage) => {
          const caption = t(`followUps.stages.${stage}`);
          return (
            <Tile
              key={stage}
              figure={results[stage].length}
              caption={caption}
              tone={STAGE_TONES[stage]}
              onPress={() => openCustomers(caption, results[stage])}
            />
          );
        })}
        <Tile
          figure={formatWinRate(results)}
          caption={t('insights.winRate')}
          tone="violet"
          onPress={() => openClosed(t('insights.winRate'), results)}
        />
      </Row>
      <Section title={t('insights.followUpsPerWeek')}>
        <BarChart bars={weekBars} />
      </Section>
      <Section title={t('insights.bySource')}>
        {sourceBars.length > 0 ? (
          <BarChart bars={sourceBars} maxValue={1} />
        ) : (
          <EmptyCard message={t('insights.nothingClosed')} />
        )}
      </Section>
    </>
  );
}
