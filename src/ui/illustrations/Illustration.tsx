import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

import { INK } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { radius } from '@/theme/tokens';

/** The stroke of every outline in the 120 × 120 drawing space. */
export const INK_LINE = {
  stroke: INK,
  strokeWidth: 3,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

/** A decorative drawing in a 120 × 120 coordinate space. */
export function Illustration({ size, children }: { size: number; children: ReactNode }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 120 120" fill="none">
        {children}
      </Svg>
    </View>
  );
}

export type TileColor = 'yellowTile' | 'greenTile' | 'orangeTile' | 'purpleTile';

interface IllustrationTileProps {
  color: TileColor;
  /** Sets the tile's size. */
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function IllustrationTile({ color, style, children }: IllustrationTileProps): ReactNode {
  const backgroundColor = useTheme().colors[color];
  return (
    <View
      style={[
        {
          alignItems: 'center',
          justifyContent: 'center',
          borderRadius: radius.button,
          backgroundColor,
        },
        style,
      ]}
    >
      {children}
    </View>
  );
}
