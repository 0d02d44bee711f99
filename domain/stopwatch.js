// A team workout is a fixed list of runners and a log of timestamped events. Every clock and rep
// time is derived from the log, so nothing depends on a running timer and undo removes one event.
import { array, boolean, lazy, number, object, string } from 'yup';
import { getConditionsSnapshot, conditionsSnapshotSchema } from './conditions.js';
import { MS_PER_HOUR } from './forecast.js';
import { idSchema, timestampSchema, workoutSchema } from './schemas.js';
import { MIN_REP_SECONDS, roundToTenths } from './session.js';

const MAX_IDLE_MS = 6 * MS_PER_HOUR;

const packNumberSchema = number().integer().positive().required();

export const teamWorkoutSchema = workoutSchema.shape({
  date: timestampSchema.required(),
  conditions: conditionsSnapshotSchema.nullable(),
  runners: array(
    object({
      sessionId: idSchema.required(),
      athleteId: idSchema.required(),
      athleteName: string().required(),
      packNumber: packNumberSchema,
      band: object({
        fastSecPerMile: number().required(),
        slowSecPerMile: number().required(),
      }).required(),
    }),
  ).required(),
});

const EVENT_FIELDS = {
  start: { packNumber: packNumberSchema, timeMs: number().required() },
  finish: { athleteIds: array(idSchema).required(), timeMs: number().required() },
  assign: {
    athleteId: idSchema.required(),
    packNumber: packNumberSchema,
    isPresent: boolean().required(),
  },
};

export const eventSchema = lazy((event) =>
  object({
    type: string().oneOf(Object.keys(EVENT_FIELDS)).required(),
    ...EVENT_FIELDS[event?.type],
  }),
);

export function buildTeamWorkout({ boardRows, workout, conditions, date, createId }) {
  const { zone, repBand, repDistanceM } = workout;
  const runners = boardRows.map(({ athlete, band, packNumber }) => ({
    sessionId: createId(),
    athleteId: athlete.id,
    athleteName: athlete.name,
    packNumber,
    band: { fastSecPerMile: band.fastSecPerMile, slowSecPerMile: band.slowSecPerMile },
  }));
  return {
    zone,
    repBand,
    repDistanceM,
    date,
    conditions: getConditionsSnapshot(conditions),
    runners,
  };
}

export function hasStarted(events) {
  return events.some(({ type }) => type === 'start');
}

export function isRunning(runner) {
  return runner.repStartMs !== null;
}

/** False for a resting runner, and for the second press of a double tap on "Start". */
export function canFinish(runner, timeMs) {
  return isRunning(runner) && timeMs - runner.repStartMs >= MIN_REP_SECONDS * 1000;
}

/** False for the second press of a double tap on "Finish pack", which "Start" replaces. */
export function canStart({ phase, clockStartMs }, timeMs) {
  return phase === 'ready' || Math.abs(timeMs - clockStartMs) >= MIN_REP_SECONDS * 1000;
}

/** True once the workout has been idle so long that a further rep would belong to another one. */
export function isExpired(events, nowMs) {
  return hasStarted(events) && events.every(({ timeMs = 0 }) => nowMs - timeMs > MAX_IDLE_MS);
}

function applyEvent(runner, event) {
  if (event.type === 'start' && event.packNumber === runner.packNumber && runner.isPresent) {
    return { ...runner, repStartMs: event.timeMs };
  }
  if (
    event.type === 'finish' &&
    event.athleteIds.includes(runner.athleteId) &&
    canFinish(runner, event.timeMs)
  ) {
    const seconds = roundToTenths((event.timeMs - runner.repStartMs) / 1000);
    return {
      ...runner,
      repStartMs: null,
      finishMs: event.timeMs,
      repSeconds: [...runner.repSeconds, seconds],
    };
  }
  if (event.type === 'assign' && event.athleteId === runner.athleteId) {
    return {
      ...runner,
      packNumber: event.packNumber,
      isPresent: event.isPresent,
      repStartMs: null,
    };
  }
  return runner;
}

/** The state of each runner of `workout` after `events`. */
export function replayEvents(workout, events) {
  return workout.runners.map((runner) =>
    events.reduce(applyEvent, {
      ...runner,
      isPresent: true,
      repStartMs: null,
      finishMs: null,
      repSeconds: [],
    }),
  );
}

/** A pack's rep clock runs until its last runner finishes, which starts its rest clock. */
function getPackClock(runners) {
  const activeRunner = runners.find(isRunning);
  if (activeRunner) return { phase: 'running', clockStartMs: activeRunner.repStartMs };
  const lastFinishMs = Math.max(...runners.map(({ finishMs }) => finishMs ?? 0));
  return lastFinishMs > 0
    ? { phase: 'resting', clockStartMs: lastFinishMs }
    : { phase: 'ready', clockStartMs: null };
}

/** Groups the present `runners` into `{ packNumber, runners, startCount, phase, clockStartMs }`. */
export function listPacks(runners, events) {
  const presentRunners = runners.filter(({ isPresent }) => isPresent);
  const packNumbers = [...new Set(presentRunners.map(({ packNumber }) => packNumber))];
  return packNumbers
    .sort((first, second) => first - second)
    .map((packNumber) => {
      const packRunners = presentRunners.filter((runner) => runner.packNumber === packNumber);
      const startEvents = events.filter(
        (event) => event.type === 'start' && event.packNumber === packNumber,
      );
      return {
        packNumber,
        runners: packRunners,
        startCount: startEvents.length,
        ...getPackClock(packRunners),
      };
    });
}

/**
 * One session for each of `runners` who finished a rep, also if they left the workout since.
 *
 * @returns {import('./session.js').Session[]}
 */
export function buildTeamSessions({ date, zone, repBand, repDistanceM, conditions }, runners) {
  return runners
    .filter(({ repSeconds }) => repSeconds.length > 0)
    .map(({ sessionId, athleteId, athleteName, band, repSeconds }) => ({
      id: sessionId,
      date,
      athleteId,
      athleteName,
      zone,
      repBand,
      repDistanceM,
      band,
      conditions,
      repSeconds,
    }));
}
