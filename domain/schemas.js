import { number, object, string } from 'yup';
import { MAX_REP_DISTANCE_M, MIN_REP_DISTANCE_M } from './distances.js';
import { REP_BANDS, ZONES } from './zones.js';

export const idSchema = string().matches(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i);

export const timestampSchema = string()
  .datetime({ allowOffset: true })
  .test({ name: 'valid-date', skipAbsent: true, test: (text) => !Number.isNaN(Date.parse(text)) });

export const zoneSchema = string().oneOf(Object.keys(ZONES));

export const repBandSchema = string().oneOf(Object.keys(REP_BANDS));

export const repDistanceSchema = number().integer().min(MIN_REP_DISTANCE_M).max(MAX_REP_DISTANCE_M);

export const workoutSchema = object({
  zone: zoneSchema.required(),
  repBand: repBandSchema.required(),
  repDistanceM: repDistanceSchema.required(),
});
