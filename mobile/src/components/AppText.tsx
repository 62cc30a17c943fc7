import { StyleSheet, Text, type TextProps } from 'react-native';

import { MAX_FONT_SCALE, tones, typography, type Tone } from '../config/theme';
import { createStyleMap } from '../config/styleMap';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
}

export function AppText({ variant = 'body', tone = 'primary', style, ...props }: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[variantStyles[variant], toneStyles[tone], style]}
    />
  );
}

const variantStyles = StyleSheet.create(typography);
const toneStyles = createStyleMap(tones, (color) => ({ color }));
