import { View } from 'react-native';
import { AppText } from './app-text.jsx';

/** A headline and the sentence below it. */
export function Intro({ title, message }) {
  return (
    <View className="gap-1.5 py-1">
      <AppText variant="statistic" headingLevel={2}>
        {title}
      </AppText>
      <AppText tone="muted">{message}</AppText>
    </View>
  );
}
