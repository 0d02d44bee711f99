import { formatCount } from '../../domain/text.js';

const MESSAGES = {
  invalid_body: 'Check the email address.',
  code_expired: 'That code has expired. Send a new one.',
  no_tries_left: 'No tries left for that code. Send a new one.',
  email_unavailable: 'The email couldn’t be sent. Check the address and try again.',
};

function formatWait(seconds) {
  if (seconds <= 90) return formatCount(seconds, 'second');
  const minutes = Math.ceil(seconds / 60);
  return minutes <= 90
    ? formatCount(minutes, 'minute')
    : formatCount(Math.ceil(minutes / 60), 'hour');
}

/** Words a failed sign-in request for the user. */
export function getSignInMessage({ code, remainingTries, retryAfterSeconds }) {
  if (remainingTries === 0) return MESSAGES.no_tries_left;
  if (code === 'wrong_code') {
    return `That code isn’t right. ${remainingTries} ${remainingTries === 1 ? 'try' : 'tries'} left.`;
  }
  if (retryAfterSeconds) return `Too many attempts. Try again in ${formatWait(retryAfterSeconds)}.`;
  return MESSAGES[code] ?? 'Can’t reach sign-in, try again';
}
