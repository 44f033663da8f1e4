const path = require('node:path');
const palette = require('./src/theme/palette.json');

// ThemeScope sets these variables, so one class serves both themes.
const themedColors = Object.fromEntries(Object.keys(palette.light).map((name) => [name, `var(--${name})`]));

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, '{src,platform}/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...palette.fixed, ...themedColors },
    // Android cannot pick a weight within a custom family, so each weight is a family.
    fontFamily: { regular: 'Figtree_400Regular', strong: 'Figtree_700Bold' },
  },
};
