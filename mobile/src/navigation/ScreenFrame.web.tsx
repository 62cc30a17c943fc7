import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useRef, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { IsCoveredContext } from '../components/Cover';
import { layoutStyles } from '../components/Layout';

/** A control reached by keyboard. Focusing a text input again would open a phone's keyboard. */
const RESTORED_CONTROL_SELECTOR = 'main :focus-visible:not(input, textarea)';

/**
 * A covered screen stays in the page. Hiding it keeps it out of the tab order, and when it is shown
 * again the focus returns to where it was.
 */
export function ScreenFrame({ children }: PropsWithChildren) {
  const isAppCovered = useContext(IsCoveredContext);
  const isCovered = !useIsFocused() || isAppCovered;
  const controlRef = useRef<HTMLElement>(null);

  useEffect(() => {
    if (!isCovered && document.activeElement === document.body)
      controlRef.current?.focus({ preventScroll: true });
  }, [isCovered]);

  const rememberControl = () => {
    controlRef.current = document.querySelector(RESTORED_CONTROL_SELECTOR);
  };
  return (
    <View onFocus={rememberControl} style={[layoutStyles.fill, isCovered && styles.hidden]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // Not `display: none`, under which FlashList measures zero-height rows and renders all of them.
  hidden: { visibility: 'hidden' },
});
