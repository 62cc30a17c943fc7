import type { ImportReport } from '@sampan/domain/import/api';
import type { Problem } from '@sampan/domain/import/schema';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Callout } from '../../components/Callout';
import { cardStyles } from '../../components/Card';
import { Column, layoutStyles, Row } from '../../components/Layout';
import { RecordList } from '../../components/RecordList';
import { getTintStyle, MAX_COMPACT_FONT_SCALE, spacing, type Tone } from '../../config/theme';

function CountTile({ label, count, tone }: { label: string; count: number; tone: Tone }) {
  const { t } = useTranslation();
  const value = count.toLocaleString('en');
  return (
    <View
      accessible
      role="group"
      aria-label={t('common.labelledValue', { label, value })}
      style={[cardStyles.surface, styles.tile, { borderColor: getTintStyle(tone).borderColor }]}
    >
      <AppText variant="page" tone={tone} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {value}
      </AppText>
      <AppText
        variant="caption"
        tone="muted"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={layoutStyles.centeredText}
      >
        {label}
      </AppText>
    </View>
  );
}

function ProblemRow({ problem: { line, field, code, excerpt } }: { problem: Problem }) {
  const { t } = useTranslation();
  return (
    <View testID="import-problem" style={[cardStyles.surface, cardStyles.row]}>
      <Row>
        <Badge
          label={t('import.problemLine', { line })}
          tone={code === 'noName' ? 'danger' : 'warning'}
        />
        <AppText variant="label" tone="muted" style={layoutStyles.fill}>
          {t(`import.fields.${field}`)}
        </AppText>
      </Row>
      <AppText selectable variant="strong">
        {excerpt}
      </AppText>
      <AppText variant="caption" tone="secondary">
        {t(`import.problems.${code}`)}
      </AppText>
    </View>
  );
}

const renderProblem = ({ item }: { item: Problem }) => <ProblemRow problem={item} />;

type ReportListProps = PropsWithChildren<{
  heading: ReactNode;
  report: ImportReport;
  newCountLabel: string;
}>;

/** The counts of a preview or a finished import, then `children`, then each problem. */
export function ReportList({ heading, report, newCountLabel, children }: ReportListProps) {
  const { t } = useTranslation();
  const unlistedCount = report.problemCount - report.problems.length;

  const header = (
    <Column gap="lg" style={styles.header}>
      {heading}
      <Row style={styles.tiles}>
        <CountTile label={newCountLabel} count={report.newCount} tone="success" />
        <CountTile label={t('import.counts.present')} count={report.presentCount} tone="info" />
        <CountTile
          label={t('import.counts.problems')}
          count={report.problemRowCount}
          tone="warning"
        />
      </Row>
      {children}
      {report.problemCount > 0 && (
        <AppText role="heading" aria-level={2} variant="title">
          {t('import.problemsTitle')}
        </AppText>
      )}
      {unlistedCount > 0 && (
        <Callout message={t('import.moreProblems', { count: unlistedCount })} />
      )}
    </Column>
  );

  return (
    <RecordList data={report.problems} renderItem={renderProblem} ListHeaderComponent={header} />
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.sm },
  tiles: { alignItems: 'stretch' },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
  },
});
