import { useWindowDimensions } from 'react-native';

const DEFAULT_FONT_SIZE = 16;

/** The preview reads the browser's font size on every resize, which lets screenshots show large text. */
export function useFontScale(): number {
  useWindowDimensions();
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;
}
