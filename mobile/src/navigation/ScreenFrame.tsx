import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { layoutStyles } from '../components/Layout';

export function ScreenFrame({ children }: PropsWithChildren) {
  return <View style={layoutStyles.fill}>{children}</View>;
}
