import createIconSet from '@expo/vector-icons/createIconSet';
import glyphMap from '../assets/fonts/icon-glyphs.json';

/** The Material Design Icons that the app uses. `npm run generate:icons` rebuilds the subset. */
export const IconSet = createIconSet(glyphMap, 'Icons', require('../assets/fonts/Icons.ttf'));
