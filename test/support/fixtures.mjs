const FIRST_NAMES = [
  'Ada',
  'Bo',
  'Cy',
  'Dina',
  'Emre',
  'Faye',
  'Gus',
  'Hana',
  'Ivo',
  'June',
  'Kofi',
  'Lena',
  'Milo',
  'Nia',
  'Omar',
  'Pia',
  'Quinn',
];
const LAST_NAMES = [
  'Moss',
  'Tran',
  'Okoro',
  'Park',
  'Silva',
  'Novak',
  'Haddad',
  'Berg',
  'Ito',
  'Walsh',
  'Duarte',
  'Kaplan',
  'Mensah',
];
const TIMESTAMP = '2026-08-01T12:00:00.000Z';

export function buildId(index) {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

/** An invented athlete. Each `index` below 221 has a distinct name. */
export function buildAthlete(index, fields) {
  return {
    id: buildId(index),
    name: `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`,
    group: index % 2 === 0 ? 'Varsity' : 'JV',
    prDistance: '5000m',
    prSeconds: 950 + ((index * 37) % 600),
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...fields,
  };
}

export function buildAthletes(athleteCount) {
  return Array.from({ length: athleteCount }, (_, index) => buildAthlete(index));
}

export const TEAM = [
  { name: 'Maya Okafor', group: 'Varsity', prDistance: '5000m', prSeconds: 1062 },
  { name: 'Eli Navarro', group: 'Varsity', prDistance: '5000m', prSeconds: 958 },
  { name: 'Nora Beck', group: 'JV', prDistance: '3200m', prSeconds: 764 },
  { name: 'Jonah Reyes', group: 'Varsity', prDistance: '3200m', prSeconds: 601 },
  { name: 'Priya Raman', group: 'Varsity', prDistance: '5000m', prSeconds: 1074 },
  { name: 'Sam Whitaker', group: 'JV', prDistance: 'mile', prSeconds: 322 },
  { name: 'Theo Lindqvist', group: 'Varsity', prDistance: '1600m', prSeconds: 289 },
  { name: 'Zoë Castillo', group: 'JV', prDistance: '5000m', prSeconds: 1215 },
].map((fields, index) => buildAthlete(index, fields));

export const [MAYA, ELI, NORA] = TEAM;

export const MAX_LENGTH_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Cruzz';

export function buildConditions(tempF, dewF, fields) {
  return { source: 'manual', tempF, dewF, fetchedAt: new Date().toISOString(), ...fields };
}

export const AUSTIN = { name: 'Austin, TX', lat: 30.27, lon: -97.74 };

export function buildAustinConditions(fields) {
  const { name, lat, lon } = AUSTIN;
  return buildConditions(84, 68, {
    source: 'search',
    placeName: name,
    lat,
    lon,
    attribution: 'Sample weather',
    ...fields,
  });
}

/** Maya's Sub-T range for 4–6 min reps at a score of 152. */
const SESSION_BAND = { fastSecPerMile: 399.51834291750324, slowSecPerMile: 411.04291050166205 };

export function buildSavedSession(index, fields) {
  return {
    id: buildId(1_000_000 + index),
    date: new Date(Date.parse(TIMESTAMP) + index * 600_000).toISOString(),
    athleteId: MAYA.id,
    athleteName: MAYA.name,
    zone: 'SubT',
    repBand: 'r4_6',
    repDistanceM: 1200,
    band: SESSION_BAND,
    conditions: { tempF: 84, dewF: 68, attribution: 'Sample weather' },
    repSeconds: [294.8, 300.2, 302.9, 305.1, 310.4],
    ...fields,
  };
}
