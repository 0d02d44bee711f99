import { format } from 'date-fns/format';
import { router } from 'expo-router';
import { useState } from 'react';
import { formatCount } from '../../domain/text.js';
import { useAccountMutation } from '../../hooks/use-account.js';
import { useCopyLink } from '../../hooks/use-copy-link.js';
import { revokeRoster, updateRoster } from '../../services/rosters.js';
import { showErrorToast, showSuccessToast } from '../../services/toast.js';
import { requestConfirmation } from '../../store/confirmation-store.js';
import { useRosterStore } from '../../store/roster-store.js';
import { Spinner } from '../feedback/spinner.jsx';
import { ActionSheet } from '../shared/action-sheet.jsx';
import { RowGroup } from '../shared/card.jsx';
import { Icon } from '../shared/icon.jsx';
import { IconTile } from '../shared/icon-tile.jsx';
import { ListRow } from '../shared/list-row.jsx';
import { SectionHeading } from '../shared/section-heading.jsx';

function LinkRow({ link }) {
  const athletes = useRosterStore((state) => state.athletes);
  const copyLink = useCopyLink();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const updateMutation = useAccountMutation((api) => updateRoster(api, link.slug, athletes), {
    onSuccess: () => showSuccessToast('Link updated'),
    onError: () => showErrorToast('Couldn’t update the link. Try again.'),
  });
  const revokeMutation = useAccountMutation((api) => revokeRoster(api, link.slug), {
    onSuccess: () => showSuccessToast('Link revoked'),
    onError: () => showErrorToast('Couldn’t revoke the link. Try again.'),
  });
  const isBusy = updateMutation.isPending || revokeMutation.isPending;

  async function confirmRevocation() {
    const isConfirmed = await requestConfirmation({
      title: 'Revoke this link?',
      message: 'It stops working for everyone, and its roster is erased from the server.',
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    if (isConfirmed) revokeMutation.mutate();
  }

  const actions = [
    {
      label: 'Copy link',
      description: link.url,
      icon: 'content-copy',
      onPress: () => copyLink(link.url),
    },
    {
      label: 'Update with current roster',
      description: formatCount(athletes.length, 'athlete'),
      icon: 'sync',
      onPress: updateMutation.mutate,
    },
    { label: 'Revoke', icon: 'link-variant-off', isDestructive: true, onPress: confirmRevocation },
  ];

  return (
    <>
      <ListRow
        title={formatCount(link.athleteCount, 'athlete')}
        subtitle={`${link.slug} · updated ${format(link.updatedAt, 'MMM d, yyyy')}`}
        leading={<IconTile icon="link-variant" />}
        trailing={isBusy ? <Spinner /> : <Icon name="dots-vertical" size={24} />}
        disabled={isBusy}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <ActionSheet title="Roster link" actions={actions} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}

export function LinkList({ links }) {
  return (
    <>
      <SectionHeading>Published links</SectionHeading>
      <RowGroup>
        {links.map((link) => (
          <LinkRow key={link.slug} link={link} />
        ))}
        <ListRow
          title="Publish a link"
          subtitle={links.length === 0 && 'No roster of yours is online'}
          tone="accent"
          leading={<IconTile icon="plus" />}
          trailing={<Icon name="chevron-right" />}
          onPress={() => router.push('/import-export')}
        />
      </RowGroup>
    </>
  );
}
