// In a browser the icon library loads its font only if expo-font has registered its loader.
import 'expo-font';

import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import { memo } from 'react';

import { tones, type Tone } from '../config/theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** Decorative: the control that contains it carries the label. */
export const Icon = memo(function Icon({ name, tone = 'secondary', size = 20 }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={tones[tone]} />;
});
