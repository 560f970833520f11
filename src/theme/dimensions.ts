export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { control: 12, button: 16, card: 20, sheet: 28, full: 999 } as const;

export const MIN_TOUCH_TARGET = 44;

/** Keeps lines readable on tablets. */
export const MAX_CONTENT_WIDTH = 600;
