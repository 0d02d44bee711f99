import { isToday } from 'date-fns/isToday';
import { randomUUID } from 'expo-crypto';
import { array } from 'yup';
import {
  buildTeamWorkout,
  canFinish,
  canStart,
  eventSchema,
  teamWorkoutSchema,
} from '../domain/stopwatch.js';
import { createPersistedStore } from './persistence/create-persisted-store.js';

const RECORD = {
  name: 'stopwatch',
  version: 1,
  fields: { workout: teamWorkoutSchema.nullable(), events: array(eventSchema) },
};

export const useStopwatchStore = createPersistedStore(RECORD, (set, get) => {
  const appendEvent = (event) => set({ events: [...get().events, event] });

  return {
    workout: null,
    events: [],

    /** Replaces a workout that has not started. Today's attendance and pack changes are kept. */
    prepareWorkout(setup) {
      const { workout, events } = get();
      set({
        workout: buildTeamWorkout({
          ...setup,
          date: new Date().toISOString(),
          createId: randomUUID,
        }),
        events: workout && isToday(workout.date) ? events : [],
      });
    },

    /** Returns whether a rep was started. */
    startRep(pack) {
      const timeMs = Date.now();
      if (!canStart(pack, timeMs)) return false;
      appendEvent({ type: 'start', packNumber: pack.packNumber, timeMs });
      return true;
    },

    /** Returns whether a rep was recorded for any of `runners`. */
    finishRep(runners) {
      const timeMs = Date.now();
      const athleteIds = runners
        .filter((runner) => canFinish(runner, timeMs))
        .map(({ athleteId }) => athleteId);
      if (athleteIds.length > 0) appendEvent({ type: 'finish', athleteIds, timeMs });
      return athleteIds.length > 0;
    },

    assignRunner: ({ athleteId, packNumber, isPresent }) =>
      appendEvent({ type: 'assign', athleteId, packNumber, isPresent }),
    undoEvent: () => set({ events: get().events.slice(0, -1) }),
    clearWorkout: () => set({ workout: null, events: [] }),
  };
});
