import fc from 'fast-check';
import { z } from 'zod';

type JsonSchema = z.core.JSONSchema.JSONSchema;

// No value is an HTTP URL, so an integration or a push subscription never contacts another host.
const EDGE_STRINGS = [
  '',
  ' ',
  '\0',
  'a\ud800',
  '%_\\',
  `'"; --`,
  'a:* & !(b',
  '__proto__',
  '예산 会議 ประชุม',
  '👨‍👩‍👧',
  '\u0301',
  'x'.repeat(3000),
];
const EDGE_NUMBERS = [0, 1, -1, 0.5, 2 ** 15, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e300];
const EDGE_DATES = ['0000-01-01', '0001-01-01', '0099-12-31', '1969-12-31', '2024-02-29', '9999-12-31'];
const EDGE_TIMES = ['00:00:00Z', '00:00:00+23:59', '23:59:59.9999999-23:59'];

const wrongValue = fc.constantFrom<unknown>(
  null,
  true,
  [],
  [[]],
  {},
  { toString: 1 },
  ...EDGE_STRINGS,
  ...EDGE_NUMBERS,
);

function createStringArbitrary(schema: JsonSchema, ids: string[]) {
  if (schema.format === 'uuid') return fc.constantFrom(...ids);
  if (schema.format === 'date') return fc.constantFrom(...EDGE_DATES);
  if (schema.format === 'date-time') {
    return fc.constantFrom(...EDGE_DATES.flatMap((date) => EDGE_TIMES.map((time) => `${date}T${time}`)));
  }
  const longestText = '가'.repeat(Math.min(schema.maxLength ?? 100, 10_000));
  return fc.oneof(
    fc.constantFrom(...EDGE_STRINGS, longestText, '00:00', '23:59', 'Pacific/Kiritimati', 'fuzz@example.com'),
    fc.string({ unit: 'binary' }),
  );
}

/** Values of the type that `schema` declares. Each nested value may instead be its part of `example`. */
function createTypedArbitrary(schema: JsonSchema, example, ids: string[]): fc.Arbitrary<unknown> {
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives)
    return fc.oneof(...alternatives.map((option) => createTypedArbitrary(option, example, ids)));
  if (schema.const !== undefined) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  switch (schema.type) {
    case 'object': {
      // A record declares no properties, so it takes the example's keys.
      const keys = Object.keys(schema.properties ?? example ?? {});
      const getSchema = (key: string) =>
        (schema.properties?.[key] ?? schema.additionalProperties) as JsonSchema;
      return fc.record(
        Object.fromEntries(
          keys.map((key) => [key, createFieldArbitrary(getSchema(key), example?.[key], ids)]),
        ),
      );
    }
    case 'array':
      return fc.array(createFieldArbitrary(schema.items as JsonSchema, example?.[0], ids), { maxLength: 3 });
    case 'string':
      return createStringArbitrary(schema, ids);
    case 'integer':
    case 'number':
      return fc.constantFrom(...EDGE_NUMBERS, schema.minimum ?? 0, schema.maximum ?? 0);
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      return wrongValue;
  }
}

/** Mostly valid, so that most inputs pass validation and reach the service. */
function createFieldArbitrary(schema: JsonSchema, example: unknown, ids: string[]) {
  return fc.oneof(
    { weight: 8, arbitrary: fc.constant(example) },
    { weight: 8, arbitrary: createTypedArbitrary(schema, example, ids) },
    { weight: 1, arbitrary: wrongValue },
  );
}

/** Variations of the valid `example` that follow `schema`. Every generated id is one of `ids`. */
export function createInputArbitrary(schema: z.ZodType | undefined, example: unknown, ids: string[]) {
  if (!schema) return fc.constant(example);
  return createTypedArbitrary(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }), example, ids);
}
