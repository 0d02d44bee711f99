import { formatPr } from '../../domain/pr.js';
import { NEW_ATHLETE } from '../../domain/table/plan-import.js';
import { useAthleteForm } from '../../hooks/use-athlete-form.js';
import { OptionSheet } from '../forms/option-sheet.jsx';
import { AthleteFields } from '../roster/athlete-fields.jsx';
import { buildAthleteOption } from '../roster/athlete-picker-sheet.jsx';
import { AppText } from '../shared/app-text.jsx';
import { Button } from '../shared/button.jsx';
import { IconTile } from '../shared/icon-tile.jsx';
import { Sheet } from '../shared/sheet.jsx';
import { SheetBody, SheetFooter } from '../shared/sheet-content.jsx';

const NEW_ATHLETE_OPTION = {
  value: NEW_ATHLETE,
  label: 'Someone else',
  description: 'Add a new athlete with this name',
  leading: <IconTile icon="plus" />,
};

function CorrectionForm({ change, onSubmit }) {
  const formik = useAthleteForm(change.athlete, onSubmit);
  return (
    <>
      <SheetBody>
        <AppText variant="paragraph" tone="muted">
          {change.message}
        </AppText>
        <AthleteFields formik={formik} />
      </SheetBody>
      <SheetFooter>
        <Button label="Use this row" icon="check" onPress={formik.submitForm} />
      </SheetFooter>
    </>
  );
}

/** Corrects an unusable row, or chooses whom a row with a shared name belongs to. */
export function DecisionSheet({ change, onDecide, onClose }) {
  const { type, line, athlete, nameMatches } = change;

  if (type === 'choice') {
    return (
      <OptionSheet
        title={`Who ran ${formatPr(athlete)}?`}
        options={[...nameMatches.map(buildAthleteOption), NEW_ATHLETE_OPTION]}
        onChange={(matchId) => onDecide(line, { matchId })}
        onClose={onClose}
      />
    );
  }

  function applyCorrection(correction) {
    onDecide(line, { correction });
    onClose();
  }

  return (
    <Sheet title={`Fix line ${line}`} onClose={onClose}>
      <CorrectionForm change={change} onSubmit={applyCorrection} />
    </Sheet>
  );
}
