import { formatPr } from '../../domain/pr.js';
import { showSuccessToast } from '../../services/toast.js';
import { usePacesStore } from '../../store/paces-store.js';
import { useRosterStore } from '../../store/roster-store.js';
import { Notice } from '../feedback/notice.jsx';
import { Button } from '../shared/button.jsx';

export function TrialPrNotice({ athlete, trialPr }) {
  const setTrialPr = usePacesStore((state) => state.setTrialPr);
  const updateAthletes = useRosterStore((state) => state.updateAthletes);

  function saveTrialPr() {
    updateAthletes([athlete.id], trialPr);
    setTrialPr(null);
    showSuccessToast('PR saved');
  }

  return (
    <Notice
      icon="flask-outline"
      title="What-if paces"
      message={`The roster still has ${formatPr(athlete)}.`}
    >
      <Button label="Save as PR" size="small" variant="accent" onPress={saveTrialPr} />
      <Button label="Reset" size="small" variant="secondary" onPress={() => setTrialPr(null)} />
    </Notice>
  );
}
