import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { AppText } from '../shared/app-text.jsx';
import { Icon } from '../shared/icon.jsx';
import { Overlay } from '../shared/overlay.jsx';

function ToastCard({ icon, tone, message }) {
  return (
    <View
      role="status"
      className="min-h-11 max-w-[70%] flex-row items-center gap-2 rounded-[22px] border border-border bg-raised px-4 py-2"
    >
      <Icon name={icon} tone={tone} />
      <AppText variant="label" className="shrink">
        {message}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG = {
  success: ({ text1 }) => <ToastCard icon="check-circle" tone="accent" message={text1} />,
  error: ({ text1 }) => <ToastCard icon="alert-circle" tone="danger" message={text1} />,
};

/** Shows toasts over the header's title, where they cover no control. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Overlay>
      <Toast config={TOAST_CONFIG} topOffset={insets.top + 4} />
    </Overlay>
  );
}
