export const RADIUS = { field: 14, card: 20, sheet: 26, pill: 999 };

export const SCREEN_MARGIN = 16;
export const MIN_TOUCH_SIZE = 44;
export const FIELD_HEIGHT = 52;

/** The space that a tab's content leaves free for the floating tab bar. */
export const TAB_BAR_CLEARANCE = 108;
