import { createStackNavigator } from '@react-navigation/stack';
import { useTranslation } from 'react-i18next';

import { SignInScreen } from '../screens/account/SignInScreen';
import { AppNavigationContainer } from './AppNavigationContainer';

const Stack = createStackNavigator<{ SignIn: undefined }>();
const LINK_CONFIG = { screens: { SignIn: 'sign-in' } };

export function SignedOutNavigator() {
  const { t } = useTranslation();
  return (
    <AppNavigationContainer linkConfig={LINK_CONFIG}>
      <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}>
        <Stack.Screen
          name="SignIn"
          component={SignInScreen}
          options={{ title: t('account.signIn') }}
        />
      </Stack.Navigator>
    </AppNavigationContainer>
  );
}
