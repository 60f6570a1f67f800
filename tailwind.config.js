const colors = require('./lib/colors.json');

/** Spacing is a fixed 4 dp grid. Only type is sized in rem, so only type follows the system font size. */
const spacing = Object.fromEntries(Array.from({ length: 129 }, (_, index) => [index / 2, `${index * 2}px`]));

function createFontSize(size, lineHeight) {
  return [`${size / 16}rem`, `${lineHeight / 16}rem`];
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['{app,components}/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent', white: '#FFFFFF', black: '#000000' },
    spacing: { ...spacing, px: '1px' },
    borderRadius: { none: '0px', input: '12px', card: '16px', hero: '20px', sheet: '28px', full: '9999px' },
    fontSize: {
      display: createFontSize(32, 40),
      title: createFontSize(28, 36),
      header: createFontSize(24, 30),
      measurement: createFontSize(22, 28),
      section: createFontSize(17, 23),
      body: createFontSize(16, 22),
      secondary: createFontSize(14, 20),
      chip: createFontSize(13, 18),
      caption: createFontSize(12, 16),
      // No line height: with one, iOS draws a text input's text off-centre.
      input: '1rem',
      'input-large': '1.375rem',
    },
    extend: {
      fontFamily: {
        regular: ['HodiSans-Regular'],
        strong: ['HodiSans-SemiBold'],
        heading: ['HodiSans-Bold'],
      },
    },
  },
};
