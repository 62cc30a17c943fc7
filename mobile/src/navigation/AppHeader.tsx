import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { IconButton } from '../components/Button';
import { Column, Row } from '../components/Layout';
import { colors, MAX_COMPACT_FONT_SCALE, spacing } from '../config/theme';
import { BellButton } from '../screens/notices/BellButton';
import { SyncBanner } from '../screens/sync/SyncBanner';
import { useActor } from '../store/session/hooks';
import { DrawerModal } from './DrawerModal';

interface AppHeaderProps {
  title: string;
  /** Replaces the menu button with Back. */
  onBack?: () => void;
}

export function AppHeader({ title, onBack }: AppHeaderProps) {
  const { t } = useTranslation();
  const { role } = useActor();
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);

  return (
    <View style={styles.header}>
      <Row style={styles.bar}>
        {onBack ? (
          <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />
        ) : (
          <IconButton icon="menu" label={t('common.menu')} onPress={() => setIsDrawerOpen(true)} />
        )}
        <Column fill gap="none" style={styles.titles}>
          <AppText
            role="heading"
            variant="title"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {title}
          </AppText>
          <AppText
            variant="badge"
            tone="accent"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.role}
          >
            {t(`common.roles.${role}`)}
          </AppText>
        </Column>
        <BellButton />
      </Row>
      <SyncBanner />
      {isDrawerOpen && <DrawerModal onClose={() => setIsDrawerOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.page },
  bar: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  titles: { alignItems: 'center' },
  role: { textTransform: 'uppercase', letterSpacing: 0.5 },
});
