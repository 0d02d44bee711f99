import { useFormik } from 'formik';
import { useState } from 'react';
import {
  formatRepDistance,
  MAX_REP_DISTANCE_M,
  MIN_REP_DISTANCE_M,
  parseRepDistance,
  REP_DISTANCES_M,
} from '../../domain/distances.js';
import { Button } from '../shared/button.jsx';
import { Sheet } from '../shared/sheet.jsx';
import { SheetBody, SheetFooter } from '../shared/sheet-content.jsx';
import { getTextFieldProps } from './formik-field.js';
import { SelectField } from './select-field.jsx';
import { TextField } from './text-field.jsx';

const NONE_OPTION = { value: null, label: 'None', description: 'Show paces instead of rep times' };
const CUSTOM_OPTION = { value: 'custom', label: 'Custom…' };
const RANGE_MESSAGE = `Enter whole meters, from ${MIN_REP_DISTANCE_M} to ${MAX_REP_DISTANCE_M}.`;

export function buildDistanceOption(meters) {
  return { value: meters, label: formatRepDistance(meters) };
}

function CustomDistanceForm({ onSubmit }) {
  const formik = useFormik({
    initialValues: { meters: '' },
    validate: ({ meters }) => (parseRepDistance(meters) ? {} : { meters: RANGE_MESSAGE }),
    onSubmit: ({ meters }) => onSubmit(parseRepDistance(meters)),
  });

  return (
    <>
      <SheetBody>
        <TextField
          label="Meters per rep"
          variant="figure"
          autoFocus
          keyboardType="number-pad"
          returnKeyType="done"
          {...getTextFieldProps(formik, 'meters')}
          onSubmitEditing={formik.submitForm}
        />
      </SheetBody>
      <SheetFooter>
        <Button label="Use this distance" onPress={formik.submitForm} />
      </SheetFooter>
    </>
  );
}

/** Selects a standard or custom rep distance in meters; null too if `isOptional`. */
export function RepDistanceField({ value, isOptional, onChange }) {
  const [isCustomOpen, setIsCustomOpen] = useState(false);
  const distances = new Set(value === null ? REP_DISTANCES_M : [...REP_DISTANCES_M, value]);
  const options = [
    ...(isOptional ? [NONE_OPTION] : []),
    ...[...distances].map(buildDistanceOption),
    CUSTOM_OPTION,
  ];

  function handleChange(selectedValue) {
    const isCustom = selectedValue === CUSTOM_OPTION.value;
    setIsCustomOpen(isCustom);
    if (!isCustom) onChange(selectedValue);
  }

  return (
    <>
      <SelectField label="Distance" options={options} value={value} onChange={handleChange} />
      {isCustomOpen && (
        <Sheet title="Custom distance" onClose={() => setIsCustomOpen(false)}>
          <CustomDistanceForm onSubmit={handleChange} />
        </Sheet>
      )}
    </>
  );
}
