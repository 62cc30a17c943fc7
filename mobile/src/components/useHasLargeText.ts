import { useWindowDimensions } from 'react-native';

/** True when the phone's font size is more than one step above its default. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > 1.2;
}
