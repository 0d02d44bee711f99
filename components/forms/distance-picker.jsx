import { View } from 'react-native';
import { listPrDistances, PR_DISTANCES } from '../../domain/distances.js';
import { AppText } from '../shared/app-text.jsx';
import { Chip } from './chip.jsx';

const SURFACES = [
  { surface: 'track', label: 'Track', chipClass: 'min-w-[30%] grow' },
  { surface: 'road', label: 'Road', chipClass: 'grow' },
];

/** Selects one of the ten PR distances. */
export function DistancePicker({ value, onChange }) {
  return SURFACES.map(({ surface, label, chipClass }) => (
    <View key={surface} className="gap-1.5">
      <AppText variant="label">{label}</AppText>
      <View role="radiogroup" aria-label={`${label} distance`} className="flex-row flex-wrap gap-2">
        {listPrDistances(surface).map((distance) => (
          <Chip
            key={distance}
            label={PR_DISTANCES[distance].label}
            isSelected={distance === value}
            className={chipClass}
            onPress={() => onChange(distance)}
          />
        ))}
      </View>
    </View>
  ));
}
