import { useIsFocused } from '@react-navigation/native';
import { useContext, type PropsWithChildren, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { IsCoveredContext } from '../components/Cover';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { layoutStyles } from '../components/Layout';
import { reportError } from '../services/reportError';

/** A covered screen stays in the page. Hiding it keeps it out of the keyboard's tab order. */
function HiddenWhenCovered({ children }: PropsWithChildren) {
  const isAppCovered = useContext(IsCoveredContext);
  const isCovered = (!useIsFocused() || isAppCovered) && Platform.OS === 'web';
  return <View style={[layoutStyles.fill, isCovered && styles.hidden]}>{children}</View>;
}

export function renderScreenLayout(header: ReactNode, content: ReactNode) {
  return (
    <HiddenWhenCovered>
      {header}
      <ErrorBoundary onError={(error) => reportError('render a screen', error)}>
        {content}
      </ErrorBoundary>
    </HiddenWhenCovered>
  );
}

const styles = StyleSheet.create({
  // Not `display: none`, under which FlashList measures zero-height rows and renders all of them.
  hidden: { visibility: 'hidden' },
});
