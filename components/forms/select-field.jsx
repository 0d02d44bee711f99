import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../shared/app-text.jsx';
import { Icon } from '../shared/icon.jsx';
import { Touchable } from '../shared/touchable.jsx';
import { OptionSheet } from './option-sheet.jsx';

/** The closed state of a select. It grows to share a `flex-row flex-wrap` line with others. */
export function SelectButton({ label, valueLabel, onPress }) {
  return (
    <Touchable
      label={`${label}: ${valueLabel}`}
      className="max-w-full grow flex-row items-center justify-between rounded-[12px] border border-border bg-card py-1.5 pl-3 pr-1"
      onPress={() => onPress()}
    >
      <View className="shrink">
        <AppText variant="caption" tone="muted">
          {label}
        </AppText>
        <AppText variant="bodyStrong">{valueLabel}</AppText>
      </View>
      <Icon name="chevron-down" />
    </Touchable>
  );
}

export function SelectField({ label, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <SelectButton
        label={label}
        valueLabel={selectedOption.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
