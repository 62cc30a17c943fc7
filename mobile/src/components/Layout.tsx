import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, spacing } from '../config/theme';
import { createStyleMap } from '../config/styleMap';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Column({ gap = 'md', fill, style, ...props }: LayoutProps) {
  const gapStyle = gap !== 'none' && gapStyles[gap];
  return <View {...props} style={[gapStyle, fill && layoutStyles.fill, style]} />;
}

export function Row({ gap = 'sm', wrap, style, ...props }: LayoutProps & { wrap?: boolean }) {
  return <Column {...props} gap={gap} style={[styles.row, wrap && styles.wrap, style]} />;
}

export function Divider() {
  return <View style={styles.divider} />;
}

export const layoutStyles = StyleSheet.create({
  // minWidth lets a browser wrap a long word instead of widening the row.
  fill: { flex: 1, minWidth: 0 },
  /** `fill` for a wrapping row. With flexShrink, Yoga would squeeze a lone child instead of wrapping. */
  grow: { flexGrow: 1, maxWidth: '100%' },
  shrink: { flexShrink: 1, minWidth: 0 },
  centeredText: { textAlign: 'center' },
});

const gapStyles = createStyleMap(spacing, (gap) => ({ gap }));

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  divider: { height: 1, backgroundColor: colors.border },
});
