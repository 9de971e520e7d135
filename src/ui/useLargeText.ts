import { useWindowDimensions } from 'react-native';

/** True when the system text size is large enough that side-by-side content should stack. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale >= 1.4;
}
