export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radius = { sm: 6, md: 14, lg: 22, pill: 999 };

export const TOUCH_TARGET = 48;
