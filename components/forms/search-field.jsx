import { IconButton } from '../shared/icon-button.jsx';
import { TextField } from './text-field.jsx';

export function SearchField({ label, value, onChangeText, ...inputProps }) {
  return (
    <TextField
      label={label}
      isLabelHidden
      icon="magnify"
      placeholder={label}
      autoCorrect={false}
      returnKeyType="search"
      value={value}
      onChangeText={onChangeText}
      trailing={
        value !== '' && (
          <IconButton label="Clear search" icon="close" onPress={() => onChangeText('')} />
        )
      }
      {...inputProps}
    />
  );
}
