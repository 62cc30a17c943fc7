import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { layoutStyles, Row } from './Layout';
import { useHasLargeText } from './useHasLargeText';

/** Divides the width among `children` by `weights`, or equally. With large text they are stacked. */
export function SplitRow({ weights, children }: PropsWithChildren<{ weights?: number[] }>) {
  const flexBasis = useHasLargeText() ? '100%' : 0;
  return (
    <Row wrap>
      {Children.toArray(children).map((child, index) => (
        <View
          key={index}
          style={[layoutStyles.shrink, { flexBasis, flexGrow: weights?.[index] ?? 1 }]}
        >
          {child}
        </View>
      ))}
    </Row>
  );
}
