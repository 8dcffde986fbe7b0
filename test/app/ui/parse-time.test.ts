import { expect, test } from 'vitest';
import { parseTime } from '@/components/ui/date/parse-time';

test.each([
  ['9', '09:00'],
  ['18', '18:00'],
  ['930', '09:30'],
  ['0930', '09:30'],
  ['9.30', '09:30'],
  ['23:59', '23:59'],
  ['１８：３０', '18:30'],
])('%j is read as %s', (text, expectedTime) => {
  expect(parseTime(text)).toBe(expectedTime);
});

test.each(['', '24', '960', '9:3', '12345', 'noon'])('%j is not a time', (text) => {
  expect(parseTime(text)).toBeNull();
});
