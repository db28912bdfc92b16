export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radii = { sheet: 28, card: 20, banner: 16, field: 14, small: 8, full: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 52,
  field: 48,
  row: 60,
  categoryIcon: 40,
  tabBarHeight: 66,
  railWidth: 216,
  /** The maximum width of a form or a stack screen on a tablet. */
  readableWidth: 680,
} as const;

/** Window widths in points. */
export const breakpoints = { narrow: 360, rail: 768, wide: 1100 } as const;

export const DISABLED_OPACITY = 0.4;
