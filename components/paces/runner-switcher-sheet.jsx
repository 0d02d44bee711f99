import { formatPr } from '../../domain/pr.js';
import { usePacesStore } from '../../store/paces-store.js';
import { AthletePickerSheet } from '../roster/athlete-picker-sheet.jsx';

/** Chooses whose paces are shown: the user's own (a null id) or an athlete's. */
export function RunnerSwitcherSheet({ athleteId, onClose }) {
  const selfPr = usePacesStore((state) => state.selfPr);
  const showAthlete = usePacesStore((state) => state.showAthlete);
  const selfOption = {
    value: null,
    label: 'You',
    description: selfPr ? formatPr(selfPr) : 'Enter your own PR',
  };

  return (
    <AthletePickerSheet
      title="Show paces for"
      leadingOptions={[selfOption]}
      value={athleteId}
      onChange={showAthlete}
      onClose={onClose}
    />
  );
}
