import type { LinkingOptions } from '@react-navigation/native';
import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import { hasRole } from '@sampan/domain/staff/policy';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { ConfirmProvider } from '../components/ConfirmProvider';
import { ProfileLocaleSync } from '../screens/account/ProfileLocaleSync';
import { QuickLogModal } from '../screens/contact/QuickLogModal';
import { NotificationScheduler } from '../screens/notices/NotificationScheduler';
import { RejectionToasts } from '../screens/sync/RejectionToasts';
import { useActor } from '../store/session/hooks';
import { AppHeader } from './AppHeader';
import { AppNavigationContainer } from './AppNavigationContainer';
import { HomeTabs } from './HomeTabs';
import { listRoutes, SCREEN_ROUTES, TAB_ROUTES } from './routes';
import type { RootStackParams, RouteDefinition } from './routeTypes';
import { renderScreenLayout } from './ScreenLayout';

const Stack = createStackNavigator<RootStackParams>();

// In a browser, without the last two options, covering a FlashList makes it render every row.
const SCREEN_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  cardStyle: { flex: 1 },
  detachPreviousScreen: Platform.OS !== 'web',
};

function getPathsByRoute(routes: Record<string, RouteDefinition>) {
  return Object.fromEntries(listRoutes(routes).map(([name, { path }]) => [name, path]));
}

const LINK_CONFIG: LinkingOptions<RootStackParams>['config'] = {
  initialRouteName: 'Home',
  screens: { Home: { screens: getPathsByRoute(TAB_ROUTES) }, ...getPathsByRoute(SCREEN_ROUTES) },
};

export function SignedInNavigator() {
  const { t } = useTranslation();
  const actor = useActor();
  const permittedRoutes = listRoutes(SCREEN_ROUTES).filter(([, { minimumRole }]) =>
    hasRole(actor, minimumRole ?? 'staff'),
  );

  return (
    <AppNavigationContainer linkConfig={LINK_CONFIG}>
      <ConfirmProvider>
        <Stack.Navigator
          screenOptions={SCREEN_OPTIONS}
          screenLayout={({ options: { title }, navigation, children }) =>
            renderScreenLayout(
              title && <AppHeader title={title} onBack={() => navigation.goBack()} />,
              children,
            )
          }
        >
          <Stack.Screen name="Home" component={HomeTabs} />
          {permittedRoutes.map(([name, { component, getTitle }]) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              options={{ title: getTitle(t) }}
            />
          ))}
        </Stack.Navigator>
        <QuickLogModal />
        <NotificationScheduler />
        <RejectionToasts />
        <ProfileLocaleSync />
      </ConfirmProvider>
    </AppNavigationContainer>
  );
}
