import { StyleSheet, View } from 'react-native';

import { colors, spacing, tones, type Tone } from '../config/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { layoutStyles, Row } from './Layout';
import { Touchable } from './Touchable';

interface Bar {
  label: string;
  value: number;
  /** Replaces the number as the bar's text. */
  valueText?: string;
  tone: Tone;
  onPress: () => void;
}

/** Each bar carries its label and value as text, so the chart is its own text equivalent. */
export function BarChart({ bars, maxValue }: { bars: readonly Bar[]; maxValue?: number }) {
  const fullScale = maxValue ?? Math.max(1, ...bars.map(({ value }) => value));
  return (
    <Card style={styles.card}>
      {bars.map(({ label, value, valueText = String(value), tone, onPress }) => (
        <Touchable
          key={label}

          onPress={onPress}
          style={styles.row}
        >
          <Row wrap style={styles.texts}>
            <AppText variant="label" tone="secondary" style={layoutStyles.grow}>
              {label}
            </AppText>
            <AppText variant="label" tone={tone}>
              {valueText}
            </AppText>
          </Row>
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                { width: `${(100 * value) / fullScale}%`, backgroundColor: tones[tone] },
              ]}
            />
          </View>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.sm },
  row: { gap: spacing.xs, paddingVertical: 6 },
  texts: { rowGap: 0 },
  track: { borderRadius: 5, backgroundColor: colors.inset },
  bar: { height: 10, borderRadius: 5 },
});
