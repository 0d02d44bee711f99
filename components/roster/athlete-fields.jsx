import { getTextFieldProps } from '../forms/formik-field.js';
import { PrFields } from '../forms/pr-fields.jsx';
import { TextField } from '../forms/text-field.jsx';
import { GroupField } from './group-field.jsx';

/** The fields of a `useAthleteForm` form. */
export function AthleteFields({ formik }) {
  return (
    <>
      <TextField
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        {...getTextFieldProps(formik, 'name')}
      />
      <GroupField formik={formik} />

      <PrFields formik={formik} timeLabel="PR" />
    </>
  );
}
