import { StyleSheet, View } from 'react-native';

import { getTintStyle, MAX_COMPACT_FONT_SCALE, radii, type Tone } from '../config/theme';
import { AppText } from './AppText';

export function Badge({ label, tone }: { label: string; tone: Tone }) {
  return (
    <View style={[styles.badge, getTintStyle(tone)]}>
      <AppText
        variant="badge"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radii.badge, paddingHorizontal: 7, paddingVertical: 1, maxWidth: '100%' },
});
