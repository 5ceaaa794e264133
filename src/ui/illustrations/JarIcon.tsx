import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { GlyphProps } from '../Icon';

/** A starter jar on the icon set's 24 × 24 grid. */
export function JarIcon({ size, color, strokeWidth }: GlyphProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" fill="none">
      <Path
        d="M7 2.5h10v4H7zM7.5 6.5C7.5 8 5 8.5 5 11v7.5a3 3 0 0 0 3 3h8a3 3 0 0 0 3-3V11c0-2.5-2.5-3-2.5-4.5M5 14.5q3.5-2 7 0t7 0"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
