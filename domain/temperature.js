import { formatDecimal } from './text.js';

export const TEMP_UNITS = ['F', 'C'];
const MIN_MANUAL_TEMP_F = -20;
const MAX_MANUAL_TEMP_F = 130;

function convertFromFahrenheit(tempF, tempUnit) {
  return tempUnit === 'C' ? ((tempF - 32) * 5) / 9 : tempF;
}

function convertToFahrenheit(degrees, tempUnit) {
  return tempUnit === 'C' ? (degrees * 9) / 5 + 32 : degrees;
}

/** Formats `tempF` as whole degrees of `tempUnit`, without the unit's letter: "84°". */
export function formatDegrees(tempF, tempUnit) {
  return `${formatDecimal(Math.round(convertFromFahrenheit(tempF, tempUnit)))}°`;
}

/** Formats `tempF` as the text of a manual entry field. */
export function formatTemperatureInput(tempF, tempUnit) {
  return formatDecimal(convertFromFahrenheit(tempF, tempUnit)).replace('−', '-');
}

/** Reads typed degrees of `tempUnit` as °F, or returns null if `text` is not a number. */
function parseTemperature(text, tempUnit) {
  const numberText = text.trim().replace(/^[−–]/, '-').replace(',', '.');
  if (!/^-?(\d+\.?\d*|\.\d+)$/.test(numberText)) return null;
  return convertToFahrenheit(Number(numberText), tempUnit);
}

/** Converts the text of a manual entry field between units. Text that is no number is unchanged. */
export function convertTemperatureInput(text, fromUnit, toUnit) {
  const tempF = parseTemperature(text, fromUnit);
  return tempF === null ? text : formatTemperatureInput(tempF, toUnit);
}

function isInManualRange(tempF) {
  return tempF !== null && tempF >= MIN_MANUAL_TEMP_F && tempF <= MAX_MANUAL_TEMP_F;
}

function getRangeError(text, tempUnit) {
  const isIncomplete = text === '' || text === '-';
  if (isIncomplete || isInManualRange(parseTemperature(text, tempUnit))) return undefined;
  // The bounds round inward, so that each bound in the message is itself accepted.
  const min = Math.ceil(convertFromFahrenheit(MIN_MANUAL_TEMP_F, tempUnit) * 10) / 10;
  const max = Math.floor(convertFromFahrenheit(MAX_MANUAL_TEMP_F, tempUnit) * 10) / 10;
  return `Enter ${formatDecimal(min)} to ${formatDecimal(max)} °${tempUnit}.`;
}

/**
 * Reads a manual entry. `reading` is null unless both fields are valid. `errors` has a message
 * for each invalid field, except one that has no digits typed yet.
 */
export function parseManualReading({ tempText, dewText }, tempUnit) {
  const tempF = parseTemperature(tempText, tempUnit);
  const dewF = parseTemperature(dewText, tempUnit);
  const errors = {
    tempText: getRangeError(tempText, tempUnit),
    dewText: getRangeError(dewText, tempUnit),
  };
  if (!isInManualRange(tempF) || !isInManualRange(dewF)) return { reading: null, errors };
  if (dewF > tempF) {
    return { reading: null, errors: { dewText: 'Dew point can’t be above the temperature.' } };
  }
  return { reading: { tempF, dewF }, errors };
}
