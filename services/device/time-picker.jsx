import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

/** An inline wheel on iOS. On Android a dialog, which calls `onClose` when it closes. */
export function TimePicker({ value, colorScheme, onChange, onClose }) {
  const isDialog = Platform.OS === 'android';

  function handleValueChange(_event, date) {
    if (isDialog) onClose();
    onChange(date);
  }

  return (
    <DateTimePicker
      mode="time"
      display={isDialog ? 'default' : 'spinner'}
      minuteInterval={30}
      themeVariant={colorScheme}
      value={value}
      onValueChange={handleValueChange}
      onDismiss={onClose}
    />
  );
}
