import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { colors, getTintStyle, radii, spacing } from '../config/theme';
import { AppHeader } from './AppHeader';
import { renderScreenLayout } from './ScreenLayout';
import { listRoutes, TAB_ROUTES } from './routes';
import type { TabParams } from './routeTypes';

const Tabs = createBottomTabNavigator<TabParams>();

function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const activeRoute = state.routes[state.index];
  const emitActiveTabPress = () =>
    navigation.emit({ type: 'tabPress', target: activeRoute?.key, canPreventDefault: true });

  return (
    <View role="tablist" style={styles.bar}>
      {listRoutes(TAB_ROUTES).map(([name, { icon, tone, getTitle }]) => {
        const isActive = activeRoute?.name === name;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={getTitle(t)}
            aria-selected={isActive}
            onPress={isActive ? emitActiveTabPress : () => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.iconBox, isActive && getTintStyle(tone)]}>
              <Icon name={icon} tone={isActive ? tone : 'muted'} size={18} />
            </View>
            <AppText
              variant="badge"
              tone={isActive ? tone : 'muted'}
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.label}
            >
              {getTitle(t)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

export function HomeTabs() {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator
      backBehavior="history"
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ options, children }) =>
        renderScreenLayout(<AppHeader title={options.title ?? ''} />, children)
      }
    >
      {listRoutes(TAB_ROUTES).map(([name, { component, getTitle }]) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{ title: getTitle(t) }}
        />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: 2,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.page,
  },
  // Tabs grow from their label's width, which lets six labels fit at 360 px.
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.xs },
  iconBox: {
    width: 44,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  label: { fontWeight: '500' },
});
