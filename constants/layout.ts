export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 };
export const GUTTER = 20;
export const RADIUS = { input: 8, card: 12, group: 16, pill: 999 };
/** The least that a thumb needs. */
export const TARGET = 44;
