import { ActivityIndicator, StyleSheet, type ViewStyle } from 'react-native';

import { createStyleMap } from '../config/styleMap';
import {
  colors,
  getTintStyle,
  MAX_COMPACT_FONT_SCALE,
  radii,
  spacing,
  tones,
  type Tone,
} from '../config/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './Layout';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { tone: 'primary', style: { backgroundColor: colors.primaryFill } },
  success: { tone: 'primary', style: { backgroundColor: colors.successFill } },
  info: { tone: 'primary', style: { backgroundColor: colors.infoFill } },
  danger: { tone: 'primary', style: { backgroundColor: colors.dangerFill } },
  secondary: {
    tone: 'secondary',
    style: { backgroundColor: colors.border, borderColor: colors.strongBorder, borderWidth: 1 },
  },
  successTint: { tone: 'success', style: getTintStyle('success') },
  dangerTint: { tone: 'danger', style: getTintStyle('danger') },
  text: { tone: 'accentOnTint', style: {} },
} satisfies Record<string, { tone: Tone; style: ViewStyle }>;

const variantStyles = createStyleMap(VARIANTS, ({ style }) => style);

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` as the accessible name, such as "Call Chan Tai Man" for "Call". */
  accessibleName?: string;
  variant?: ButtonVariant;
  icon?: IconName;
  isBusy?: boolean;
  disabled?: boolean;
  /** Shares the width of a wrapping row with the other buttons in it. */
  fill?: boolean;
}

export function Button(props: ButtonProps) {
  const { label, accessibleName, variant = 'primary', icon, isBusy, disabled, fill } = props;
  const { tone } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibleName ?? label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => props.onPress()}
      style={[styles.button, styles.labelled, variantStyles[variant], fill && layoutStyles.grow]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={tones[tone]} />}
      {icon && !isBusy && <Icon name={icon} tone={tone} size={18} />}
      <AppText variant="strong" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

type StackedButtonProps = Pick<ButtonProps, 'label' | 'onPress' | 'accessibleName' | 'variant'> & {
  icon: IconName;
};

/** An icon above a short label. Up to four share a row in equal parts. */
export function StackedButton(props: StackedButtonProps) {
  const { label, accessibleName, variant = 'primary', icon } = props;
  const { tone } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibleName ?? label}
      onPress={() => props.onPress()}
      style={[styles.stacked, variantStyles[variant]]}
    >
      <Icon name={icon} tone={tone} />
      <AppText
        variant="badge"
        tone={tone}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.stackedLabel}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

type IconButtonProps = Pick<ButtonProps, 'label' | 'onPress' | 'variant' | 'disabled'> & {
  icon: IconName;
};

export function IconButton({ label, icon, onPress, variant = 'text', disabled }: IconButtonProps) {
  const { tone } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, variantStyles[variant]]}
    >
      <Icon name={icon} tone={tone} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.control },
  labelled: {
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    maxWidth: '100%',
  },
  label: { flexShrink: 1, textAlign: 'center' },
  stacked: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'flex-start',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  stackedLabel: { fontWeight: '600', textAlign: 'center' },
});
