import { View } from 'react-native';
import { AppText } from './app-text.jsx';

/** A large value above its label. */
export function Statistic({ value, label, tone, variant = 'figure' }) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`}>
      <AppText variant={variant} tone={tone}>
        {value}
      </AppText>
      <AppText variant="caption" tone="muted">
        {label}
      </AppText>
    </View>
  );
}
