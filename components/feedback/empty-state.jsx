import { View } from 'react-native';
import { AppText } from '../shared/app-text.jsx';
import { IconTile } from '../shared/icon-tile.jsx';

/** An empty, error or offline state. `children` are the buttons for the next action. */
export function EmptyState({ icon, tone, title, message, children }) {
  return (
    <View className="w-full max-w-[340px] grow items-center justify-center gap-4 self-center py-8">
      <IconTile icon={icon} tone={tone} size="large" />
      <View className="w-full gap-1">
        <AppText variant="title" headingLevel={2} className="text-center">
          {title}
        </AppText>
        <AppText tone="muted" className="text-center">
          {message}
        </AppText>
      </View>
      {children && <View className="w-full max-w-[280px] gap-2.5 pt-1">{children}</View>}
    </View>
  );
}
