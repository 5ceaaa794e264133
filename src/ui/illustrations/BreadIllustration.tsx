import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Path } from 'react-native-svg';

import type { Appearance } from '@/domain/recipes/recipe';

import { Illustration, IllustrationTile, INK_LINE } from './Illustration';

interface BreadIllustrationProps {
  appearance: Appearance;
  size: number;
}

export function BreadIllustration({ size }: BreadIllustrationProps): ReactNode {
  return (
    <Illustration size={size}>
      <Path
        d="M12 76c0-26 21-44 48-44s48 18 48 44c0 14-18 19-48 19S12 90 12 76z"
        fill="#D98C3F"
        {...INK_LINE}
      />
      <Path d="M16 82c14 7 74 7 88 0-4 9-22 11.5-44 11.5S20 91 16 82z" fill="#B4692A" />
      <Path d="M27 62c12-20 44-26 66-8-22-2-44 2-66 8z" fill="#FBE7BF" {...INK_LINE} />
      <Path
        d="M42 71l-4 7M56 68l-2 8M70 67l1 8M83 67l4 7"
        {...INK_LINE}
        stroke="#FBE7BF"
        strokeWidth={3.5}
      />
    </Illustration>
  );
}

/** The bread on a tinted tile. The tile is a square of `size` unless `style` sets its size. */
export function BreadTile({
  appearance,
  size,
  style,
}: BreadIllustrationProps & { style?: StyleProp<ViewStyle> }): ReactNode {
  return (
    <IllustrationTile color="yellowTile" style={style ?? { width: size, height: size }}>
      <BreadIllustration appearance={appearance} size={size * 0.9} />
    </IllustrationTile>
  );
}
