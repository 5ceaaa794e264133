export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 28 } as const;

export const radius = {
  field: 14,
  button: 16,
  inset: 18,
  card: 24,
  featuredCard: 26,
  sheet: 30,
  pill: 999,
} as const;

export const borderWidth = { divider: 1, field: 1.5, outline: 2 } as const;

export const shadowOffset = { button: 3, featuredCard: 5 } as const;

export const controlSizes = {
  regular: { touchTarget: 44, buttonHeight: 52 },
  large: { touchTarget: 56, buttonHeight: 64 },
} as const;

/** Reanimated skips springs when the system asks for reduced motion. */
export const springs = {
  quick: { stiffness: 340, damping: 28, mass: 1 },
  gentle: { stiffness: 120, damping: 20, mass: 1 },
  sheet: { stiffness: 380, damping: 38, mass: 1, overshootClamping: true },
} as const;

export const PRESS_DURATION_MS = 90;
