import { useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';
import { hasStarted, listPacks, replayEvents } from '../../domain/stopwatch.js';
import { useWakeLock } from '../../hooks/use-wake-lock.js';
import { useDevice } from '../../providers/services-provider.jsx';
import { useStopwatchStore } from '../../store/stopwatch-store.js';
import { HeatWarning } from '../conditions/heat-warning.jsx';
import { EmptyState } from '../feedback/empty-state.jsx';
import { Button } from '../shared/button.jsx';
import { ButtonRow } from '../shared/button-row.jsx';
import { IconButton } from '../shared/icon-button.jsx';
import { Screen } from '../shell/screen.jsx';
import { BackButton } from '../shell/screen-header.jsx';
import { AttendanceRow, AttendanceSheet } from './attendance-sheet.jsx';
import { EndWorkoutButton } from './end-workout-button.jsx';
import { PackClock, PackTabs } from './pack-clocks.jsx';
import { RunnerCard } from './runner-card.jsx';
import { UndoButton } from './undo-button.jsx';

function PackButton({ pack, onStart, onFinish }) {
  return pack.phase === 'running' ? (
    <Button label="Finish pack" icon="flag-checkered" onPress={() => onFinish(pack.runners)} />
  ) : (
    <Button label={`Start rep ${pack.startCount + 1}`} icon="play" onPress={onStart} />
  );
}

export function Stopwatch({ workout }) {
  const { haptics } = useDevice();
  const { events, startRep, finishRep } = useStopwatchStore();
  const runners = useMemo(() => replayEvents(workout, events), [workout, events]);
  const packs = listPacks(runners, events);
  const [selectedPackNumber, setSelectedPackNumber] = useState(null);
  const [isAttendanceOpen, setIsAttendanceOpen] = useState(false);
  const pack = packs.find(({ packNumber }) => packNumber === selectedPackNumber) ?? packs[0];
  const openAttendance = () => setIsAttendanceOpen(true);
  useWakeLock();

  function startPack() {
    if (startRep(pack)) haptics.playImpact();
  }

  function finishRunners(finishedRunners) {
    if (finishRep(finishedRunners)) haptics.playImpact();
  }

  return (
    <Screen
      title="Time workout"
      leading={<BackButton />}
      actions={
        <>
          <IconButton
            label="Edit attendance and packs"
            icon="account-edit-outline"
            onPress={openAttendance}
          />
          <UndoButton runners={runners} onShowPack={setSelectedPackNumber} />
        </>
      }
      footer={
        <ButtonRow>
          <EndWorkoutButton workout={workout} runners={runners} />
          {pack && <PackButton pack={pack} onStart={startPack} onFinish={finishRunners} />}
        </ButtonRow>
      }
    >
      <View className="w-full max-w-content self-center px-4 py-3">
        <PackTabs packs={packs} selectedPack={pack} onSelect={setSelectedPackNumber} />
      </View>
      <FlatList
        data={pack?.runners}
        keyExtractor={({ athleteId }) => athleteId}
        renderItem={({ item }) => (
          <RunnerCard
            runner={item}
            repDistanceM={workout.repDistanceM}
            onFinish={() => finishRunners([item])}
          />
        )}
        contentContainerClassName="w-full max-w-content grow gap-2.5 self-center px-4 pb-3"
        ListHeaderComponent={
          pack && (
            <View className="gap-2.5">
              <HeatWarning conditions={workout.conditions} />
              <PackClock pack={pack} repDistanceM={workout.repDistanceM} />
              {!hasStarted(events) && <AttendanceRow runners={runners} onPress={openAttendance} />}
            </View>
          )
        }
        ListEmptyComponent={
          <EmptyState
            icon="account-off-outline"
            tone="muted"
            title="No one is running"
            message="Everyone is marked absent."
          >
            <Button label="Take attendance" onPress={openAttendance} />
          </EmptyState>
        }
      />
      {isAttendanceOpen && (
        <AttendanceSheet runners={runners} onClose={() => setIsAttendanceOpen(false)} />
      )}
    </Screen>
  );
}
