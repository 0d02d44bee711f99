import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';

const COMMON_PROPS = { mode: 'time', minuteInterval: 30 };

function TimeWheel({ value, colorScheme, onChange }) {
  return (
    <DateTimePicker
      {...COMMON_PROPS}
      display="spinner"
      themeVariant={colorScheme}
      value={value}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

function TimeDialog({ value, onChange, onClose }) {
  // The props are fixed at mount, because a change reopens the dialog and resets its time.
  const [dialogProps] = useState({
    value,
    onDismiss: onClose,
    onValueChange(_event, date) {
      onClose();
      onChange(date);
    },
  });
  return <DateTimePicker {...COMMON_PROPS} {...dialogProps} />;
}

/** An inline wheel on iOS. On Android a dialog, which calls `onClose` when it closes. */
export const TimePicker = Platform.OS === 'android' ? TimeDialog : TimeWheel;
