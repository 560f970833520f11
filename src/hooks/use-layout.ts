import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '@/theme/dimensions';

const LARGE_TEXT_FONT_SCALE = 1.2;
const NARROW_WINDOW_WIDTH = 360;

interface Layout {
  fontScale: number;
  /** Rows stack their parts when text is large. */
  isLargeText: boolean;
  isNarrow: boolean;
  /** The width between a screen's side paddings. */
  contentWidth: number;
  /** The width inside the padding and border of a full-width card. */
  cardContentWidth: number;
}

export function useLayout(): Layout {
  const { fontScale } = useWindowDimensions();
  const { width } = useSafeAreaFrame();
  const contentWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * SPACING.lg;
  return {
    fontScale,
    isLargeText: fontScale > LARGE_TEXT_FONT_SCALE,
    isNarrow: width < NARROW_WINDOW_WIDTH,
    contentWidth,
    cardContentWidth: contentWidth - 2 * (SPACING.lg + 1),
  };
}
