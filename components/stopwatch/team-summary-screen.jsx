import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { summarizeReps } from '../../domain/session.js';
import { buildTeamCard } from '../../domain/session-cards.js';
import { formatSessionResult, formatTeamDetails } from '../../domain/session-format.js';
import { useSessionPage } from '../../hooks/use-sessions.js';
import { useSettingsStore } from '../../store/settings-store.js';
import { openSharePreview } from '../../store/share-store.js';
import { MissingSessionScreen } from '../sessions/missing-session-screen.jsx';
import { SessionRow } from '../sessions/session-row.jsx';
import { Button } from '../shared/button.jsx';
import { ButtonRow } from '../shared/button-row.jsx';
import { Card } from '../shared/card.jsx';
import { CardList } from '../shared/card-list.jsx';
import { Statistic } from '../shared/statistic.jsx';
import { Screen } from '../shell/screen.jsx';
import { BackButton } from '../shell/screen-header.jsx';

const TITLE = 'Workout saved';

const renderRow = (session) => (
  <SessionRow session={session} subtitle={formatSessionResult(session)} />
);

function TeamTotals({ sessions }) {
  const { hitCount, hotCount, coldCount } = summarizeReps(sessions);
  return (
    <Card icon="flag-checkered" title={formatTeamDetails(sessions)}>
      <View className="flex-row flex-wrap justify-between gap-2 pr-2">
        <Statistic variant="statistic" label="Athletes" value={sessions.length} />
        <Statistic variant="statistic" label="Reps hit" tone="accent" value={hitCount} />
        <Statistic variant="statistic" label="Hot" tone="hot" value={hotCount} />
        <Statistic variant="statistic" label="Cold" tone="cold" value={coldCount} />
      </View>
    </Card>
  );
}

/** The sessions of one team workout, which share a page and a `date`. */
export function TeamSummaryScreen() {
  const { date, pageIndex } = useLocalSearchParams();
  const tempUnit = useSettingsStore((state) => state.tempUnit);
  const { data: pageSessions = [], isPending } = useSessionPage(Number(pageIndex));
  const sessions = pageSessions.filter((session) => session.date === date);
  if (sessions.length === 0) return <MissingSessionScreen title={TITLE} isLoading={isPending} />;

  return (
    <Screen
      title={TITLE}
      leading={<BackButton />}
      footer={
        <ButtonRow>
          <Button
            label="History"
            icon="history"
            variant="secondary"
            onPress={() => router.replace('/history')}
          />
          <Button
            label="Share summary"
            icon="share-variant-outline"
            onPress={() => openSharePreview(buildTeamCard(sessions, tempUnit))}
          />
        </ButtonRow>
      }
    >
      <CardList
        items={sessions}
        renderRow={renderRow}
        header={<TeamTotals sessions={sessions} />}
      />
    </Screen>
  );
}
