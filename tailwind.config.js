const {mapValues} = require('es-toolkit');
const defaults = require('tailwindcss/defaultTheme');
const {palettes} = require('./src/shared/theme/palette');

// The text-size setting changes `rem`, so only type is measured in it.
const inPoints = scale =>
  mapValues(scale, size =>
    size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size,
  );

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: {relative: true, files: ['./src/**/*.{ts,tsx}']},
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Outranks react-native-web's own rules in a browser.
  important: 'html',
  // A phone picks a weight by its font file, so `font-bold` names a family.
  corePlugins: {fontWeight: false},
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapValues(palettes.light, (_, token) => `var(--${token})`),
    },
    spacing: inPoints(defaults.spacing),
    borderRadius: inPoints(defaults.borderRadius),
    extend: {
      fontFamily: {
        normal: 'Roboto-Regular',
        medium: 'Roboto-Medium',
        bold: 'Roboto-Bold',
        black: 'Roboto-Black',
      },
      // Tighter than Tailwind's, as names and places often take a second line.
      fontSize: {
        base: ['1rem', '1.375rem'],
        lg: ['1.125rem', '1.5rem'],
        xl: ['1.25rem', '1.625rem'],
        '2xl': ['1.5rem', '1.875rem'],
      },
      letterSpacing: {widest: '1.1px'},
      boxShadow: {
        sm: '0px 3px 10px rgba(17, 27, 36, 0.06)',
        lg: '0px 4px 16px rgba(17, 27, 36, 0.2)',
      },
      elevation: {sm: 1, lg: 6},
    },
  },
};
