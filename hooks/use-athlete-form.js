import { useFormik } from 'formik';
import { athleteSchema } from '../domain/athlete.js';
import { parsePr } from '../domain/pr.js';
import { normalizeLine } from '../domain/text.js';
import { DEFAULT_PR_DISTANCE, validatePrValues } from './use-pr-form.js';

const TEXT_FIELDS_SCHEMA = athleteSchema.pick(['name', 'group']);

/** A form for an athlete. `onSubmit` takes `{ name, group, prDistance, prSeconds }`. */
export function useAthleteForm(initialValues, onSubmit) {
  return useFormik({
    initialValues: {
      name: initialValues.name ?? '',
      group: initialValues.group ?? '',
      prDistance: initialValues.prDistance ?? DEFAULT_PR_DISTANCE,
      prTime: initialValues.prTime ?? '',
    },
    validationSchema: TEXT_FIELDS_SCHEMA,
    validate: validatePrValues,
    onSubmit: ({ name, group, prDistance, prTime }) =>
      onSubmit({ name: normalizeLine(name), group, ...parsePr(prDistance, prTime).pr }),
  });
}
