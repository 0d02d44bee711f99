import { format } from 'date-fns/format';
import { useLocalSearchParams } from 'expo-router';
import { formatConditions } from '../../domain/conditions-format.js';
import { buildSessionCard } from '../../domain/session-cards.js';
import { useDeleteSession, useSessionPage } from '../../hooks/use-sessions.js';
import { navigateBack } from '../../services/navigation.js';
import { showSuccessToast } from '../../services/toast.js';
import { requestConfirmation } from '../../store/confirmation-store.js';
import { useSettingsStore } from '../../store/settings-store.js';
import { openSharePreview } from '../../store/share-store.js';
import { Footnote } from '../conditions/footnote.jsx';
import { Button } from '../shared/button.jsx';
import { RowGroup } from '../shared/card.jsx';
import { IconButton } from '../shared/icon-button.jsx';
import { IconTile } from '../shared/icon-tile.jsx';
import { ListRow } from '../shared/list-row.jsx';
import { Screen, ScreenBody } from '../shell/screen.jsx';
import { BackButton } from '../shell/screen-header.jsx';
import { MissingSessionScreen } from './missing-session-screen.jsx';
import { RepList } from './rep-list.jsx';
import { SessionTargetCard } from './session-target-card.jsx';

export function SessionDetailScreen() {
  const { id, pageIndex } = useLocalSearchParams();
  const tempUnit = useSettingsStore((state) => state.tempUnit);
  const { data: sessions, isPending } = useSessionPage(Number(pageIndex));
  const session = sessions?.find((candidate) => candidate.id === id);
  const deleteMutation = useDeleteSession(() => {
    showSuccessToast('Session deleted');
    navigateBack();
  });
  if (!session) return <MissingSessionScreen title="Session" isLoading={isPending} />;

  async function deleteSession() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this session?',
      message: 'Its rep times can’t be recovered.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(session);
  }

  return (
    <Screen
      title="Session"
      leading={<BackButton />}
      actions={
        <IconButton label="Delete session" icon="trash-can-outline" onPress={deleteSession} />
      }
      footer={
        <Button
          label="Share session"
          icon="share-variant-outline"
          onPress={() => openSharePreview(buildSessionCard(session, tempUnit))}
        />
      }
    >
      <ScreenBody>
        <SessionTargetCard session={session} />
        <RowGroup>
          <ListRow
            title={format(session.date, 'EEE, MMM d, yyyy · h:mm a')}
            subtitle={
              session.conditions
                ? formatConditions(session.conditions, tempUnit)
                : 'Not adjusted for heat'
            }
            leading={<IconTile icon="calendar-outline" tone="muted" />}
          />
        </RowGroup>
        <RepList session={session} />
        <Footnote conditions={session.conditions} />
      </ScreenBody>
    </Screen>
  );
}
