import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { scribblePath } from '@/constants/brand-paths';
import { type ColorName, colors } from '@/constants/theme';

const VIEW_BOX = { width: 32, height: 21 };

interface ScribbleProps {
  color?: ColorName;
  width?: number;
}

/** The mark that crosses out an unavailable date. */
export function Scribble({
  color = 'disabled',
  width = VIEW_BOX.width,
}: ScribbleProps): ReactElement {
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * VIEW_BOX.height) / VIEW_BOX.width}
      viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
    >
      <Path
        d={scribblePath}
        fill="none"
        stroke={colors[color]}
        strokeWidth={1.1}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
