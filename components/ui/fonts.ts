export const FONT_SOURCES = {
  'HodiSans-Regular': require('@/assets/fonts/HodiSans-Regular.ttf'),
  'HodiSans-SemiBold': require('@/assets/fonts/HodiSans-SemiBold.ttf'),
  'HodiSans-Bold': require('@/assets/fonts/HodiSans-Bold.ttf'),
};

/** For SVG and chart labels, which take no class names. */
export const FONT_FAMILIES = { regular: 'HodiSans-Regular', strong: 'HodiSans-SemiBold' } as const;
