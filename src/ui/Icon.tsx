import { memo, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/colors';

import { useForegroundColor } from './foreground';

export interface GlyphProps {
  size: number;
  color: string;
  strokeWidth: number;
}

/** An icon from `lucide-react-native/icons`, or one drawn on the same grid. */
export type Glyph = ComponentType<GlyphProps>;

interface IconProps {
  icon: Glyph;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({
  icon: GlyphComponent,
  size = 20,
  color,
}: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <GlyphComponent size={size} color={useForegroundColor(color)} strokeWidth={2.2} />
    </View>
  );
});
