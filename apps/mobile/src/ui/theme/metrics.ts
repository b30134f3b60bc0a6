export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { sm: 8, md: 16, full: 999 };
export const MIN_TOUCH_SIZE = 48;

/** For text in a space that cannot grow, such as a chart axis, the inside of a ring or a fixed header. */
export const MAX_CONSTRAINED_FONT_SCALE = 1.3;
