import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../config/theme';
import { BrandMark } from './BrandMark';

export const IsObscuredContext = createContext(false);

/**
 * Blanks the last frame, which the system shows in the app switcher and again on return, before the
 * lock can render. A native modal lies above every view, so each draws its own.
 */
export function PrivacyCover() {
  if (!useContext(IsObscuredContext)) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      <BrandMark size={64} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.page },
});
