import { FONT_FAMILIES } from './tokens.js';

export const FONT_ASSETS = {
  [FONT_FAMILIES.body]: require('../assets/fonts/Barlow-Medium.ttf'),
  [FONT_FAMILIES.strong]: require('../assets/fonts/Barlow-SemiBold.ttf'),
  [FONT_FAMILIES.display]: require('../assets/fonts/BarlowSemiCondensed-Bold.ttf'),
  [FONT_FAMILIES.wordmark]: require('../assets/fonts/BarlowSemiCondensed-BoldItalic.ttf'),
};
