import { useWindowDimensions } from "react-native";

const COMPACT_HEIGHT = 720;
const NARROW_WIDTH = 360;
const LARGE_FONT_SCALE = 1.3;

interface LayoutClass {
  /** True when the window is short relative to the text size. */
  isCompact: boolean;
  /** True when the window is narrow relative to the text size. */
  isNarrow: boolean;
  /** True when text is too large for content to sit side by side. */
  isLargeText: boolean;
}

export function useLayoutClass(): LayoutClass {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isCompact: height / fontScale < COMPACT_HEIGHT,
    isNarrow: width / fontScale < NARROW_WIDTH,
    isLargeText: fontScale >= LARGE_FONT_SCALE,
  };
}
