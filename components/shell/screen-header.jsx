import { useNavigation } from 'expo-router';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { navigateBack } from '../../services/navigation.js';
import { BrandLogo } from '../brand/brand-logo.jsx';
import { AppText } from '../shared/app-text.jsx';
import { IconButton } from '../shared/icon-button.jsx';

export function MenuButton() {
  const navigation = useNavigation();
  return <IconButton label="Open menu" icon="menu" onPress={() => navigation.openDrawer()} />;
}

export function BackButton() {
  return <IconButton label="Back" icon="arrow-left" onPress={navigateBack} />;
}

/** Shows the logo in place of a missing `title`. `leading` and `actions` are icon buttons. */
export function ScreenHeader({ title, leading, actions }) {
  const insets = useSafeAreaInsets();
  return (
    <View className="border-b border-border bg-card" style={{ paddingTop: insets.top }}>
      <View className="min-h-[52px] flex-row items-center px-1.5">
        <View className="min-w-[88px] flex-1 flex-row">{leading}</View>
        {title ? (
          <AppText variant="headerTitle" headingLevel={1} numberOfLines={1} className="shrink">
            {title}
          </AppText>
        ) : (
          <BrandLogo headingLevel={1} />
        )}
        <View className="min-w-[88px] flex-1 flex-row justify-end">{actions}</View>
      </View>
    </View>
  );
}
