import { useFormik } from 'formik';
import { useState } from 'react';
import { object } from 'yup';
import { groupSchema } from '../../domain/athlete.js';
import { formatCount } from '../../domain/text.js';
import { showSuccessToast } from '../../services/toast.js';
import { useRosterStore } from '../../store/roster-store.js';
import { Button } from '../shared/button.jsx';
import { ButtonRow } from '../shared/button-row.jsx';
import { Sheet } from '../shared/sheet.jsx';
import { SheetBody, SheetFooter } from '../shared/sheet-content.jsx';
import { GroupField } from './group-field.jsx';
import { deleteWithConfirmation } from './roster-actions.js';

const MOVE_SCHEMA = object({ group: groupSchema });

function MoveForm({ onSubmit }) {
  const formik = useFormik({
    initialValues: { group: '' },
    validationSchema: MOVE_SCHEMA,
    onSubmit,
  });
  return (
    <>
      <SheetBody>
        <GroupField formik={formik} hint="Leave it empty to take them out of their groups." />
      </SheetBody>
      <SheetFooter>
        <Button label="Move" onPress={formik.submitForm} />
      </SheetFooter>
    </>
  );
}

/** Moves or deletes `selectedAthletes`, then calls `onDone`. */
export function SelectionActions({ selectedAthletes, onDone }) {
  const updateAthletes = useRosterStore((state) => state.updateAthletes);
  const [isMoveOpen, setIsMoveOpen] = useState(false);
  const isEmpty = selectedAthletes.length === 0;
  const countLabel = formatCount(selectedAthletes.length, 'athlete');

  function moveAthletes({ group }) {
    updateAthletes(
      selectedAthletes.map(({ id }) => id),
      { group },
    );
    showSuccessToast(`${countLabel} moved`);
    onDone();
  }

  async function deleteAthletes() {
    if (await deleteWithConfirmation(selectedAthletes)) onDone();
  }

  return (
    <>
      <ButtonRow>
        <Button
          label="Delete"
          icon="trash-can-outline"
          variant="danger"
          disabled={isEmpty}
          onPress={deleteAthletes}
        />
        <Button
          label="Move to group"
          icon="account-switch-outline"
          disabled={isEmpty}
          onPress={() => setIsMoveOpen(true)}
        />
      </ButtonRow>
      {isMoveOpen && (
        <Sheet title={`Move ${countLabel}`} onClose={() => setIsMoveOpen(false)}>
          <MoveForm onSubmit={moveAthletes} />
        </Sheet>
      )}
    </>
  );
}
