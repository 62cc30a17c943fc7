import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';
import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { spacing } from '../../config/theme';
import { LanguageSwitch } from './LanguageSwitch';

type BrandedScreenProps = PropsWithChildren<{ title?: string; message?: string }>;

/** The layout of the screens that are shown before sign-in. */
export function BrandedScreen({ title, message, children }: BrandedScreenProps) {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <Column gap="xs" style={styles.brand}>
        <BrandMark size={64} />
        <AppText role="heading" variant="brand">
          {t('common.appName')}
        </AppText>
        <AppText tone="muted">{t('common.tagline')}</AppText>
      </Column>
      <Card>
        {title !== undefined && (
          <Column gap="xs">
            <AppText role="heading" aria-level={2} variant="name">
              {title}
            </AppText>
            {message !== undefined && <AppText tone="secondary">{message}</AppText>}
          </Column>
        )}
        {children}
      </Card>
      <LanguageSwitch />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg, gap: spacing.lg },
  brand: { alignItems: 'center' },
});
