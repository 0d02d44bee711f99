import { buildRosterFile, readRosterFile } from '../domain/roster-file.js';

/** @typedef {import('./api-types').components['schemas']} Schemas */

export function getRosterPath(slug) {
  return `/rosters/${encodeURIComponent(slug)}`;
}

/** @returns {Schemas['RosterRequest']} */
function buildRequest(athletes) {
  return { payload: buildRosterFile(athletes, new Date()) };
}

/** @returns {Promise<Schemas['RosterLink']>} */
export async function publishRoster(api, athletes) {
  return (await api.post('/rosters', buildRequest(athletes))).data;
}

export async function updateRoster(api, slug, athletes) {
  await api.put(getRosterPath(slug), buildRequest(athletes));
}

export async function revokeRoster(api, slug) {
  await api.delete(getRosterPath(slug));
}

/** @returns {Promise<Schemas['RosterSummary'][]>} */
export async function fetchOwnLinks(api) {
  return (await api.get('/me/rosters')).data;
}

/** Resolves to the validated athletes of a published roster. */
export async function fetchPublishedAthletes(api, slug) {
  return readRosterFile((await api.get(getRosterPath(slug))).data);
}
