import { afterEach, expect, test, vi } from 'vitest';
import { ApiError, parseErrorResponse } from '@/api/http/api-error';
import {
  formatDate,
  formatDuration,
  formatFileSize,
  formatListTimestamp,
  formatTime,
  translateError,
} from '@/lib/i18n';
import { applyLanguage } from '@/lib/i18n/i18n';

afterEach(async () => {
  vi.useRealTimers();
  await applyLanguage('en');
});

test('a calendar date is the same day in every time zone', () => {
  expect(formatDate('2027-03-08', 'date', 'America/Los_Angeles')).toBe('Mar 8, 2027');
});

test('Thai shows the Buddhist year', async () => {
  await applyLanguage('th');

  expect(formatDate('2027-03-08')).toContain('2570');
});

test('the first hour of the day is 00', () => {
  expect(formatTime('2027-03-07T15:05:00Z', 'Asia/Seoul')).toBe('00:05');
});

test.each([
  ['2027-03-08T00:10', '00:10'],
  ['2027-03-07T23:50', 'Yesterday'],
  ['2027-03-02T12:00', 'Tue'],
  ['2027-03-01T12:00', 'Mar 1'],
  ['2026-12-31T12:00', 'Dec 31, 2026'],
])('at 00:30 on 8 March, a list shows %s as %s', (localTime, expected) => {
  vi.setSystemTime('2027-03-08T00:30');

  expect(formatListTimestamp(localTime)).toBe(expected);
});

test.each([
  [0, '0 min'],
  [480, '8 h'],
  [1900, '31 h 40 min'],
])('%i minutes read %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test.each([
  [0, '0 B'],
  [1_258_291, '1.2 MB'],
  [1024 ** 4, '1 TB'],
])('%i bytes read %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});

test.each([
  [new TypeError('internal detail'), 'Something went wrong. Try again.'],
  [new ApiError('rate_limited', { retryAfterSeconds: 61 }), 'Too many attempts. Try again in 2 minutes.'],
  [
    parseErrorResponse({ error: { code: 'new_code' } }),
    'The server sent an answer that Madang doesn’t understand.',
  ],
])('%s is shown as "%s"', (error, expected) => {
  expect(translateError(error)).toBe(expected);
});
