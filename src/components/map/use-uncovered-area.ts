import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { fontScaleLimits, sizes, spacing } from '@/constants/theme';
import { useBarOffset } from '@/hooks/use-bottom-inset';
import type { MapArea } from '@/utils/mercator';

import { MAP_CONTROLS_HEIGHT } from './map-controls';
import { PIN_SHEET_HEIGHT } from './pin-sheet';

/** The size of a marker with a long price. */
const MARKER_SIZE = { width: 128, height: sizes.touchTarget };

/**
 * Returns the area in which a marker's centre keeps the marker clear of the screen's edges, the header
 * and the controls, also after the pin sheet has opened and raised the controls.
 */
export function useUncoveredArea(): MapArea {
  const { width, height, fontScale: systemFontScale } = useWindowDimensions();
  const fontScale = Math.min(systemFontScale, fontScaleLimits.fixed);
  const top = useSafeAreaInsets().top + sizes.header + spacing.sm;
  const bottom = useBarOffset() + PIN_SHEET_HEIGHT * fontScale + MAP_CONTROLS_HEIGHT;
  return {
    width: width - MARKER_SIZE.width * fontScale,
    // A split-screen window can be shorter than the overlays.
    height: Math.max(height - top - bottom - MARKER_SIZE.height, MARKER_SIZE.height),
    offsetY: (top - bottom) / 2,
  };
}
