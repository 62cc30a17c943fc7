import { StyleSheet } from 'react-native';

import {
  colors,
  getTintStyle,
  MAX_COMPACT_FONT_SCALE,
  radii,
  spacing,
  type Tone,
} from '../config/theme';
import { AppText } from './AppText';
import { layoutStyles } from './Layout';
import { Touchable } from './Touchable';

interface TileProps {
  figure: string | number;
  caption: string;
  tone: Tone;
  isSelected?: boolean;
  onPress: () => void;
}

export function Tile({ figure, caption, tone, isSelected, onPress }: TileProps) {
  return (
    <Touchable
      onPress={onPress}
      style={[styles.tile, getTintStyle(tone), !isSelected && styles.unselected]}
    >
      <AppText
        variant="page"
        tone={figure === 0 ? 'muted' : tone}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {figure}
      </AppText>
      <AppText
        variant="badge"
        tone={isSelected ? tone : 'muted'}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={layoutStyles.centeredText}
      >
        {caption}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingTop: 2,
    paddingBottom: spacing.xs,
    borderRadius: radii.control,
  },
  unselected: { backgroundColor: colors.card },
});
