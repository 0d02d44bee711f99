import { View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { FieldError } from '../forms/field-error.jsx';
import { getBorderClass } from '../forms/text-field.jsx';
import { AppText } from '../shared/app-text.jsx';

export const CODE_LENGTH = 6;
/** Leaves room for the spaces and words around a pasted code. */
const MAX_PASTE_LENGTH = 200;
const ROW_STYLE = { gap: 8 };

export function CodeInput({ value, error, onChange }) {
  return (
    <View className="gap-1.5">
      <AppText variant="label">Code</AppText>
      <CodeField
        aria-label="Code"
        cellCount={CODE_LENGTH}
        maxLength={MAX_PASTE_LENGTH}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        autoFocus
        rootStyle={ROW_STYLE}
        value={value}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        renderCell={({ index, symbol, isFocused }) => (
          <View
            key={index}
            aria-hidden
            className={`min-h-16 flex-1 items-center justify-center rounded-[12px] border bg-card ${getBorderClass(error && !isFocused, isFocused)}`}
          >
            <AppText variant="statistic">{symbol}</AppText>
          </View>
        )}
      />
      {error && <FieldError message={error} variant="label" />}
    </View>
  );
}
