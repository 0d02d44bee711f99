import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { formatDuration } from '../../domain/duration.js';
import { useAuth } from '../../hooks/use-auth.js';
import { useNow } from '../../hooks/use-now.js';
import { useApi } from '../../providers/services-provider.jsx';
import { verifySignInCode } from '../../services/auth.js';
import { navigateBack } from '../../services/navigation.js';
import { showSuccessToast } from '../../services/toast.js';
import { AppText } from '../shared/app-text.jsx';
import { Button } from '../shared/button.jsx';
import { ButtonRow } from '../shared/button-row.jsx';
import { Intro } from '../shared/intro.jsx';
import { Screen, ScreenBody } from '../shell/screen.jsx';
import { BackButton } from '../shell/screen-header.jsx';
import { CODE_LENGTH, CodeInput } from './code-input.jsx';
import { getSignInMessage } from './sign-in-messages.js';

function ResendButton({ resendTimeMs, ...buttonProps }) {
  const remainingSeconds = Math.ceil((resendTimeMs - useNow(1000)) / 1000);
  if (remainingSeconds <= 0) {
    return <Button label="Send a new code" size="small" variant="accent" {...buttonProps} />;
  }
  return (
    <AppText variant="control" tone="muted" className="py-[13px] text-center tabular-nums">
      Resend in {formatDuration(remainingSeconds)}
    </AppText>
  );
}

export function CodeStep({ email, resendTimeMs, sendMutation, onChangeEmail }) {
  const api = useApi();
  const { storeToken } = useAuth();
  const [code, setCode] = useState('');
  const verifyMutation = useMutation({
    mutationFn: async (digits) => storeToken((await verifySignInCode(api, email, digits)).token),
    onSuccess: () => showSuccessToast('Signed in'),
    onError(error) {
      if (error.code === 'wrong_code') setCode('');
    },
  });
  const lastMutation =
    verifyMutation.submittedAt >= sendMutation.submittedAt ? verifyMutation : sendMutation;
  const failure = lastMutation.error;

  function verifyCode(digits) {
    // A callback of `mutate` does not run if the user has left the screen.
    verifyMutation.mutate(digits, { onSuccess: navigateBack });
  }

  function changeCode(digits) {
    setCode(digits);
    if (digits.length === CODE_LENGTH && digits !== code) verifyCode(digits);
  }

  return (
    <Screen
      title="Sign in"
      leading={<BackButton />}
      footer={
        <Button
          label="Sign in"
          disabled={code.length < CODE_LENGTH}
          isLoading={verifyMutation.isPending}
          onPress={() => verifyCode(code)}
        />
      }
    >
      <ScreenBody>
        <Intro
          title="Check your email"
          message={`Enter the code sent to ${email}. It works for 10 minutes.`}
        />
        <CodeInput
          value={code}
          error={failure && getSignInMessage(failure)}
          onChange={changeCode}
        />
        <ButtonRow>
          <ResendButton
            resendTimeMs={resendTimeMs}
            isLoading={sendMutation.isPending}
            onPress={() => sendMutation.mutate(email)}
          />
          <Button label="Change email" size="small" variant="secondary" onPress={onChangeEmail} />
        </ButtonRow>
      </ScreenBody>
    </Screen>
  );
}
