import { useState } from 'react';
import { View } from 'react-native';
import { formatRunnerName } from '../../domain/session-format.js';
import { ConditionsChip } from '../conditions/conditions-chip.jsx';
import { Notice } from '../feedback/notice.jsx';
import { SelectButton } from '../forms/select-field.jsx';
import { WorkoutFields } from '../forms/workout-fields.jsx';
import { Button } from '../shared/button.jsx';
import { RunnerPickerSheet } from './runner-picker-sheet.jsx';
import { SessionTargetCard } from './session-target-card.jsx';

/** The target of the edited session and the fields that set it. The fields collapse after the first rep. */
export function SessionSetup({ editor }) {
  const { session, hasNewConditions, adoptConditions, selectRunner, updateWorkout } = editor;
  const [isEditing, setIsEditing] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasReps = session.repSeconds.length > 0;

  return (
    <>
      <SessionTargetCard
        session={session}
        action={
          hasReps && (
            <Button
              label={isEditing ? 'Done' : 'Edit'}
              size="small"
              variant="text"
              onPress={() => setIsEditing(!isEditing)}
            />
          )
        }
      />
      {(isEditing || !hasReps) && (
        <View className="gap-2">
          <SelectButton
            label="Athlete"
            valueLabel={formatRunnerName(session)}
            onPress={() => setIsPickerOpen(true)}
          />
          <WorkoutFields workout={session} onChange={updateWorkout} />
          <ConditionsChip />
        </View>
      )}
      {hasNewConditions && (
        <Notice message="The weather has changed since the first rep. This session keeps its original target.">
          <Button
            label="Use the new weather"
            size="small"
            variant="accent"
            onPress={adoptConditions}
          />
        </Notice>
      )}
      {isPickerOpen && (
        <RunnerPickerSheet
          value={session.athleteId}
          onChange={selectRunner}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
