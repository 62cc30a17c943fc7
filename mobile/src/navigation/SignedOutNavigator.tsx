import type { LinkingOptions } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestLinkScreen } from '../screens/account/RequestLinkScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { AppNavigationContainer } from './AppNavigationContainer';
import { renderScreenLayout } from './ScreenLayout';

type SignedOutParams = { SignIn: undefined; ForgotPassword: undefined };

const Stack = createStackNavigator<SignedOutParams>();
const LINK_CONFIG: LinkingOptions<SignedOutParams>['config'] = {
  initialRouteName: 'SignIn',
  screens: { SignIn: 'sign-in', ForgotPassword: 'forgot-password' },
};

export function SignedOutNavigator() {
  const { t } = useTranslation();
  // Not a route parameter, which a browser would keep in its history.
  const [typedEmail, setTypedEmail] = useState('');

  return (
    <AppNavigationContainer linkConfig={LINK_CONFIG}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}
        screenLayout={({ children }) => renderScreenLayout(null, children)}
      >
        <Stack.Screen name="SignIn" options={{ title: t('account.signIn') }}>
          {({ navigation }) => (
            <SignInScreen
              onForgotPassword={(email) => {
                setTypedEmail(email);
                navigation.navigate('ForgotPassword');
              }}
            />
          )}
        </Stack.Screen>
        <Stack.Screen name="ForgotPassword" options={{ title: t('account.link.forgotTitle') }}>
          {({ navigation }) => (
            <RequestLinkScreen
              title={t('account.link.forgotTitle')}
              initialEmail={typedEmail}
              onClose={() => navigation.goBack()}
            />
          )}
        </Stack.Screen>
      </Stack.Navigator>
    </AppNavigationContainer>
  );
}
