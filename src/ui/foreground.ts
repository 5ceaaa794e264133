import { createContext, use } from 'react';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';

/** The colour of text and icons that name none. A filled card sets it for its content. */
export const ForegroundContext = createContext<ColorName>('text');

export function useForegroundColor(color: ColorName | undefined): string {
  const inheritedColor = use(ForegroundContext);
  return useTheme().colors[color ?? inheritedColor];
}
