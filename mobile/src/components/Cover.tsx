import {
  createContext,
  useContext,
  useEffect,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';

import { colors } from '../config/theme';
import { layoutStyles } from './Layout';

export const IsCoveredContext = createContext(false);

type CoverProps = PropsWithChildren<{ isCovering: boolean; content: ReactNode }>;

function leaveApp(): boolean {
  BackHandler.exitApp();
  return true;
}

/** Shows `content` in place of `children`, which stay mounted but cannot be seen, read or used. */
export function Cover({ isCovering, content, children }: CoverProps) {
  const isCoveredByParent = useContext(IsCoveredContext);

  useEffect(() => {
    if (!isCovering) return;
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return;
    // Back would otherwise close the covered screens.
    const subscription = BackHandler.addEventListener('hardwareBackPress', leaveApp);
    return () => subscription.remove();
  }, [isCovering]);

  return (
    <View style={layoutStyles.fill}>
      <View
        collapsable={false}
        aria-hidden={isCovering}
        style={[layoutStyles.fill, isCovering && styles.covered]}
      >
        <IsCoveredContext value={isCovering || isCoveredByParent}>{children}</IsCoveredContext>
      </View>
      {isCovering && <View style={[StyleSheet.absoluteFill, styles.cover]}>{content}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  covered: {
    opacity: 0,
    pointerEvents: 'none',
    ...Platform.select({ web: { visibility: 'hidden' } }),
  },
  cover: { backgroundColor: colors.page },
});
