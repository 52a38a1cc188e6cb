export const PAGE_MARGIN = 16;
export const ROW_HEIGHT = 50;
export const MIN_TOUCH_SIZE = 44;
export const ROUND_BUTTON_SIZE = 45;
export const MAX_FORM_WIDTH = 640;

/** The height of the tab bar and of the action bar at the default text size. */
export const FLOATING_BAR_HEIGHT = 64;

/** The height of the fade under a header. Scrolled content starts below it. */
export const HEADER_FADE_HEIGHT = 12;

export const ANIMATION_DURATION_MS = 220;
export const DOUBLE_TAP_INTERVAL_MS = 300;
export const MAX_FONT_SCALE = 2;
