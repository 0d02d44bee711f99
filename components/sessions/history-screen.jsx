import { router } from 'expo-router';
import { useState } from 'react';
import { formatSessionDetails } from '../../domain/session-format.js';
import { ALL_RUNNERS, useSessionHistory } from '../../hooks/use-sessions.js';
import { useAthlete } from '../../store/roster-store.js';
import { EmptyState } from '../feedback/empty-state.jsx';
import { SkeletonRows } from '../feedback/skeleton-rows.jsx';
import { SelectButton } from '../forms/select-field.jsx';
import { AthletePickerSheet } from '../roster/athlete-picker-sheet.jsx';
import { Button } from '../shared/button.jsx';
import { CardList } from '../shared/card-list.jsx';
import { IconTile } from '../shared/icon-tile.jsx';
import { Screen } from '../shell/screen.jsx';
import { BackButton } from '../shell/screen-header.jsx';
import { SessionRow } from './session-row.jsx';

const FILTER_OPTIONS = [
  { value: ALL_RUNNERS, label: 'Everyone', leading: <IconTile icon="account-group" /> },
  { value: null, label: 'You' },
];

function openSession({ id, pageIndex }) {
  router.push({ pathname: '/session', params: { id, pageIndex } });
}

function renderRow(session) {
  return (
    <SessionRow session={session} subtitle={formatSessionDetails(session)} onPress={openSession} />
  );
}

function EmptyHistory({ query }) {
  if (query.isPending) return <SkeletonRows label="Loading sessions" rowCount={6} />;
  if (query.isError) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="Couldn’t open the history"
        message="Your sessions are still on this phone."
      >
        <Button label="Try again" onPress={query.refetch} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="history"
      title="No sessions yet"
      message="Sessions that you log or time appear here."
    >
      <Button label="Log a session" icon="timer-outline" onPress={() => router.dismissTo('/log')} />
    </EmptyState>
  );
}

export function HistoryScreen() {
  const [athleteId, setAthleteId] = useState(ALL_RUNNERS);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const athlete = useAthlete(athleteId);
  const query = useSessionHistory(athleteId);
  const filterLabel =
    athlete?.name ?? FILTER_OPTIONS.find(({ value }) => value === athleteId)?.label;

  return (
    <Screen title="History" leading={<BackButton />}>
      <CardList
        items={query.data ?? []}
        renderRow={renderRow}
        header={
          <SelectButton
            label="Athlete"
            valueLabel={filterLabel}
            onPress={() => setIsPickerOpen(true)}
          />
        }
        empty={<EmptyHistory query={query} />}
        onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
      />
      {isPickerOpen && (
        <AthletePickerSheet
          title="Show sessions of"
          leadingOptions={FILTER_OPTIONS}
          value={athleteId}
          onChange={setAthleteId}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
