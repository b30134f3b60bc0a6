export { applyOpacity } from './colors';
export type { AccentName, ColorName, Palette } from './create-theme';
export * from './metrics';
export * from './theme-provider';
export * from './tracker-styles';
export * from './typography';
