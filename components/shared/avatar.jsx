import { View } from 'react-native';
import { getInitials } from '../../domain/athlete.js';
import { AppText } from './app-text.jsx';
import { Icon } from './icon.jsx';

/** The initials of `name`, or a person icon without one. */
export function Avatar({ name }) {
  return (
    <View
      aria-hidden
      className="h-10 w-10 items-center justify-center rounded-full bg-tint narrow:hidden"
    >
      {name ? (
        <AppText variant="initials" tone="accent">
          {getInitials(name)}
        </AppText>
      ) : (
        <Icon name="run" size={22} tone="accent" />
      )}
    </View>
  );
}
