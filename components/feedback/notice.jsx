import { View } from 'react-native';
import { AppText } from '../shared/app-text.jsx';
import { Icon } from '../shared/icon.jsx';

const VARIANTS = {
  info: { boxClass: 'border-border bg-card', tone: 'text', defaultIcon: 'information-outline' },
  warning: { boxClass: 'border-warm bg-warmSoft', tone: 'warm', defaultIcon: 'alert' },
  danger: { boxClass: 'border-danger bg-dangerSoft', tone: 'danger', defaultIcon: 'alert-octagon' },
};

/** An inline message. `children` are its small buttons. */
export function Notice({ variant = 'info', icon, title, message, children }) {
  const { boxClass, tone, defaultIcon } = VARIANTS[variant];
  return (
    <View className="rounded-[16px] bg-card">
      <View className={`flex-row gap-3 rounded-[16px] border p-3 ${boxClass}`}>
        <Icon name={icon ?? defaultIcon} size={22} tone={tone} />
        <View className="flex-1 gap-2">
          <View accessible role="alert" aria-live="polite">
            {title && (
              <AppText variant="bodyStrong" tone={tone}>
                {title}
              </AppText>
            )}
            <AppText variant="paragraph">{message}</AppText>
          </View>
          {children && <View className="flex-row flex-wrap gap-2">{children}</View>}
        </View>
      </View>
    </View>
  );
}
