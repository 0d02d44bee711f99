const path = require('node:path');
const defaultTheme = require('tailwindcss/defaultTheme');
const { FONT_FAMILIES, PALETTES, TEXT_SIZES } = require('./theme/tokens.js');

function mapValues(object, transform) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, transform(value, key)]),
  );
}

const convertToRem = (pixels) => `${pixels / 16}rem`;
const convertToPixels = (length) =>
  length.endsWith('rem') ? `${parseFloat(length) * 16}px` : length;

module.exports = {
  content: [path.join(__dirname, '{components,providers}/**/*.{js,jsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapValues(PALETTES.light, (_, name) => `var(--color-${name})`),
    },
    // The smallest phones drop decoration to keep their rows on one line.
    screens: { narrow: { max: '359px' } },
    fontFamily: FONT_FAMILIES,
    // Text is in rem and spacing in pixels, so a browser's text size scales text alone, as a
    // phone's does.
    fontSize: mapValues(TEXT_SIZES, (sizes) => sizes.map(convertToRem)),
    spacing: mapValues(defaultTheme.spacing, convertToPixels),
    extend: { maxWidth: { content: '640px' } },
  },
  plugins: [
    // NativeWind drops `font-variant-numeric` on a phone.
    ({ addUtilities }) => addUtilities({ '.tabular-nums': { '-rn-font-variant': 'tabular-nums' } }),
  ],
};
