import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StorageNotice } from '../feedback/storage-notice.jsx';
import { ScreenHeader } from './screen-header.jsx';

/** Keeps a focused field and its message clear of the footer, which sits on the keyboard. */
const FOCUSED_FIELD_CLEARANCE = 130;

/** The frame of every screen. `footer` holds the main actions, usually in a ButtonRow. */
export function Screen({ title, leading, actions, footer, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View role="main" className="flex-1 bg-page">
      <ScreenHeader title={title} leading={leading} actions={actions} />
      <StorageNotice />
      <View className="flex-1" style={{ paddingBottom: footer ? 0 : insets.bottom }}>
        {children}
      </View>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View className="border-t border-border bg-card" style={{ paddingBottom: insets.bottom }}>
            <View className="w-full max-w-content self-center px-4 py-2.5">{footer}</View>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

/** The scrolling body of a screen that has no long list. */
export function ScreenBody({ children, ...scrollProps }) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_CLEARANCE}
      contentContainerStyle={{ flexGrow: 1 }}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
    >
      <View className="w-full max-w-content grow gap-3 self-center px-4 py-3">{children}</View>
    </KeyboardAwareScrollView>
  );
}
