import { View } from 'react-native';
import { RowGroup } from '../shared/card.jsx';

/** Holds the layout of `rowCount` list rows while they load. */
export function SkeletonRows({ label, rowCount }) {
  return (
    <RowGroup accessible role="progressbar" aria-label={label}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="h-16 flex-row items-center gap-3 px-3">
          <View className="h-10 w-10 rounded-[12px] bg-raised" />
          <View className="flex-1 gap-2">
            <View className="h-3.5 w-1/2 rounded-full bg-raised" />
            <View className="h-2.5 w-3/4 rounded-full bg-raised" />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}
