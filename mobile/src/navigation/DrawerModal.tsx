import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/AppText';
import { BrandMark } from '../components/BrandMark';
import { IconButton } from '../components/Button';
import { ConfirmProvider } from '../components/ConfirmProvider';
import { Column, Divider, layoutStyles, Row } from '../components/Layout';
import { MenuRow } from '../components/MenuRow';
import { ModalFrame } from '../components/ModalFrame';
import { ScreenFooter } from '../components/ScrollScreen';
import { useSlideIn } from '../components/useSlideIn';
import { colors, spacing } from '../config/theme';
import { ProfileCard } from '../screens/account/ProfileCard';
import { SignOutButton } from '../screens/account/SignOutButton';
import { useActor } from '../store/session/hooks';
import { getMenuGroups } from './menuGroups';
import { useAppNavigation } from './routeTypes';

const MAX_WIDTH = 320;

export function DrawerModal({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const menuGroups = getMenuGroups(t, useActor());
  const { top, bottom } = useSafeAreaInsets();
  const translateX = useSlideIn(-MAX_WIDTH);

  return (
    <ModalFrame label={t('common.menu')} onClose={onClose} style={styles.frame}>
      <Animated.View
        style={[
          styles.panel,
          { paddingTop: top, paddingBottom: bottom, transform: [{ translateX }] },
        ]}
      >
        <Row gap="md" style={styles.header}>
          <BrandMark size={36} />
          <AppText variant="name" style={layoutStyles.fill}>
            {t('common.appName')}
          </AppText>
          <IconButton
            icon="close"
            variant="secondary"
            label={t('common.close')}
            onPress={onClose}
          />
        </Row>
        <ScrollView contentContainerStyle={styles.content}>
          <ProfileCard />
          {menuGroups.map(({ title, items }) => (
            <Column key={title} gap="none">
              <Row>
                <AppText variant="badge" tone="muted" style={styles.groupTitle}>
                  {title}
                </AppText>
                <Column fill>
                  <Divider />
                </Column>
              </Row>
              {items.map(({ route, icon, label }) => (
                <MenuRow
                  key={route}
                  icon={icon}
                  label={label}
                  onPress={() => {
                    onClose();
                    navigation.navigate(route);
                  }}
                />
              ))}
            </Column>
          ))}
        </ScrollView>
        <ConfirmProvider>
          <ScreenFooter>
            <SignOutButton />
          </ScreenFooter>
        </ConfirmProvider>
      </Animated.View>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  panel: {
    flex: 1,
    width: '82%',
    maxWidth: MAX_WIDTH,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.page,
  },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  content: { padding: spacing.lg, paddingTop: spacing.xs, gap: spacing.lg },
  groupTitle: { textTransform: 'uppercase', letterSpacing: 1 },
});
