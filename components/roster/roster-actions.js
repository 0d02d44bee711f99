import { router } from 'expo-router';
import { formatCount } from '../../domain/text.js';
import { showSuccessToast } from '../../services/toast.js';
import { requestConfirmation } from '../../store/confirmation-store.js';
import { usePacesStore } from '../../store/paces-store.js';
import { useRosterStore } from '../../store/roster-store.js';

export function openNewAthlete() {
  router.push('/athlete');
}

export function openAthleteEdit({ id }) {
  router.push({ pathname: '/athlete', params: { id } });
}

export function openAthletePaces({ id }) {
  usePacesStore.getState().showAthlete(id);
  router.navigate('/');
}

export function openImportExport() {
  router.push('/import-export');
}

/** Deletes `athletes` if the user confirms. Resolves to whether they were deleted. */
export async function deleteWithConfirmation(athletes) {
  const countLabel = formatCount(athletes.length, 'athlete');
  const isConfirmed = await requestConfirmation({
    title: `Delete ${athletes.length === 1 ? athletes[0].name : countLabel}?`,
    message: 'They leave the roster and the board. Their logged sessions stay in the history.',
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  if (isConfirmed) {
    useRosterStore.getState().deleteAthletes(athletes.map(({ id }) => id));
    showSuccessToast(`${countLabel} deleted`);
  }
  return isConfirmed;
}
