// Derives invalid values from the JSON schema of a parameter or a field.
export const UNKNOWN_ID = '0190a8c0-0000-7000-8000-000000000000';
export const MONTH_PATTERN = '^\\d{4}-\\d{2}$';

const MAX_TEXT_LENGTH = 2_000;

const MALFORMED_TEXTS = {
  uuid: ['1', "'", UNKNOWN_ID.slice(1), `${UNKNOWN_ID}0`, UNKNOWN_ID.replace('a', 'g')],
  date: [
    '2026-02-30',
    '2026-13-01',
    '2026-3-1',
    '2026-03',
    '0000-01-01',
    '1999-12-31',
    '2100-01-01',
    '2026-03-01T00:00:00Z',
  ],
  'date-time': [
    'now',
    '2026-03-15',
    '2026-02-30T02:00:00.000Z',
    '2026-03-15T25:00:00.000Z',
    '2026-03-15T02:00:00',
  ],
  [MONTH_PATTERN]: ['2026-00', '2026-13', '2026-3', '2026-03-01', '0000-01', '1999-12', '2100-01'],
};

/** Values that break a rule which the schema does not state. */
const INVALID_VALUES_BY_FIELD = {
  email: ['li', 'li@', 'li@example.com,wu@example.com', 'li@example.com\nwu@example.com'],
  contactPhone: ['12345', '1'.repeat(21), 'unknown'],
  defaultSharePct: [1.005, 1e-7],
  partnerSharePct: [1.005, 1e-7],
};

const SAMPLES_BY_TYPE = {
  string: '1',
  number: 1,
  boolean: true,
  array: [],
  object: {},
  null: null,
};

function listInvalidTexts(schema) {
  const overlongText = 'x'.repeat((schema.maxLength ?? MAX_TEXT_LENGTH) + 1);
  const unknownOptions = schema.enum ? ['constructor', schema.enum[0].toUpperCase()] : [];
  return [
    'a\0b',
    overlongText,
    ...unknownOptions,
    ...(MALFORMED_TEXTS[schema.format ?? schema.pattern] ?? []),
  ];
}

function listInvalidNumbers({ type, minimum, maximum }) {
  const numbers = [1e30, -1e30];
  if (minimum !== undefined) numbers.push(minimum - 1);
  if (maximum !== undefined) numbers.push(maximum + 1);
  if (type === 'integer') numbers.push(1.5);
  return numbers;
}

function listInvalidArrays({ items, minItems, maxItems }, [validItem] = []) {
  const arrays = listInvalidJsonValues({ schema: items, validValue: validItem }).map((item) => [
    item,
  ]);
  if (minItems) arrays.push([]);
  if (maxItems) arrays.push(Array(maxItems + 1).fill(validItem));
  return arrays;
}

function listInvalidObjects(schema, validObject) {
  return listFields(schema).flatMap((field) =>
    listInvalidJsonValues(field).map((value) => ({ ...validObject, [field.name]: value })),
  );
}

/** Lists the properties of an object schema in the form of OpenAPI parameters. */
export function listFields({ properties = {}, required = [] } = {}) {
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    schema,
    required: required.includes(name),
  }));
}

/** `undefined` in the result leaves out a required field. */
export function listInvalidJsonValues({ name, schema, required, validValue }) {
  const types = [schema.type].flat().map((type) => (type === 'integer' ? 'number' : type));
  const listValuesOfType = {
    string: () => [
      ...listInvalidTexts(schema),
      'a\uD800b',
      'a\uDC00b',
      ...(required ? ['', ' '] : []),
    ],
    number: () => listInvalidNumbers(schema),
    boolean: () => [],
    array: () => listInvalidArrays(schema, validValue),
    object: () => listInvalidObjects(schema, validValue),
  }[types[0]];
  const otherTypes = Object.keys(SAMPLES_BY_TYPE).filter((type) => !types.includes(type));
  return [
    ...(required ? [undefined] : []),
    ...otherTypes.map((type) => SAMPLES_BY_TYPE[type]),
    ...listValuesOfType(),
    ...(INVALID_VALUES_BY_FIELD[name] ?? []),
  ];
}

/** For a query parameter or a multipart text field. An array in the result repeats it. */
export function listInvalidFormValues({ schema, required, validValue }) {
  const listValuesOfType = {
    string: () => listInvalidTexts(schema),
    integer: () => [...listInvalidNumbers(schema), 'many', 'NaN', 'Infinity', '', '1\0'],
    boolean: () => ['maybe', 'null', '', 'true\0'],
  }[schema.type];
  const repeatedValue = validValue ?? schema.enum?.[0] ?? '1';
  return [
    ...(required ? [undefined, ''] : []),
    [repeatedValue, repeatedValue],
    ...listValuesOfType(),
  ];
}

export function listInvalidPathValues({ schema }) {
  return [...listInvalidTexts(schema), 'null', 'undefined'].map(encodeURIComponent);
}

/** An HTTP client cannot send a NUL character in a header. */
export function listInvalidHeaderValues({ schema }) {
  return ['', ...listInvalidTexts(schema).filter((text) => !text.includes('\0'))];
}
