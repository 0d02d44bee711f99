import { View } from 'react-native';
import { Badge } from '../shared/badge.jsx';

export const VERDICT_STYLES = {
  hit: { label: 'Hit', icon: 'check', tone: 'accent' },
  hot: { label: 'Hot', icon: 'fire', tone: 'hot' },
  cold: { label: 'Cold', icon: 'snowflake', tone: 'cold' },
};

export function VerdictBadge({ verdict }) {
  return (
    <View className="min-w-[68px]">
      <Badge {...VERDICT_STYLES[verdict]} />
    </View>
  );
}
