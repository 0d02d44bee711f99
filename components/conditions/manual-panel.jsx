import { useState } from 'react';
import { View } from 'react-native';
import { buildManualConditions } from '../../domain/conditions.js';
import {
  convertTemperatureInput,
  formatTemperatureInput,
  parseManualReading,
} from '../../domain/temperature.js';
import { useNow } from '../../hooks/use-now.js';
import { useConditionsStore } from '../../store/conditions-store.js';
import { useSettingsStore } from '../../store/settings-store.js';
import { SegmentedControl } from '../forms/segmented-control.jsx';
import { TextField } from '../forms/text-field.jsx';
import { TEMP_UNIT_OPTIONS } from '../forms/unit-options.js';
import { AppText } from '../shared/app-text.jsx';
import { IconButton } from '../shared/icon-button.jsx';
import { SheetBody } from '../shared/sheet-content.jsx';
import { ConditionsFooter } from './conditions-footer.jsx';
import { HeatAdvice } from './heat-advice.jsx';
import { HeatSummary } from './heat-summary.jsx';
import { SlowdownCard } from './slowdown-card.jsx';

const FIELDS = [
  { name: 'tempText', label: 'Temperature' },
  { name: 'dewText', label: 'Dew point' },
];

/** The decimal pad has no minus key, so the field has its own. */
function TemperatureField({ label, value, onChangeText, ...fieldProps }) {
  const toggleSign = () => onChangeText(value.startsWith('-') ? value.slice(1) : `-${value}`);
  return (
    <View className="flex-1">
      <TextField
        label={label}
        variant="figure"
        keyboardType="decimal-pad"
        returnKeyType="done"
        maxLength={6}
        selectTextOnFocus
        value={value}
        onChangeText={onChangeText}
        trailing={
          <IconButton
            label={`Switch the sign of the ${label.toLowerCase()}`}
            icon="plus-minus-variant"
            onPress={toggleSign}
          />
        }
        {...fieldProps}
      />
    </View>
  );
}

function buildInitialTexts(conditions, tempUnit) {
  if (conditions?.source !== 'manual') return { tempText: '', dewText: '' };
  return {
    tempText: formatTemperatureInput(conditions.tempF, tempUnit),
    dewText: formatTemperatureInput(conditions.dewF, tempUnit),
  };
}

/** The Manual mode, below an optional `header`. */
export function ManualPanel({ header, onEdit }) {
  const nowMs = useNow();
  const conditions = useConditionsStore((state) => state.conditions);
  const tempUnit = useSettingsStore((state) => state.tempUnit);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const [texts, setTexts] = useState(() => buildInitialTexts(conditions, tempUnit));
  const { reading, errors } = parseManualReading(texts, tempUnit);

  function changeText(name, text) {
    setTexts({ ...texts, [name]: text });
    onEdit?.();
  }

  function changeUnit(nextUnit) {
    setTexts({
      tempText: convertTemperatureInput(texts.tempText, tempUnit, nextUnit),
      dewText: convertTemperatureInput(texts.dewText, tempUnit, nextUnit),
    });
    updateSettings({ tempUnit: nextUnit });
  }

  return (
    <>
      <SheetBody>
        {header}
        <View className="flex-row gap-3">
          {FIELDS.map(({ name, label }) => (
            <TemperatureField
              key={name}
              label={label}
              placeholder={`°${tempUnit}`}
              value={texts[name]}
              error={errors[name]}
              onChangeText={(text) => changeText(name, text)}
            />
          ))}
        </View>
        <SegmentedControl
          label="Temperature unit"
          options={TEMP_UNIT_OPTIONS}
          value={tempUnit}
          onChange={changeUnit}
        />
        <HeatSummary reading={reading} icon="pencil" caption="Entered by hand" />
        {reading ? (
          <>
            <HeatAdvice reading={reading} />
            <SlowdownCard reading={reading} />
          </>
        ) : (
          <AppText variant="caption" tone="muted" className="text-center">
            Most weather apps list the dew point under humidity.
          </AppText>
        )}
      </SheetBody>
      <ConditionsFooter conditions={reading && buildManualConditions(reading, nowMs)} />
    </>
  );
}
