import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useProfile } from '../../hooks/use-account.js';
import { useAuth } from '../../hooks/use-auth.js';
import { BrandLogo } from '../brand/brand-logo.jsx';
import { AppText } from '../shared/app-text.jsx';
import { Icon } from '../shared/icon.jsx';
import { Touchable } from '../shared/touchable.jsx';
import { DRAWER_ENTRIES } from './drawer-catalog.js';

function DrawerRow({ label, icon, isActive, onPress }) {
  return (
    <Touchable
      role="link"
      label={label}
      aria-current={isActive && 'page'}
      accessibilityState={{ selected: isActive }}
      className={`min-h-12 flex-row items-center gap-3 rounded-[12px] border-l-4 px-2.5 ${isActive ? 'border-primary bg-tint' : 'border-transparent'}`}
      onPress={onPress}
    >
      <Icon name={icon} size={24} tone={isActive ? 'accent' : 'muted'} />
      <AppText variant="bodyStrong" tone={isActive ? 'accent' : 'text'}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function DrawerMenu({ state, navigation }) {
  const insets = useSafeAreaInsets();
  const { isSignedIn } = useAuth();
  const { data: profile } = useProfile();
  const entries = DRAWER_ENTRIES.filter(({ needsSignIn }) => isSignedIn || !needsSignIn);
  const activeName = state.routes[state.index].name;

  function openEntry(name) {
    navigation.closeDrawer();
    navigation.navigate(name);
  }

  return (
    <View
      role="navigation"
      className="flex-1"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <View className="gap-1 border-b border-border px-5 pb-4 pt-6">
        <BrandLogo />
        <AppText variant="caption" tone="muted">
          {profile?.teamName || 'Heat-adjusted training paces'}
        </AppText>
      </View>
      <ScrollView contentContainerClassName="gap-1.5 p-3">
        {entries.map(({ name, label, icon }) => (
          <DrawerRow
            key={name}
            label={label}
            icon={icon}
            isActive={name === activeName}
            onPress={() => openEntry(name)}
          />
        ))}
      </ScrollView>
      <View className="flex-row items-center gap-1.5 p-5">
        <Icon name="shield-lock-outline" size={16} />
        <AppText variant="caption" tone="muted" className="shrink">
          No tracking. No ads.
        </AppText>
      </View>
    </View>
  );
}
