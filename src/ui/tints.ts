import type { ColorName } from '@/theme/colors';

/** Background and text colours of badges and banners, by meaning. */
export const TINTS = {
  neutral: { fill: 'inset', foreground: 'textMuted' },
  positive: { fill: 'secondaryTint', foreground: 'secondaryText' },
  notice: { fill: 'highlightTint', foreground: 'text' },
  warning: { fill: 'primaryTint', foreground: 'primaryText' },
  premium: { fill: 'premiumTint', foreground: 'premium' },
} satisfies Record<string, { fill: ColorName; foreground: ColorName }>;

export type Tint = keyof typeof TINTS;
