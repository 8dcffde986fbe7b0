import { expect, test } from 'vitest';
import type { Language } from '@/contract/languages';
import { listTimeZones } from '@/server/src/modules/workspaces/time-zone-names';

function findNames(timeZone: string, language: Language) {
  return listTimeZones(language).find((names) => names.timeZone === timeZone);
}

test("a country's only zone has the country's name in the requested language", () => {
  expect(findNames('Asia/Tokyo', 'ko')?.locationName).toBe('일본');
});

test('a zone in a country with several names its city', () => {
  expect(findNames('America/New_York', 'ko')?.locationName).toBe('미국 (New York)');
});

test('the keywords include a main city that the IANA name lacks', () => {
  expect(findNames('Asia/Ho_Chi_Minh', 'ko')?.keywords).toMatch(/Vietnam .*Hanoi/);
});
