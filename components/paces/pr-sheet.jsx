import { isSamePr } from '../../domain/pr.js';
import { usePrForm } from '../../hooks/use-pr-form.js';
import { usePacesStore } from '../../store/paces-store.js';
import { PrFields } from '../forms/pr-fields.jsx';
import { Button } from '../shared/button.jsx';
import { Sheet } from '../shared/sheet.jsx';
import { SheetBody, SheetFooter } from '../shared/sheet-content.jsx';

function PrForm({ pr, timeLabel, onSubmit }) {
  const formik = usePrForm(pr, onSubmit);
  return (
    <>
      <SheetBody>
        <PrFields formik={formik} timeLabel={timeLabel} onSubmitEditing={formik.submitForm} />
      </SheetBody>
      <SheetFooter>
        <Button label="Update paces" onPress={formik.submitForm} />
      </SheetFooter>
    </>
  );
}

/** Edits the user's own PR, or tries another PR for `athlete` without changing the roster. */
export function PrSheet({ athlete, pr, onClose }) {
  const setSelfPr = usePacesStore((state) => state.setSelfPr);
  const setTrialPr = usePacesStore((state) => state.setTrialPr);

  function applyPr(nextPr) {
    if (athlete) setTrialPr(isSamePr(nextPr, athlete) ? null : nextPr);
    else setSelfPr(nextPr);
    onClose();
  }

  return (
    <Sheet title={athlete ? 'Try another time' : 'Edit your PR'} onClose={onClose}>
      <PrForm pr={pr} timeLabel={athlete ? 'Time' : 'Your PR'} onSubmit={applyPr} />
    </Sheet>
  );
}
