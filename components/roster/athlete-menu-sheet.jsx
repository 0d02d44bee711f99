import { useDefaultAthlete } from '../../hooks/use-default-athlete.js';
import { ActionSheet } from '../shared/action-sheet.jsx';
import { deleteWithConfirmation, openAthleteEdit } from './roster-actions.js';

export function AthleteMenuSheet({ athlete, onClose }) {
  const { defaultAthleteId, setDefaultAthlete } = useDefaultAthlete();
  const defaultAction =
    athlete.id === defaultAthleteId
      ? {
          label: 'Remove as default',
          icon: 'star-off-outline',
          onPress: () => setDefaultAthlete(null),
        }
      : {
          label: 'Set as default',
          description: 'Dewsplit opens with their paces',
          icon: 'star-outline',
          onPress: () => setDefaultAthlete(athlete.id),
        };
  const actions = [
    { label: 'Edit', icon: 'pencil-outline', onPress: () => openAthleteEdit(athlete) },
    defaultAction,
    {
      label: 'Delete',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => deleteWithConfirmation([athlete]),
    },
  ];
  return <ActionSheet title={athlete.name} actions={actions} onClose={onClose} />;
}
