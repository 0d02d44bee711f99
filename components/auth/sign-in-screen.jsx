import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useApi } from '../../providers/services-provider.jsx';
import { requestSignInCode } from '../../services/auth.js';
import { CodeStep } from './code-step.jsx';
import { EmailStep } from './email-step.jsx';

const RESEND_COOLDOWN_SECONDS = 60;

/** Resolves to the seconds until a resend. During the cooldown, the last code is still valid. */
async function sendCode(api, email) {
  try {
    await requestSignInCode(api, email);
    return RESEND_COOLDOWN_SECONDS;
  } catch (error) {
    if (error.code === 'resend_cooldown') return error.retryAfterSeconds;
    throw error;
  }
}

export function SignInScreen() {
  const api = useApi();
  const [resendTimeMs, setResendTimeMs] = useState(null);
  const sendMutation = useMutation({
    mutationFn: (email) => sendCode(api, email),
    onSuccess: (cooldownSeconds) => setResendTimeMs(Date.now() + cooldownSeconds * 1000),
  });

  if (resendTimeMs === null) return <EmailStep sendMutation={sendMutation} />;
  return (
    <CodeStep
      key={resendTimeMs}
      email={sendMutation.variables}
      resendTimeMs={resendTimeMs}
      sendMutation={sendMutation}
      onChangeEmail={() => setResendTimeMs(null)}
    />
  );
}
