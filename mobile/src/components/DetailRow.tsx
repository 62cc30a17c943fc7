import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../config/theme';
import { AppText } from './AppText';
import { Row } from './Layout';

export function DetailRow({ label, value }: { label: string; value: ReactNode }) {
  return (
    <Row gap="lg" style={styles.row}>
      <AppText tone="muted" style={styles.label}>
        {label}
      </AppText>
      {typeof value === 'string' ? (
        <AppText selectable variant="strong" style={styles.value}>
          {value}
        </AppText>
      ) : (
        value
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, alignItems: 'flex-start', justifyContent: 'space-between' },
  label: { flexShrink: 0, maxWidth: '45%' },
  value: { flex: 1, minWidth: 0, textAlign: 'right' },
});
