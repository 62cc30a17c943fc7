import { Component, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { StateView } from './StateView';

/** Centres a state that replaces the whole app. */
export function FullScreenState({ children }: PropsWithChildren) {
  return <View style={styles.container}>{children}</View>;
}

export function CrashView({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <FullScreenState>
      <StateView
        icon="warning-outline"
        title={t('errors.crashTitle')}
        message={t('errors.crashMessage')}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
      </StateView>
    </FullScreenState>
  );
}

type ErrorBoundaryProps = PropsWithChildren<{ onError: (error: unknown) => void }>;

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashView onRetry={() => this.setState({ hasError: false })} />;
  }
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center' },
});
