import { randomUUID } from 'expo-crypto';
import { getConditionsSnapshot } from '../domain/conditions.js';
import { buildSession } from '../domain/session.js';
import { useConditionsStore } from '../store/conditions-store.js';
import { usePacesStore } from '../store/paces-store.js';
import { useRosterStore } from '../store/roster-store.js';
import { useSessionDraftStore } from '../store/session-draft-store.js';

function buildRunner(athlete, selfPr) {
  if (!athlete) return selfPr && { ...selfPr, athleteId: null, athleteName: null };
  const { id, name, prDistance, prSeconds } = athlete;
  return { prDistance, prSeconds, athleteId: id, athleteName: name };
}

/**
 * The session being logged, or null while there is no PR to log against. Until its first rep it
 * follows the runner shown on Paces and the current conditions.
 */
export function useSessionEditor() {
  const { workout, draft, updateWorkout, setDraft } = useSessionDraftStore();
  const athletes = useRosterStore((state) => state.athletes);
  const selfPr = usePacesStore((state) => state.selfPr);
  const shownAthleteId = usePacesStore((state) => state.shownAthleteId);
  const showAthlete = usePacesStore((state) => state.showAthlete);
  const conditions = getConditionsSnapshot(useConditionsStore((state) => state.conditions));

  const findRunner = (athleteId) =>
    buildRunner(
      athletes.find(({ id }) => id === athleteId),
      selfPr,
    );
  const fields = draft ?? { runner: findRunner(shownAthleteId), conditions, repSeconds: [] };

  function setRepSeconds(repSeconds) {
    const newDraftFields = { id: randomUUID(), date: new Date().toISOString() };
    setDraft(repSeconds.length > 0 ? { ...newDraftFields, ...fields, repSeconds } : null);
  }

  function selectRunner(athleteId) {
    showAthlete(athleteId);
    if (draft) setDraft({ ...draft, runner: findRunner(athleteId) });
  }

  return {
    session: fields.runner && buildSession(fields, workout),
    hasNewConditions:
      fields.conditions?.tempF !== conditions?.tempF ||
      fields.conditions?.dewF !== conditions?.dewF,
    adoptConditions: () => setDraft({ ...draft, conditions }),
    setRepSeconds,
    selectRunner,
    updateWorkout,
  };
}
