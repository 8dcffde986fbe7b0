import { groupBy, mapValues, uniqBy } from 'es-toolkit';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { setUpTestServer } from '@/test/support/test-server';
import { getAccessRule } from './access-table';
import { createInputArbitrary } from './arbitrary-input';
import { createFixture, type Fixture } from './fixture';
import { type Operation, type OperationInput, OPERATIONS, orderDeletionsLast } from './operations';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUN_COUNT = Number(process.env.FUZZ_RUNS ?? 30);
const SERVER_ERROR_CODES = ['internal_error', 'unavailable'];

const server = setUpTestServer({ RATE_LIMIT_SCALE: '1000' });

function generateInputs({ name, schemas }: Operation, fixture: Fixture): OperationInput[] {
  const { input: example } = getAccessRule(fixture, name);
  const ids = Object.values(fixture.ids);
  const arbitrary = fc.record(
    mapValues(schemas, (schema, part) => createInputArbitrary(schema, example[part], ids)),
  );
  const inputs = fc.sample(arbitrary, { seed: SEED, numRuns: RUN_COUNT }) as OperationInput[];
  return uniqBy(inputs, (input) => JSON.stringify(input)).map(({ params = {}, query = {}, body }) => ({
    params: mapValues(params, convertToUrlText) as Record<string, string>,
    query: mapValues(query, convertToUrlText),
    body,
  }));
}

/** A URL holds only well-formed text. */
function convertToUrlText(value: unknown) {
  return typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);
}

/** Each group has its own fixture, since an input may archive the room or end the caller's session. */
const operationsByResource = groupBy(OPERATIONS, ({ name }) => name.match(/[a-z]+/)![0]);

describe.each(Object.entries(operationsByResource))('%s', (_resourceName, operations) => {
  let fixture: Fixture;
  beforeAll(async () => {
    fixture = await createFixture(server);
  });

  test.each(orderDeletionsLast(operations))(
    '$name answers every input without a server error',
    async (operation) => {
      const { entitledCaller } = getAccessRule(fixture, operation.name);
      for (const input of generateInputs(operation, fixture)) {
        // `RATE_LIMIT_SCALE` does not raise the open API's limit.
        if (entitledCaller === fixture.apiKey)
          await server.getContext().db.$client.query('delete from rate_limits');
        const response = await operation.sendInput(entitledCaller, input);
        expect
          .soft(SERVER_ERROR_CODES, JSON.stringify(input).slice(0, 400))
          .not.toContain(response.error?.code);
      }
    },
  );
});
