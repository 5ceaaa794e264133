import { memo, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { G, Path } from 'react-native-svg';

import type { Appearance } from '@/domain/recipes/recipe';

import { getTileColor } from './breadColors';
import { getBreadRotation, listBreadPaths } from './breadPaths';
import { Illustration, IllustrationTile } from './Illustration';

interface BreadIllustrationProps {
  appearance: Appearance;
  size: number;
}

export const BreadIllustration = memo(function BreadIllustration({
  appearance,
  size,
}: BreadIllustrationProps): ReactNode {
  return (
    <Illustration size={size}>
      <G
        transform={`rotate(${getBreadRotation(appearance)} 60 60)`}
        fillRule="evenodd"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {listBreadPaths(appearance).map((path, index) => (
          <Path key={index} fill="none" {...path} />
        ))}
      </G>
    </Illustration>
  );
});

/** The bread on a tinted tile. The tile is a square of `size` unless `style` sets its size. */
export function BreadTile({
  appearance,
  size,
  style,
}: BreadIllustrationProps & { style?: StyleProp<ViewStyle> }): ReactNode {
  return (
    <IllustrationTile
      color={getTileColor(appearance)}
      style={style ?? { width: size, height: size }}
    >
      <BreadIllustration appearance={appearance} size={size * 0.9} />
    </IllustrationTile>
  );
}
