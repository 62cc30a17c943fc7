import {
  createContext,
  useContext,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

export const OverlayContext = createContext<((overlay: ReactNode) => void) | null>(null);

/** Draws the content of one descendant `OverlayPortal` above all of `children`. */
export function OverlayHost({ children }: PropsWithChildren) {
  const [overlay, setOverlay] = useState<ReactNode>(null);
  return (
    <OverlayContext value={setOverlay}>
      {children}
      {overlay && (
        <View accessibilityViewIsModal style={StyleSheet.absoluteFill}>
          <OverlayHost>{overlay}</OverlayHost>
        </View>
      )}
    </OverlayContext>
  );
}

export function OverlayPortal({ children }: PropsWithChildren) {
  const setOverlay = useContext(OverlayContext);
  useLayoutEffect(() => {
    setOverlay?.(children);
    return () => setOverlay?.(null);
  }, [setOverlay, children]);
  return null;
}
