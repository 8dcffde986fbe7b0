import { expect, test } from 'vitest';
import { serializeLoggedError } from '@/server/src/logger';

const requestError = Object.assign(new Error('Request failed'), {
  code: 'ECONNRESET',
  headers: { Authorization: 'Bearer secret' },
});
const error = new Error('1 of 2 pushes failed.', { cause: requestError });

test('a logged error includes its cause', () => {
  expect(serializeLoggedError(error)).toMatchObject({
    cause: { message: 'Request failed', code: 'ECONNRESET' },
  });
});

test('a logged cause omits the properties outside the allowlist', () => {
  expect(serializeLoggedError(error)).not.toHaveProperty('cause.headers');
});
