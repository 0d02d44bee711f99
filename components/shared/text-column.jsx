import { useWindowDimensions, View } from 'react-native';
import { DEFAULT_MAX_FONT_SCALE } from './app-text.jsx';

const BASES = {
  narrow: { basisClass: 'basis-[5.5rem]', basisPixels: 88 },
  wide: { basisClass: 'basis-[8rem]', basisPixels: 128 },
};

/**
 * The growing text of a `flex-row flex-wrap` row. Its basis follows the user's text size, so at a
 * large size the row's other content moves to the next line instead of squeezing it.
 */
export function TextColumn({ basis = 'wide', className = '', children }) {
  const { fontScale } = useWindowDimensions();
  const { basisClass, basisPixels } = BASES[basis];
  // A phone does not scale rem.
  const scaledStyle =
    fontScale > 1
      ? { flexBasis: basisPixels * Math.min(fontScale, DEFAULT_MAX_FONT_SCALE) }
      : undefined;
  // Not `shrink`: Yoga ignores the basis of a row's only child that both grows and shrinks.
  return (
    <View className={`max-w-full grow ${basisClass} ${className}`} style={scaledStyle}>
      {children}
    </View>
  );
}
