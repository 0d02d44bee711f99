import { useCallback } from 'react';
import { CardList } from '../shared/card-list.jsx';
import { Icon } from '../shared/icon.jsx';
import { ListRow } from '../shared/list-row.jsx';
import { Sheet } from '../shared/sheet.jsx';

/** A sheet's height follows its first render, which must therefore fill the screen. */
const MAX_VISIBLE_OPTION_COUNT = 14;

const getOptionKey = (option) => String(option.value);

/** A single choice among `options`, each `{ value, label, description?, leading? }`. */
export function OptionList({ options, value, onSelect, ...listProps }) {
  const renderRow = useCallback(
    (option) => {
      const isSelected = option.value === value;
      return (
        <ListRow
          role="radio"
          aria-checked={isSelected}
          title={option.label}
          subtitle={option.description}
          tone={isSelected ? 'accent' : 'text'}
          leading={option.leading}
          trailing={isSelected && <Icon name="check" size={22} tone="accent" />}
          onPress={() => onSelect(option.value)}
        />
      );
    },
    [value, onSelect],
  );

  return (
    <CardList
      items={options}
      getKey={getOptionKey}
      initialNumToRender={MAX_VISIBLE_OPTION_COUNT}
      renderRow={renderRow}
      {...listProps}
    />
  );
}

/** An OptionList in a sheet that closes on selection. */
export function OptionSheet({ title, options, value, onChange, onClose }) {
  function handleSelect(selectedValue) {
    onClose();
    onChange(selectedValue);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <OptionList options={options} value={value} onSelect={handleSelect} />
    </Sheet>
  );
}
