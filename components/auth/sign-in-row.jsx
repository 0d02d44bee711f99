import { router } from 'expo-router';
import { useProfile } from '../../hooks/use-account.js';
import { useAuth } from '../../hooks/use-auth.js';
import { Icon } from '../shared/icon.jsx';
import { IconTile } from '../shared/icon-tile.jsx';
import { ListRow } from '../shared/list-row.jsx';

/** Signs in or out, whichever applies. */
export function SignInRow() {
  const { isSignedIn, signOut } = useAuth();
  const { data: profile } = useProfile();

  return isSignedIn ? (
    <ListRow
      title="Sign out"
      subtitle={profile?.email}
      leading={<IconTile icon="logout" tone="muted" />}
      onPress={signOut}
    />
  ) : (
    <ListRow
      title="Sign in"
      subtitle="Optional. Needed only for roster links."
      leading={<IconTile icon="login" />}
      trailing={<Icon name="chevron-right" />}
      onPress={() => router.push('/sign-in')}
    />
  );
}
