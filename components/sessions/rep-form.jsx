import { useFormik } from 'formik';
import { formatDurationTenths } from '../../domain/duration.js';
import { evaluateRep, parseRepTime } from '../../domain/session.js';
import { joinDetails } from '../../domain/text.js';
import { TextField } from '../forms/text-field.jsx';

/** A form for one rep time. `seconds` is its current reading, and `onSubmit` takes it. */
export function useRepForm({ session, initialText = '', onSubmit }) {
  const formik = useFormik({
    initialValues: { text: initialText },
    validateOnChange: false,
    validate: ({ text }) =>
      parseRepTime(text, session) ? {} : { text: 'Enter a time like 83.4 or 1:23.4.' },
    onSubmit({ text }, { resetForm }) {
      onSubmit(parseRepTime(text, session));
      resetForm();
    },
  });
  return { formik, session, seconds: parseRepTime(formik.values.text, session) };
}

function formatReadingHint(seconds, session) {
  if (seconds === null) return 'Type seconds, or 458.2 for 4:58.2.';
  const { verdict, deviation } = evaluateRep(seconds, session);
  return joinDetails(`Reads as ${formatDurationTenths(seconds)}`, verdict, deviation);
}

/** The field of a `useRepForm` form. Submitting keeps the keyboard open. */
export function RepField({ form, ...fieldProps }) {
  const { formik, session, seconds } = form;

  function changeText(text) {
    formik.setErrors({});
    formik.setFieldValue('text', text);
  }

  return (
    <TextField
      placeholder="m:ss.t"
      keyboardType="decimal-pad"
      blurOnSubmit={false}
      maxLength={12}
      value={formik.values.text}
      error={formik.errors.text}
      hint={formatReadingHint(seconds, session)}
      onChangeText={changeText}
      onSubmitEditing={formik.submitForm}
      {...fieldProps}
    />
  );
}
