/** Both sizes fit in a request of 32 KB, so only a schema can refuse them. */
const OVERSIZED_STRING_LENGTH = 20_000;
const OVERSIZED_ARRAY_LENGTH = 1000;

const VALUES_BY_TYPE = {
  string: 'text',
  number: 7,
  boolean: true,
  array: [{}],
  object: {key: 'value'},
};

function getJsonType(value) {
  if (value === null) {
    return 'null';
  }
  return Array.isArray(value) ? 'array' : typeof value;
}

export function createNestedValue(depth) {
  return JSON.parse(`${'[{"a":'.repeat(depth / 2)}0${'}]'.repeat(depth / 2)}`);
}

/** Each returns the invalid replacements of one valid value. */
export const MUTATORS = {
  'wrong types': value =>
    Object.entries(VALUES_BY_TYPE)
      .filter(([type]) => type !== getJsonType(value))
      .map(([, replacement]) => replacement),
  'unknown fields': value =>
    getJsonType(value) === 'object'
      ? ['unknownField', '__proto__'].map(key => ({
          ...value,
          [key]: {role: 'moderator'},
        }))
      : [],
  'oversized values': value => {
    if (typeof value === 'string') {
      return [value.padEnd(OVERSIZED_STRING_LENGTH, 'a')];
    }
    return Array.isArray(value)
      ? [Array(OVERSIZED_ARRAY_LENGTH).fill(value[0])]
      : [];
  },
  'deeply nested values': () => [createNestedValue(5000)],
};

/** Lists `value` and all values inside it, each with a function that returns the root with that value replaced. */
function listNodes(
  value,
  path = 'input',
  replace = replacement => replacement,
) {
  const node = {path, value, replace};
  if (Array.isArray(value)) {
    return value.length > 0
      ? [
          node,
          ...listNodes(value[0], `${path}[0]`, item =>
            replace(value.with(0, item)),
          ),
        ]
      : [];
  }
  if (getJsonType(value) === 'object') {
    const children = Object.keys(value).flatMap(key =>
      listNodes(value[key], `${path}.${key}`, field =>
        replace({...value, [key]: field}),
      ),
    );
    return [node, ...children];
  }
  return value === null ? [] : [node];
}

/** Applies `mutate` once to every path that has a value in one of `validInputs`. */
export function createInvalidInputs(validInputs, mutate) {
  const nodesByPath = new Map(
    validInputs
      .flatMap(input => listNodes(input))
      .map(node => [node.path, node]),
  );
  return [...nodesByPath.values()].flatMap(({path, value, replace}) =>
    mutate(value).map(replacement => ({path, input: replace(replacement)})),
  );
}
