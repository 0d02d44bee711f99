const SOFT_ALPHA_HEX = '1f';

const DARK_COLORS = {
  page: '#0c0f12',
  card: '#14191d',
  raised: '#1f252a',
  border: '#293138',
  text: '#f5f7f8',
  muted: '#9ba8b3',
  primary: '#9bd444',
  onPrimary: '#10140c',
  accent: '#9bd444',
  tint: '#1f2b18',
  cold: '#5cc2f2',
  mild: '#5fd3a5',
  warm: '#f7c548',
  hot: '#ff9448',
  danger: '#ff7070',
  coldFill: '#5cc2f2',
  mildFill: '#5fd3a5',
  warmFill: '#f7c548',
  hotFill: '#ff9448',
  dangerFill: '#ff7070',
  backdrop: '#000000a6',
};

const LIGHT_COLORS = {
  page: '#f4f1e8',
  card: '#ffffff',
  raised: '#efece3',
  border: '#ddd9cd',
  text: '#12171b',
  muted: '#55616b',
  primary: '#8fca3a',
  onPrimary: '#10140c',
  accent: '#3a6a10',
  tint: '#e8f2d2',
  cold: '#0a6a9e',
  mild: '#0d7350',
  warm: '#8a6100',
  hot: '#b04504',
  danger: '#bb1c24',
  // Chart fills are brighter than the status colours above, which need text contrast.
  coldFill: '#2196d3',
  mildFill: '#1fa576',
  warmFill: '#e0a410',
  hotFill: '#e8701a',
  dangerFill: '#d9363e',
  backdrop: '#12171b80',
};

/** Adds a translucent fill for each status colour: `hotSoft` for `hot`, and so on. */
function addSoftColors(colors) {
  const softEntries = ['cold', 'mild', 'warm', 'hot', 'danger'].map((name) => [
    `${name}Soft`,
    colors[`${name}Fill`] + SOFT_ALPHA_HEX,
  ]);
  return { ...colors, ...Object.fromEntries(softEntries) };
}

export const PALETTES = { dark: addSoftColors(DARK_COLORS), light: addSoftColors(LIGHT_COLORS) };

/** One family per weight, because a phone does not select a custom font by `fontWeight`. */
export const FONT_FAMILIES = {
  body: 'Barlow-Medium',
  strong: 'Barlow-SemiBold',
  display: 'BarlowSemiCondensed-Bold',
  wordmark: 'BarlowSemiCondensed-BoldItalic',
};

/** Font size and line height in pixels, before the user's text scale. */
export const TEXT_SIZES = {
  overline: [12, 16],
  caption: [13, 17],
  control: [14, 18],
  label: [15, 20],
  body: [16, 22],
  heading: [17, 22],
  title: [21, 26],
  figure: [26, 31],
  statistic: [32, 36],
  hero: [38, 42],
};

export const MOTION_DURATION_MS = 240;
