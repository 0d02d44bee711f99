import { router } from 'expo-router';
import { useAccountMutation } from '../../hooks/use-account.js';
import { useAuth } from '../../hooks/use-auth.js';
import { useCopyLink } from '../../hooks/use-copy-link.js';
import { publishRoster } from '../../services/rosters.js';
import { requestConfirmation } from '../../store/confirmation-store.js';
import { useRosterStore } from '../../store/roster-store.js';
import { useSettingsStore } from '../../store/settings-store.js';
import { FieldError } from '../forms/field-error.jsx';
import { AppText } from '../shared/app-text.jsx';
import { Button } from '../shared/button.jsx';
import { Card } from '../shared/card.jsx';

/** Asks once, before the first roster is published. */
async function obtainPublishConsent() {
  const { hasPublishConsent, updateSettings } = useSettingsStore.getState();
  if (hasPublishConsent) return true;
  const isConfirmed = await requestConfirmation({
    title: 'Publish this roster?',
    message:
      'Anyone with the link sees your athletes’ names, groups and PRs. You can revoke it at any time in Profile.',
    confirmLabel: 'Publish',
  });
  updateSettings({ hasPublishConsent: isConfirmed });
  return isConfirmed;
}

function getMessage({ error, data: link }, isSignedIn) {
  if (!isSignedIn) {
    return 'Sign in to give assistants a link to the roster and its paces. They need no app or account.';
  }
  if (error?.code === 'link_limit_reached') {
    return 'You have the most links an account can hold. Revoke one in Profile.';
  }
  if (error) return 'Couldn’t publish the roster, so nothing was copied.';
  if (link) return `Published at ${link.url}. Update or revoke it in Profile.`;
  return 'Assistants see the roster and its paces in a browser. They need no app or account.';
}

export function PublishCard() {
  const athletes = useRosterStore((state) => state.athletes);
  const { isSignedIn } = useAuth();
  const copyLink = useCopyLink();
  const mutation = useAccountMutation(publishRoster, { onSuccess: ({ url }) => copyLink(url) });
  const hasFailed = isSignedIn && mutation.isError;
  const message = getMessage(mutation, isSignedIn);

  async function publishAndCopy() {
    const isAlreadyPublished = mutation.isSuccess && mutation.variables === athletes;
    if (!isSignedIn) router.push('/sign-in');
    else if (isAlreadyPublished) copyLink(mutation.data.url);
    else if (await obtainPublishConsent()) mutation.mutate(athletes);
  }

  return (
    <Card icon="link-variant" title="Roster link">
      {hasFailed ? (
        <FieldError message={message} variant="paragraph" />
      ) : (
        <AppText variant="paragraph" tone="muted">
          {message}
        </AppText>
      )}
      <Button
        label={hasFailed ? 'Try again' : 'Copy link'}
        icon={hasFailed ? 'refresh' : 'content-copy'}
        variant="secondary"
        disabled={athletes.length === 0}
        isLoading={mutation.isPending}
        onPress={publishAndCopy}
      />
    </Card>
  );
}
