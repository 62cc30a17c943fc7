import { Text, type TextProps } from 'react-native';

import { tones, typography, type Tone } from '../config/theme';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
}

export function AppText({ variant = 'body', tone = 'primary', style, ...props }: AppTextProps) {
  return <Text {...props} style={[typography[variant], { color: tones[tone] }, style]} />;
}
