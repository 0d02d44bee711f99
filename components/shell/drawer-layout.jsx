import { Drawer } from 'expo-router/drawer';
import { DrawerMenu } from './drawer-menu.jsx';

const SCREEN_OPTIONS = {
  headerShown: false,
  drawerType: 'front',
  drawerStyle: { width: 276, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  overlayAccessibilityLabel: 'Close menu',
};

export function DrawerLayout() {
  return (
    <Drawer
      backBehavior="history"
      screenOptions={SCREEN_OPTIONS}
      drawerContent={(props) => <DrawerMenu {...props} />}
    />
  );
}
