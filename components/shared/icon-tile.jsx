import { View } from 'react-native';
import { Icon } from './icon.jsx';

export const SOFT_FILL_CLASSES = {
  accent: 'bg-tint',
  muted: 'bg-raised',
  cold: 'bg-coldSoft',
  mild: 'bg-mildSoft',
  warm: 'bg-warmSoft',
  hot: 'bg-hotSoft',
  danger: 'bg-dangerSoft',
};

const SIZES = {
  medium: { boxClass: 'h-10 w-10 rounded-[12px]', iconSize: 22 },
  large: { boxClass: 'h-16 w-16 rounded-[20px]', iconSize: 32 },
};

export function IconTile({ icon, tone = 'accent', size = 'medium' }) {
  const { boxClass, iconSize } = SIZES[size];
  return (
    <View className={`items-center justify-center ${boxClass} ${SOFT_FILL_CLASSES[tone]}`}>
      <Icon name={icon} size={iconSize} tone={tone} />
    </View>
  );
}
