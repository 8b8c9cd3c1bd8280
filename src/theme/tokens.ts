export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const RADIUS = { page: 3, badge: 6, input: 8, card: 12, fab: 16, sheet: 28, full: 999 } as const;

export const MIN_TOUCH_TARGET = 48;

/** Caps text scaling in headers and tab bars, which cannot scroll. */
export const MAX_BAR_FONT_SCALE = 1.3;

/** Caps text scaling in large headings, so that a long word still fits a narrow phone. */
export const MAX_HEADING_FONT_SCALE = 1.5;
