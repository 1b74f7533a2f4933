import fc from 'fast-check';

const SEED = 20270108;
const CANDIDATE_COUNT = 300;

/** Values that satisfy the product's refinements, and values that are special to Firestore or JavaScript. */
const KNOWN_STRINGS = [
  'İstanbul',
  'Kadıköy',
  'CM',
  '123456',
  'DELETE',
  'Deniz Kaya',
  'nobody@example.com',
  '/media/unknown',
  '2000-02-29',
  '0001-01-01',
  '9999-12-31',
  '',
  ' ',
  '..',
  'a/b',
  '__name__',
  'constructor',
  '\ud800',
  '⚽',
];
const KNOWN_NUMBERS = [
  -1e308,
  -1,
  0,
  0.5,
  1,
  7,
  Number.MAX_SAFE_INTEGER,
  1e308,
];

function sampleArbitrary(arbitrary, count) {
  return fc.sample(arbitrary, {seed: SEED, numRuns: count});
}

function createStringArbitrary({checks}) {
  const pattern = checks.find(({kind}) => kind === 'regex')?.regex;
  return pattern
    ? fc.stringMatching(pattern)
    : fc.oneof(
        {arbitrary: fc.constantFrom(...KNOWN_STRINGS), weight: 4},
        {arbitrary: fc.string({unit: 'binary'}), weight: 1},
      );
}

function createNumberArbitrary({minValue, maxValue}) {
  return fc.oneof(
    fc.constantFrom(...KNOWN_NUMBERS),
    fc.integer({min: minValue ?? 0, max: maxValue ?? 100}),
  );
}

/** Generates values of the schema's type, which can still violate its constraints. */
function createCandidateArbitrary(schema) {
  const definition = schema._def;
  switch (definition.typeName) {
    case 'ZodString':
      return createStringArbitrary(definition);
    case 'ZodNumber':
      return createNumberArbitrary(schema);
    case 'ZodBoolean':
      return fc.boolean();
    case 'ZodLiteral':
      return fc.constant(schema.value);
    case 'ZodEnum':
      return fc.constantFrom(...schema.options);
    case 'ZodUnion':
    case 'ZodDiscriminatedUnion':
      return fc.oneof(...schema.options.map(createValidArbitrary));
    case 'ZodNullable':
      return fc.option(createValidArbitrary(schema.unwrap()), {freq: 2});
    case 'ZodOptional':
    case 'ZodDefault':
      return createCandidateArbitrary(definition.innerType);
    case 'ZodEffects':
      return createCandidateArbitrary(schema.innerType());
    case 'ZodPipeline':
      return createCandidateArbitrary(definition.in);
    case 'ZodArray':
      return fc.array(createValidArbitrary(schema.element), {maxLength: 3});
    case 'ZodObject':
      return fc.record(
        Object.fromEntries(
          Object.entries(schema.shape).map(([key, field]) => [
            key,
            createValidArbitrary(field),
          ]),
        ),
        {noNullPrototype: true},
      );
    default:
      throw new Error(
        `No generator for ${definition.typeName}. Add one to createCandidateArbitrary.`,
      );
  }
}

function createValidArbitrary(schema) {
  return fc.constantFrom(...generateValidValues(schema));
}

const valuesBySchema = new Map();

/** Returns distinct values that the zod `schema` accepts, the same ones in every run. */
export function generateValidValues(schema) {
  if (!valuesBySchema.has(schema)) {
    const candidates = sampleArbitrary(
      createCandidateArbitrary(schema),
      CANDIDATE_COUNT,
    );
    const candidatesByJson = new Map(
      candidates.map(value => [JSON.stringify(value), value]),
    );
    const values = [...candidatesByJson.values()].filter(
      value => schema.safeParse(value).success,
    );
    if (values.length === 0) {
      throw new Error(
        'No generated value satisfies the schema. Add one to KNOWN_STRINGS or KNOWN_NUMBERS.',
      );
    }
    valuesBySchema.set(schema, values);
  }
  return valuesBySchema.get(schema);
}
