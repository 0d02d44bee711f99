import { View } from 'react-native';
import { AppText } from './app-text.jsx';
import { Icon } from './icon.jsx';
import { SOFT_FILL_CLASSES } from './icon-tile.jsx';

export function Badge({ label, icon, tone = 'accent' }) {
  return (
    <View
      className={`flex-row items-center justify-center gap-1 rounded-full px-2.5 py-1.5 ${SOFT_FILL_CLASSES[tone]}`}
    >
      {icon && <Icon name={icon} size={15} tone={tone} />}
      <AppText variant="captionStrong" tone={tone} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
