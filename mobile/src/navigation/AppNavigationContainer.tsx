import { DarkTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { useMemo, type PropsWithChildren } from 'react';

import { colors, tones } from '../config/theme';

const THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.page,
    card: colors.page,
    primary: tones.accent,
  },
};

const DOCUMENT_TITLE = {
  formatter: (options?: { title?: string }) =>
    [options?.title, 'Sampan'].filter(Boolean).join(' · '),
};

export function AppNavigationContainer<Params extends object>({
  linkConfig,
  children,
}: PropsWithChildren<{ linkConfig: LinkingOptions<Params>['config'] }>) {
  const linking = useMemo(() => ({ prefixes: [createURL('/')], config: linkConfig }), [linkConfig]);
  return (
    <NavigationContainer theme={THEME} linking={linking} documentTitle={DOCUMENT_TITLE}>
      {children}
    </NavigationContainer>
  );
}
