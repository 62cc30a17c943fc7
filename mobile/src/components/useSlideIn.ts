import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';

/** In a browser nothing slides, as with the navigator's screens. */
const IS_ANIMATED = Platform.OS !== 'web';
const TIMING = {
  toValue: 0,
  duration: 200,
  easing: Easing.out(Easing.cubic),
  useNativeDriver: true,
};

/** An offset that runs from `initialOffset` to 0 when the component mounts. */
export function useSlideIn(initialOffset: number): Animated.Value {
  const [offset] = useState(() => new Animated.Value(IS_ANIMATED ? initialOffset : 0));
  useEffect(() => {
    if (IS_ANIMATED) Animated.timing(offset, TIMING).start();
  }, [offset]);
  return offset;
}
