import { useWindowDimensions } from 'react-native';
import { MAX_COMPACT_FONT_SCALE } from '../styles/typography';

/** Returns whether the phone's text size leaves a row too little width for optional parts. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;
}
