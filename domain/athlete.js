import { number, object, string } from 'yup';
import { PR_DISTANCES } from './distances.js';
import { formatPr } from './pr.js';
import { idSchema, timestampSchema } from './schemas.js';
import { countCharacters, joinDetails, normalizeLine } from './text.js';

export const MAX_NAME_LENGTH = 60;
export const MAX_GROUP_LENGTH = 40;

export function createLengthTest(maxLength) {
  return {
    name: 'max-characters',
    message: `Use at most ${maxLength} characters.`,
    test: (text) => countCharacters(normalizeLine(text ?? '')) <= maxLength,
  };
}

export const nameSchema = string()
  .test('not-blank', 'Enter a name.', (name) => normalizeLine(name ?? '') !== '')
  .test(createLengthTest(MAX_NAME_LENGTH));

export const groupSchema = string().nullable().test(createLengthTest(MAX_GROUP_LENGTH));

/** Checks structure only. `isPrInRange` checks the time against the accepted range. */
export const prSchema = object({
  prDistance: string().oneOf(Object.keys(PR_DISTANCES)).required(),
  prSeconds: number().integer().positive().required(),
});

export const athleteSchema = prSchema.shape({
  id: idSchema.required(),
  name: nameSchema,
  group: groupSchema,
  createdAt: timestampSchema.required(),
  updatedAt: timestampSchema.required(),
});

/** The first character of the first and last word of `name`. */
export function getInitials(name) {
  const words = normalizeLine(name).split(' ');
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();
}

/** Formats "Varsity · 5000 m 17:42". */
export function formatAthleteDetails(athlete) {
  return joinDetails(athlete.group, formatPr(athlete));
}
