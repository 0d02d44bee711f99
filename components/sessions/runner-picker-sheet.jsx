import { formatPr } from '../../domain/pr.js';
import { usePacesStore } from '../../store/paces-store.js';
import { AthletePickerSheet } from '../roster/athlete-picker-sheet.jsx';

/** Picks who ran a session: an athlete, or the phone's owner if they have a PR. */
export function RunnerPickerSheet(props) {
  const selfPr = usePacesStore((state) => state.selfPr);
  const selfOptions = selfPr ? [{ value: null, label: 'You', description: formatPr(selfPr) }] : [];
  return <AthletePickerSheet title="Who is running?" leadingOptions={selfOptions} {...props} />;
}
