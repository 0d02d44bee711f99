import { router } from 'expo-router';
import { IconButton } from '../shared/icon-button.jsx';
import { Screen } from '../shell/screen.jsx';
import { MenuButton } from '../shell/screen-header.jsx';

/** The frame of Log Session. `onDiscard`, if given, adds a discard action. */
export function LogFrame({ onDiscard, ...screenProps }) {
  return (
    <Screen
      title="Log Session"
      leading={<MenuButton />}
      actions={
        <>
          {onDiscard && (
            <IconButton label="Discard session" icon="trash-can-outline" onPress={onDiscard} />
          )}
          <IconButton label="History" icon="history" onPress={() => router.push('/history')} />
        </>
      }
      {...screenProps}
    />
  );
}
