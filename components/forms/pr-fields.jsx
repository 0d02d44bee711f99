import { formatDurationInput } from '../../domain/duration.js';
import { DistancePicker } from './distance-picker.jsx';
import { getTextFieldProps } from './formik-field.js';
import { TextField } from './text-field.jsx';

const MINUTES_HELP = { placeholder: 'mm:ss', hint: 'Digits are enough: 1742 is 17:42.' };
const HOURS_HELP = { placeholder: 'h:mm:ss', hint: 'Digits are enough: 14500 is 1:45:00.' };
const HELP_BY_DISTANCE = { half: HOURS_HELP, marathon: HOURS_HELP };

/** The distance picker and time field, bound to the `prDistance` and `prTime` of `formik`. */
export function PrFields({ formik, timeLabel, onSubmitEditing }) {
  const { prDistance } = formik.values;
  return (
    <>
      <DistancePicker
        value={prDistance}
        onChange={(distance) => formik.setFieldValue('prDistance', distance)}
      />
      <TextField
        label={timeLabel}
        variant="figure"
        keyboardType="number-pad"
        returnKeyType="done"
        maxLength={12}
        {...(HELP_BY_DISTANCE[prDistance] ?? MINUTES_HELP)}
        {...getTextFieldProps(formik, 'prTime')}
        onChangeText={(text) => formik.setFieldValue('prTime', formatDurationInput(text))}
        onSubmitEditing={onSubmitEditing}
      />
    </>
  );
}
