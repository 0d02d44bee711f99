import { View } from 'react-native';
import { RepDistanceField } from './rep-distance-field.jsx';
import { SelectField } from './select-field.jsx';
import { REP_BAND_OPTIONS, ZONE_OPTIONS } from './workout-options.js';

/** Selects the `zone`, `repBand` and `repDistanceM` of `workout`. `onChange` takes the changed field. */
export function WorkoutFields({ workout, isDistanceOptional = false, onChange }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      <SelectField
        label="Zone"
        options={ZONE_OPTIONS}
        value={workout.zone}
        onChange={(zone) => onChange({ zone })}
      />
      <SelectField
        label="Rep length"
        options={REP_BAND_OPTIONS}
        value={workout.repBand}
        onChange={(repBand) => onChange({ repBand })}
      />
      <RepDistanceField
        value={workout.repDistanceM}
        isOptional={isDistanceOptional}
        onChange={(repDistanceM) => onChange({ repDistanceM })}
      />
    </View>
  );
}
