import { useState } from 'react';
import { buildPrCard } from '../../domain/cards.js';
import { useAthleteForm } from '../../hooks/use-athlete-form.js';
import { useDiscardGuard } from '../../hooks/use-discard-guard.js';
import { buildPrValues } from '../../hooks/use-pr-form.js';
import { navigateBack } from '../../services/navigation.js';
import { showSuccessToast } from '../../services/toast.js';
import { useRosterStore } from '../../store/roster-store.js';
import { openSharePreview } from '../../store/share-store.js';
import { SwitchRow } from '../forms/switch-row.jsx';
import { Button } from '../shared/button.jsx';
import { RowGroup } from '../shared/card.jsx';
import { IconButton } from '../shared/icon-button.jsx';
import { Screen, ScreenBody } from '../shell/screen.jsx';
import { BackButton } from '../shell/screen-header.jsx';
import { AthleteFields } from './athlete-fields.jsx';
import { deleteWithConfirmation } from './roster-actions.js';

/** Edits `athlete`, or adds one if it is undefined. */
export function AthleteForm({ athlete, initialPr }) {
  const addAthlete = useRosterStore((state) => state.addAthlete);
  const updateAthletes = useRosterStore((state) => state.updateAthletes);
  const formik = useAthleteForm({ ...athlete, ...buildPrValues(initialPr) }, saveAthlete);
  const [isNewPr, setIsNewPr] = useState(false);
  const disableGuard = useDiscardGuard(formik.dirty);

  function saveAthlete(fields) {
    if (athlete) updateAthletes([athlete.id], fields);
    else addAthlete(fields);
    showSuccessToast(athlete ? 'Athlete saved' : 'Athlete added');

    disableGuard();
    navigateBack();
    if (isNewPr) openSharePreview(buildPrCard(fields, athlete));
  }

  async function deleteAthlete() {
    if (!(await deleteWithConfirmation([athlete]))) return;
    disableGuard();
    navigateBack();
  }

  return (
    <Screen
      title={athlete ? 'Edit athlete' : 'Add athlete'}
      leading={<BackButton />}
      actions={
        athlete && (
          <IconButton label="Delete athlete" icon="trash-can-outline" onPress={deleteAthlete} />
        )
      }
      footer={
        <Button
          label="Save athlete"
          icon="check"
          disabled={formik.isSubmitting}
          onPress={formik.submitForm}
        />
      }
    >
      <ScreenBody>
        <AthleteFields formik={formik} />
        <RowGroup>
          <SwitchRow
            icon="trophy-outline"
            label="New PR"
            description="Make a card to share when you save"
            value={isNewPr}
            onChange={setIsNewPr}
          />
        </RowGroup>
      </ScreenBody>
    </Screen>
  );
}
