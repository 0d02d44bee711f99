import { Redirect } from 'expo-router';
import { useAccountMutation, useOwnLinks, useProfile } from '../../hooks/use-account.js';
import { useAuth } from '../../hooks/use-auth.js';
import { deleteAccount } from '../../services/profile.js';
import { showErrorToast, showSuccessToast } from '../../services/toast.js';
import { requestConfirmation } from '../../store/confirmation-store.js';
import { SignInRow } from '../auth/sign-in-row.jsx';
import { EmptyState } from '../feedback/empty-state.jsx';
import { SkeletonRows } from '../feedback/skeleton-rows.jsx';
import { Button } from '../shared/button.jsx';
import { RowGroup } from '../shared/card.jsx';
import { IconTile } from '../shared/icon-tile.jsx';
import { ListRow } from '../shared/list-row.jsx';
import { Screen, ScreenBody } from '../shell/screen.jsx';
import { MenuButton } from '../shell/screen-header.jsx';
import { LinkList } from './link-list.jsx';
import { ProfileForm } from './profile-form.jsx';

function AccountDetails() {
  const profileQuery = useProfile();
  const linksQuery = useOwnLinks();

  if (profileQuery.data && linksQuery.data) {
    return (
      <>
        <ProfileForm profile={profileQuery.data} />
        <LinkList links={linksQuery.data} />
      </>
    );
  }
  if (!profileQuery.isError && !linksQuery.isError) {
    return <SkeletonRows label="Loading your profile" rowCount={5} />;
  }
  return (
    <EmptyState
      icon="cloud-off-outline"
      tone="muted"
      title="Can’t reach your profile"
      message="Check your connection and try again."
    >
      <Button
        label="Try again"
        icon="refresh"
        onPress={() => Promise.all([profileQuery.refetch(), linksQuery.refetch()])}
      />
    </EmptyState>
  );
}

function DeleteAccountRow() {
  const { clearToken } = useAuth();
  const mutation = useAccountMutation(deleteAccount, {
    async onSuccess() {
      await clearToken();
      showSuccessToast('Account deleted');
    },
    onError: () => showErrorToast('Couldn’t delete the account. Try again.'),
  });

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete your account?',
      message:
        'Your email address and every link are erased from the server. The roster and sessions on this phone stay.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate();
  }

  return (
    <ListRow
      title="Delete account"
      tone="danger"
      leading={<IconTile icon="trash-can-outline" tone="danger" />}
      disabled={mutation.isPending}
      onPress={confirmDeletion}
    />
  );
}

export function ProfileScreen() {
  const { isSignedIn, isPending } = useAuth();
  if (!isSignedIn && !isPending) return <Redirect href="/settings" />;

  return (
    <Screen title="Profile" leading={<MenuButton />}>
      <ScreenBody>
        <AccountDetails />
        <RowGroup>
          <SignInRow />
          <DeleteAccountRow />
        </RowGroup>
      </ScreenBody>
    </Screen>
  );
}
