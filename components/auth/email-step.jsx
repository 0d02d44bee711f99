import { useFormik } from 'formik';
import { object, string } from 'yup';
import { Notice } from '../feedback/notice.jsx';
import { getTextFieldProps } from '../forms/formik-field.js';
import { TextField } from '../forms/text-field.jsx';
import { Button } from '../shared/button.jsx';
import { Intro } from '../shared/intro.jsx';
import { Screen, ScreenBody } from '../shell/screen.jsx';
import { BackButton } from '../shell/screen-header.jsx';
import { getSignInMessage } from './sign-in-messages.js';

const EMAIL_MESSAGE = 'Enter an email address like coach@example.org.';
const EMAIL_SCHEMA = object({
  email: string().trim().required(EMAIL_MESSAGE).email(EMAIL_MESSAGE),
});

export function EmailStep({ sendMutation }) {
  const formik = useFormik({
    initialValues: { email: sendMutation.variables ?? '' },
    validationSchema: EMAIL_SCHEMA,
    onSubmit: ({ email }) => sendMutation.mutate(email.trim()),
  });

  return (
    <Screen
      title="Sign in"
      leading={<BackButton />}
      footer={
        <Button
          label="Email me a code"
          icon="email-outline"
          isLoading={sendMutation.isPending}
          onPress={formik.submitForm}
        />
      }
    >
      <ScreenBody>
        <Intro
          title={'Share your roster\nwith a link'}
          message="We email you a six-digit code. There is no password, and your first sign-in creates the account."
        />
        <TextField
          label="Email"
          icon="email-outline"
          placeholder="coach@example.org"
          keyboardType="email-address"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          {...getTextFieldProps(formik, 'email')}
          onSubmitEditing={formik.submitForm}
        />
        {sendMutation.isError && (
          <Notice variant="warning" message={getSignInMessage(sendMutation.error)} />
        )}
        <Notice
          icon="shield-lock-outline"
          message="Signing in sends only your email address. Athletes stay on this phone until you publish a link, and everything else works without an account."
        />
      </ScreenBody>
    </Screen>
  );
}
