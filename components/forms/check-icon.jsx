import { Icon } from '../shared/icon.jsx';

/** The visible state of a row that has the checkbox role. */
export function CheckIcon({ isChecked }) {
  return (
    <Icon
      name={isChecked ? 'checkbox-marked-circle' : 'checkbox-blank-circle-outline'}
      size={26}
      tone={isChecked ? 'accent' : 'muted'}
    />
  );
}
