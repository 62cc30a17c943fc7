import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../config/theme';
import { AppText } from './AppText';
import { layoutStyles, Row } from './Layout';

/** A value that does not fit beside its label moves below it. */
export const DetailRow = memo(function DetailRow({
  label,
  value,
}: {
  label: string;
  value: ReactNode;
}) {
  return (
    <Row wrap gap="none" style={styles.row}>
      <AppText tone="muted" style={layoutStyles.grow}>
        {label}
      </AppText>
      {typeof value === 'string' ? (
        <AppText selectable variant="strong" style={layoutStyles.shrink}>
          {value}
        </AppText>
      ) : (
        value
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, columnGap: spacing.lg },
});
