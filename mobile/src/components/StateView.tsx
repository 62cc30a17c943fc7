import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { getTintStyle, spacing, tones } from '../config/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, layoutStyles } from './Layout';

type StateViewProps = PropsWithChildren<{ icon: IconName; title: string; message?: string }>;

/** An empty, error or offline state. `children` are its actions. */
export function StateView({ icon, title, message, children }: StateViewProps) {
  return (
    <Column style={styles.container}>
      <View style={[styles.iconCircle, getTintStyle('accent')]}>
        <Icon name={icon} tone="accentOnTint" size={26} />
      </View>
      <AppText variant="title" style={layoutStyles.centeredText}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText tone="muted" style={layoutStyles.centeredText}>
          {message}
        </AppText>
      )}
      {children && (
        <Column gap="xs" style={styles.actions}>
          {children}
        </Column>
      )}
    </Column>
  );
}

export function LoadingView() {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={t('common.loading')} color={tones.accent} size="large" />
    </View>
  );
}

export function NoMatchView({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  return (
    <StateView icon="search" title={t('common.noMatch')} message={t('common.noMatchHint')}>
      {children}
    </StateView>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', padding: spacing.xl },
  actions: { minWidth: 160, maxWidth: '100%' },
  iconCircle: {
    width: 56,
    height: 56,
    borderRadius: 28,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
