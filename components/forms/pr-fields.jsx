import { View } from 'react-native';
import { listPrDistances, PR_DISTANCES } from '../../domain/distances.js';
import { formatDurationInput } from '../../domain/duration.js';
import { AppText } from '../shared/app-text.jsx';
import { Chip } from './chip.jsx';
import { getTextFieldProps } from './formik-field.js';
import { TextField } from './text-field.jsx';

const SURFACES = [
  { surface: 'track', label: 'Track', chipClass: 'min-w-[30%] grow' },
  { surface: 'road', label: 'Road', chipClass: 'grow' },
];

const MINUTES_HELP = { placeholder: 'mm:ss', hint: 'Digits are enough: 1742 is 17:42.' };
const HOURS_HELP = { placeholder: 'h:mm:ss', hint: 'Digits are enough: 14500 is 1:45:00.' };
const HELP_BY_DISTANCE = { half: HOURS_HELP, marathon: HOURS_HELP };

/** The distance picker and time field, bound to the `prDistance` and `prTime` of `formik`. */
export function PrFields({ formik, timeLabel, onSubmitEditing }) {
  const { prDistance } = formik.values;
  return (
    <>
      {SURFACES.map(({ surface, label, chipClass }) => (
        <View key={surface} className="gap-1.5">
          <AppText variant="label">{label}</AppText>
          <View
            role="radiogroup"
            aria-label={`${label} distance`}
            className="flex-row flex-wrap gap-2"
          >
            {listPrDistances(surface).map((distance) => (
              <Chip
                key={distance}
                label={PR_DISTANCES[distance].label}
                isSelected={distance === prDistance}
                className={chipClass}
                onPress={() => formik.setFieldValue('prDistance', distance)}
              />
            ))}
          </View>
        </View>
      ))}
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
