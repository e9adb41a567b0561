export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const RADIUS = { control: 12, card: 16, sheet: 24, pill: 999 } as const;

/** Minimum width and height of anything that can be tapped, in points. */
export const TOUCH_TARGET_SIZE = 44;

/** Excludes the bottom safe-area inset. */
export const TAB_BAR_HEIGHT = 56;

/** Caps the system text size in bars and overlays that cannot scroll vertically. */
export const COMPACT_MAX_FONT_SCALE = 1.4;
