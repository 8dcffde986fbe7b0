import { expect, test } from 'vitest';
import { parseConfig } from '@/server/src/config';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://madang@localhost/madang',
  SECRET_KEY: 'k'.repeat(32),
  PUBLIC_URL: 'https://chat.example.com/',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'madang@example.com',
  WORKSPACE_CREATORS: 'it@example.com',
};

test.each(Object.keys(REQUIRED_SETTINGS))('a missing %s is named', (name) => {
  expect(() => parseConfig({ ...REQUIRED_SETTINGS, [name]: '' })).toThrow(`${name}: required`);
});

test.each([
  ['SECRET_KEY', 'short'],
  ['PUBLIC_URL', 'chat.example.com'],
  ['PUBLIC_URL', 'https://example.com/chat'],
  ['WORKSPACE_CREATORS', 'everyone'],
  ['PORT', 'http'],
  ['TRUST_PROXY', 'true'],
  ['DEFAULT_PLAN', 'gold'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => parseConfig({ ...REQUIRED_SETTINGS, [name]: value })).toThrow(name);
});

test('no proxy is trusted by default', () => {
  expect(parseConfig(REQUIRED_SETTINGS).TRUST_PROXY).toBe(0);
});
