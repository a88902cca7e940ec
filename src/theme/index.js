export { colors } from './colors';
export { charcoalTheme, lightTheme } from './paperThemes';
export { radius, space, TOUCH_TARGET } from './spacing';
export { FONT_ASSETS, fonts } from './typography';
