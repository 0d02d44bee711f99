import { useFormik } from 'formik';
import { object, string } from 'yup';
import { createLengthTest, MAX_NAME_LENGTH } from '../../domain/athlete.js';
import { normalizeLine } from '../../domain/text.js';
import { useAccountMutation } from '../../hooks/use-account.js';
import { updateProfile } from '../../services/profile.js';
import { showSuccessToast } from '../../services/toast.js';
import { Notice } from '../feedback/notice.jsx';
import { getTextFieldProps } from '../forms/formik-field.js';
import { TextField } from '../forms/text-field.jsx';
import { Button } from '../shared/button.jsx';
import { Card } from '../shared/card.jsx';

const optionalNameSchema = string().test(createLengthTest(MAX_NAME_LENGTH));
const PROFILE_SCHEMA = object({ displayName: optionalNameSchema, teamName: optionalNameSchema });

export function ProfileForm({ profile }) {
  const mutation = useAccountMutation(updateProfile, {
    onSuccess: () => showSuccessToast('Profile saved'),
  });
  const formik = useFormik({
    initialValues: { displayName: profile.displayName, teamName: profile.teamName },
    enableReinitialize: true,
    validationSchema: PROFILE_SCHEMA,
    onSubmit: ({ displayName, teamName }) =>
      mutation.mutate({
        displayName: normalizeLine(displayName),
        teamName: normalizeLine(teamName),
      }),
  });

  return (
    <Card icon="account-circle-outline" title="About you">
      <TextField
        label="Display name"
        placeholder="Your name"
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        {...getTextFieldProps(formik, 'displayName')}
      />
      <TextField
        label="Team name"
        placeholder="Your school or club"
        autoCapitalize="words"
        returnKeyType="done"
        {...getTextFieldProps(formik, 'teamName')}
      />
      {mutation.isError && (
        <Notice variant="warning" message="Couldn’t save. Check your connection and try again." />
      )}
      {formik.dirty && (
        <Button
          label="Save profile"
          icon="check"
          isLoading={mutation.isPending}
          onPress={formik.submitForm}
        />
      )}
    </Card>
  );
}
