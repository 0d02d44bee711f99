import { isSameGroup, listGroups } from '../../domain/roster.js';
import { useRosterStore } from '../../store/roster-store.js';
import { Chip, ChipRow } from '../forms/chip.jsx';
import { getTextFieldProps } from '../forms/formik-field.js';
import { TextField } from '../forms/text-field.jsx';

/** The `group` field of `formik`, with the roster's groups as suggestions. */
export function GroupField({ formik, hint }) {
  const groups = listGroups(useRosterStore((state) => state.athletes));
  return (
    <>
      <TextField
        label="Group"
        placeholder="Optional"
        autoCapitalize="words"
        returnKeyType="done"
        hint={hint}
        {...getTextFieldProps(formik, 'group')}
      />
      {groups.length > 0 && (
        <ChipRow label="Existing groups">
          {groups.map(({ name }) => (
            <Chip
              key={name}
              label={name}
              isSelected={isSameGroup(name, formik.values.group)}
              onPress={() => formik.setFieldValue('group', name)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
