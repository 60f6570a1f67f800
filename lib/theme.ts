import colors from './colors.json';

export const COLORS = colors;

export type ColorName = keyof typeof colors;
