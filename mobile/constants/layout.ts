export const SPACING = { tight: 4, gap: 8, medium: 12, gutter: 16, section: 24 } as const;

export const RADII = { control: 12, card: 16, group: 20, sheet: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Below this window width, marks and labels shrink to leave room for names. */
export const COMPACT_LAYOUT_WIDTH = 360;

/** From this window width, the tab bar becomes a side rail and games form a grid. */
export const WIDE_LAYOUT_WIDTH = 900;

/** From this window width, a page with a sidebar has two columns. */
export const SPLIT_LAYOUT_WIDTH = 1080;

export const SIDE_RAIL_WIDTH = 96;

export const CONTENT_WIDTHS = { narrow: 480, regular: 760, wide: 1200, full: "100%" } as const;
export type ContentWidth = keyof typeof CONTENT_WIDTHS;

/** The largest system text scale that text in rows of fixed height follows. */
export const MAX_COMPACT_FONT_SCALE = 1.3;
