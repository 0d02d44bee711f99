import { isSameGroup, listGroups } from '../../domain/roster.js';
import { Chip, ChipRow } from '../forms/chip.jsx';

/** Selects one group of `athletes`, or null for all. */
export function GroupFilter({ athletes, value, onChange }) {
  return (
    <ChipRow label="Group">
      <Chip
        label="All"
        count={athletes.length}
        isSelected={value === null}
        onPress={() => onChange(null)}
      />
      {listGroups(athletes).map(({ name, athleteCount }) => (
        <Chip
          key={name}
          label={name}
          count={athleteCount}
          isSelected={isSameGroup(name, value)}
          onPress={() => onChange(name)}
        />
      ))}
    </ChipRow>
  );
}
