import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { MAX_ATHLETE_COUNT } from '../../domain/roster.js';
import { formatCount } from '../../domain/text.js';
import { useDiscardGuard } from '../../hooks/use-discard-guard.js';
import { showSuccessToast } from '../../services/toast.js';
import { requestConfirmation } from '../../store/confirmation-store.js';
import { useRosterStore } from '../../store/roster-store.js';
import { Notice } from '../feedback/notice.jsx';
import { SegmentedControl } from '../forms/segmented-control.jsx';
import { Button } from '../shared/button.jsx';
import { Card } from '../shared/card.jsx';
import { CardList } from '../shared/card-list.jsx';
import { Statistic } from '../shared/statistic.jsx';
import { CHANGE_STYLES, ChangeRow } from './change-row.jsx';
import { DecisionSheet } from './decision-sheet.jsx';
import { ImportFrame } from './import-frame.jsx';

const MODE_OPTIONS = [
  { value: 'merge', label: 'Merge' },
  { value: 'replace', label: 'Replace' },
];

/** Rows that need the coach's attention come first. */
const TYPE_ORDER = [
  'choice',
  'error',
  'slower',
  'removed',
  'updated',
  'added',
  'unchanged',
  'skipped',
  'excluded',
];

const getChangeKey = ({ key }) => key;

/** Counts a "slower" change as whatever the coach's choice makes it. */
function countChanges(changes) {
  const counts = Object.fromEntries(TYPE_ORDER.map((type) => [type, 0]));
  for (const { type, athlete, previous } of changes) {
    const slowerOutcome = athlete === previous ? 'unchanged' : 'updated';
    counts[type === 'slower' ? slowerOutcome : type] += 1;
  }
  return counts;
}

function getBlockingMessage(plan, counts) {
  if (plan.athletes.length > MAX_ATHLETE_COUNT) {
    return `Adding ${counts.added} would make ${plan.athletes.length} athletes, and a roster holds up to ${MAX_ATHLETE_COUNT}.`;
  }
  if (counts.choice > 0) return 'Two athletes share a name. Choose who each marked row is.';
  if (counts.added + counts.updated + counts.unchanged === 0) {
    return 'No row can be used yet. Fix at least one.';
  }
  return null;
}

function confirmRemovals(removedCount) {
  return requestConfirmation({
    title: `Remove ${formatCount(removedCount, 'athlete')}?`,
    message: 'Replacing removes everyone who isn’t in this import.',
    confirmLabel: 'Replace',
    isDestructive: true,
  });
}

/** Lists the changes of an import `plan` and applies it. `children` are further options. */
export function PlanPreview({
  plan,
  mode,
  hasDecisions = false,
  onChangeMode,
  onDecide,
  children,
}) {
  const [hasRoster] = useState(useRosterStore((state) => state.athletes.length > 0));
  const setAthletes = useRosterStore((state) => state.setAthletes);
  const [openChange, setOpenChange] = useState(null);
  const disableGuard = useDiscardGuard(hasDecisions);
  const counts = countChanges(plan.changes);
  const blockingMessage = getBlockingMessage(plan, counts);
  const actionLabel = mode === 'replace' ? 'Replace roster' : 'Import';

  async function applyPlan() {
    if (counts.removed > 0 && !(await confirmRemovals(counts.removed))) return;
    setAthletes(plan.athletes);
    showSuccessToast('Roster imported');
    disableGuard();
    router.dismissTo('/roster');
  }

  return (
    <ImportFrame
      footer={
        <Button
          label={
            counts.error > 0
              ? `${actionLabel} and skip ${formatCount(counts.error, 'row')}`
              : actionLabel
          }
          icon="check"
          disabled={blockingMessage !== null}
          onPress={applyPlan}
        />
      }
    >
      <CardList
        items={TYPE_ORDER.flatMap((type) => plan.changes.filter((change) => change.type === type))}
        getKey={getChangeKey}
        renderRow={(change) => (
          <ChangeRow change={change} onOpen={setOpenChange} onDecide={onDecide} />
        )}
        header={
          <>
            {hasRoster && (
              <SegmentedControl
                label="Import mode"
                options={MODE_OPTIONS}
                value={mode}
                onChange={onChangeMode}
              />
            )}
            <Card>
              <View className="flex-row flex-wrap justify-between gap-2">
                {Object.entries(CHANGE_STYLES).map(([type, { label, tone }]) => (
                  <Statistic
                    key={type}
                    variant="statistic"
                    label={label}
                    value={counts[type]}
                    tone={counts[type] > 0 ? tone : 'muted'}
                  />
                ))}
              </View>
            </Card>
            {children}
            {blockingMessage && <Notice variant="warning" message={blockingMessage} />}
          </>
        }
      />
      {openChange && (
        <DecisionSheet
          change={openChange}
          onDecide={onDecide}
          onClose={() => setOpenChange(null)}
        />
      )}
    </ImportFrame>
  );
}
