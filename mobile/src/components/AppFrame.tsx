import { StatusBar } from 'expo-status-bar';
import type { i18n as I18n } from 'i18next';
import type { PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  SafeAreaView,
} from 'react-native-safe-area-context';

import { colors } from '../config/theme';
import { BrowserSupport } from './BrowserSupport';
import { KeyboardAvoidingFrame } from './KeyboardAvoidingFrame';
import { ToastHost } from './Toast';

/** Translations, safe areas, keyboard avoidance and toasts for everything inside it. */
export function AppFrame({ i18n, children }: PropsWithChildren<{ i18n: I18n }>) {
  return (
    <GestureHandlerRootView style={styles.page}>
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar style="light" />
          <BrowserSupport />
          <KeyboardAvoidingFrame>
            <SafeAreaView role="main" style={styles.page}>
              {children}
              <ToastHost />
            </SafeAreaView>
          </KeyboardAvoidingFrame>
        </SafeAreaProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
});
