import { format } from 'date-fns/format';
import { set } from 'date-fns/set';

export function BrowserTimePicker({ value, colorScheme, onChange }) {
  function handleChange(event) {
    if (event.target.value === '') return;
    const [hours, minutes] = event.target.value.split(':').map(Number);
    onChange(set(value, { hours, minutes }));
  }

  return (
    <input
      aria-label="Practice hour"
      type="time"
      value={format(value, 'HH:mm')}
      onChange={handleChange}
      style={{ alignSelf: 'center', colorScheme, color: 'FieldText', padding: 12 }}
    />
  );
}
