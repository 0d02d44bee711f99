import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText } from '../shared/app-text.jsx';

/** An error `message` that screen readers announce when it appears. */
export function FieldError({ message, variant = 'caption' }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <AppText role="alert" variant={variant} tone="danger">
      {message}
    </AppText>
  );
}
