import { REP_BANDS, ZONES } from '../../domain/zones.js';
import { ZONE_CONTENT } from '../paces/zone-content.js';

export const ZONE_OPTIONS = Object.entries(ZONES).map(([value, { label }]) => ({
  value,
  label,
  description: ZONE_CONTENT[value].effort,
}));

export const REP_BAND_OPTIONS = Object.entries(REP_BANDS).map(([value, { label }]) => ({
  value,
  label,
}));
