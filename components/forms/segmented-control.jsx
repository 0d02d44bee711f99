import { View } from 'react-native';
import { AppText } from '../shared/app-text.jsx';
import { Touchable } from '../shared/touchable.jsx';

/** A single choice among a few `options`, each `{ value, label, disabled? }`. */
export function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-[23px] border border-border bg-card"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            disabled={option.disabled}
            className="grow p-[3px]"
            onPress={() => onChange(option.value)}
          >
            <View
              className={`grow items-center justify-center rounded-[19px] px-1 ${isSelected ? 'bg-primary' : 'bg-card'}`}
            >
              <AppText variant="control" tone={isSelected ? 'onPrimary' : 'muted'}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
