const path = require('node:path');
const defaultTheme = require('tailwindcss/defaultTheme');
const palette = require('./src/theme/palette.json');

// ThemeScope sets these variables, so one class serves both themes.
const themedColors = Object.fromEntries(Object.keys(palette.light).map((name) => [name, `var(--${name})`]));

// In pixels, so that a browser's text size enlarges only the text, as a phone's does.
const spacing = Object.fromEntries(
  Object.entries(defaultTheme.spacing).map(([name, length]) => [
    name,
    length.endsWith('rem') ? `${parseFloat(length) * 16}px` : length,
  ]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, '{src,platform}/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    spacing,
    colors: { transparent: 'transparent', ...palette.fixed, ...themedColors },
    // Android cannot pick a weight within a custom family, so each weight is a family.
    fontFamily: { regular: 'Figtree_400Regular', strong: 'Figtree_700Bold' },
  },
};
