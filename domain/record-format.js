/**
 * @typedef {object} RecordFormat
 * @property {number} version
 * @property {Record<string, import('yup').Schema>} fields The schema of each stored field.
 */

/** Serialises the fields of `state` that `format` declares. */
export function encodeRecord(state, { version, fields }) {
  const entries = Object.keys(fields).map((name) => [name, state[name]]);
  return JSON.stringify({ version, state: Object.fromEntries(entries) });
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

const isValid = (schema, value) => schema.isValidSync(value, { strict: true });

/** Returns the valid part of `value`: an array loses only its invalid elements. */
function recoverField(schema, value) {
  if (schema.type === 'array' && Array.isArray(value)) {
    const validValue = value.filter((element) => isValid(schema.innerType, element));
    return { validValue, isIntact: validValue.length === value.length };
  }
  return value !== undefined && isValid(schema, value)
    ? { validValue: value, isIntact: true }
    : { isIntact: false };
}

/**
 * Parses and validates stored `text`. `state` holds every field that could be recovered.
 *
 * @param {string} text
 * @param {RecordFormat} format
 * @returns {{ status: 'intact' | 'corrupt' | 'newer', state: object }}
 */
export function decodeRecord(text, { version, fields }) {
  const record = parseJson(text);
  if (record?.version > version) return { status: 'newer', state: {} };
  if (record?.version !== version) return { status: 'corrupt', state: {} };

  const state = {};
  let status = 'intact';
  for (const [name, schema] of Object.entries(fields)) {
    const { validValue, isIntact } = recoverField(schema, record.state?.[name]);
    if (validValue !== undefined) state[name] = validValue;
    if (!isIntact) status = 'corrupt';
  }
  return { status, state };
}
