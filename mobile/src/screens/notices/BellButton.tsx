import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { colors, getTintStyle, spacing } from '../../config/theme';
import { useAppNavigation } from '../../navigation/routeTypes';
import { useNotices } from '../../store/notices';

const MAX_SHOWN_COUNT = 99;

export function BellButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const unreadCount = useNotices().unreadNotices.length;
  const isOpen = useRoute().name === 'Notices';
  return (
    <Touchable
      aria-expanded={isOpen}
      aria-label={
        unreadCount > 0 ? t('notices.bellWithCount', { unreadCount }) : t('notices.title')
      }
      onPress={() => (isOpen ? navigation.goBack() : navigation.navigate('Notices'))}
    >
      <View style={[styles.circle, isOpen && getTintStyle('warning')]}>
        <Icon name="notifications" tone="warning" size={18} />
      </View>
      {unreadCount > 0 && (
        <View style={styles.count}>
          <AppText variant="badge" allowFontScaling={false}>
            {unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : unreadCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 18,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.border,
  },
  count: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: 9,
    backgroundColor: colors.dangerFill,
  },
});
