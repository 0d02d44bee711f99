import { useFormik } from 'formik';
import { formatDuration } from '../domain/duration.js';
import { parsePr } from '../domain/pr.js';

export const DEFAULT_PR_DISTANCE = '5000m';

/** The initial formik values of PrFields. `pr` may be null. */
export function buildPrValues(pr) {
  return {
    prDistance: pr?.prDistance ?? DEFAULT_PR_DISTANCE,
    prTime: pr ? formatDuration(pr.prSeconds) : '',
  };
}

export function validatePrValues({ prDistance, prTime }) {
  const { error } = parsePr(prDistance, prTime);
  return error ? { prTime: error } : {};
}

/** A form that holds a PR alone. `onSubmit` takes the parsed PR. */
export function usePrForm(initialPr, onSubmit) {
  return useFormik({
    initialValues: buildPrValues(initialPr),
    validate: validatePrValues,
    onSubmit: ({ prDistance, prTime }) => onSubmit(parsePr(prDistance, prTime).pr),
  });
}
