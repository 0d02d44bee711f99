import { formatDurationTenths } from '../../domain/duration.js';
import { Button } from '../shared/button.jsx';
import { Sheet } from '../shared/sheet.jsx';
import { SheetBody, SheetFooter } from '../shared/sheet-content.jsx';
import { RepField, useRepForm } from './rep-form.jsx';

function EditRepForm({ session, repIndex, onChange }) {
  const { repSeconds } = session;
  const form = useRepForm({
    session,
    initialText: formatDurationTenths(repSeconds[repIndex]),
    onSubmit: (newSeconds) =>
      onChange(repSeconds.map((seconds, index) => (index === repIndex ? newSeconds : seconds))),
  });
  const removeRep = () => onChange(repSeconds.filter((_, index) => index !== repIndex));

  return (
    <>
      <SheetBody>
        <RepField form={form} label="Time" variant="figure" selectTextOnFocus />
      </SheetBody>
      <SheetFooter>
        <Button label="Remove rep" icon="trash-can-outline" variant="danger" onPress={removeRep} />
        <Button label="Update rep" icon="check" onPress={form.formik.submitForm} />
      </SheetFooter>
    </>
  );
}

/** Edits or removes one rep. `onChange` takes the session's new rep times. */
export function EditRepSheet({ session, repIndex, onChange, onClose }) {
  function handleChange(repSeconds) {
    onClose();
    onChange(repSeconds);
  }

  return (
    <Sheet title={`Rep ${repIndex + 1}`} onClose={onClose}>
      <EditRepForm session={session} repIndex={repIndex} onChange={handleChange} />
    </Sheet>
  );
}
