import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useUncoveredArea } from './use-uncovered-area';

const MARKER_RADIUS = 22;

function getAreaEdges(height: number, fontScale: number) {
  Dimensions.set({ window: { width: 360, height, scale: 2, fontScale } });
  const area = renderHook(useUncoveredArea).result.current;
  const centerY = height / 2 + area.offsetY;
  return { top: centerY - area.height / 2, bottom: centerY + area.height / 2 };
}

test.each([
  { fontScale: 1, raisedControlsTop: 344 },
  { fontScale: 1.3, raisedControlsTop: 296 },
])(
  'ends above the raised controls at font scale $fontScale',
  ({ fontScale, raisedControlsTop }) => {
    expect(getAreaEdges(640, fontScale).bottom + MARKER_RADIUS).toBeLessThan(raisedControlsTop);
  },
);

test('starts below the header', () => {
  const headerBottom = 60;

  expect(getAreaEdges(640, 1).top - MARKER_RADIUS).toBeGreaterThan(headerBottom);
});

test('has a positive height in a split-screen window', () => {
  const { top, bottom } = getAreaEdges(320, 1);

  expect(bottom).toBeGreaterThan(top);
});
