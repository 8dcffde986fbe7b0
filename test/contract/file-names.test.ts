import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createLineSchema } from '@/contract/fields';
import { FILE_NAME_MAX_LENGTH, normalizeFileName } from '@/contract/files';

test.each([
  ['../../report.pdf', '.._.._report.pdf'],
  ['invoice\u202Efdp.exe', 'invoicefdp.exe'],
  ['line\r\nbreak.txt', 'linebreak.txt'],
  ['..', 'file'],
  ['', 'file'],
])('%j becomes %j', (rawName, expectedName) => {
  expect(normalizeFileName(rawName)).toBe(expectedName);
});

test('a long name is cut and keeps its extension', () => {
  expect(normalizeFileName(`${'가'.repeat(300)}.xlsx`)).toBe(`${'가'.repeat(250)}.xlsx`);
});

test('any input gives one storable, non-empty path segment', () => {
  const segmentSchema = createLineSchema(FILE_NAME_MAX_LENGTH).regex(/^[^/\\]+$/);
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 400, size: 'max' }), (rawName) => {
      expect(segmentSchema.safeParse(normalizeFileName(rawName)).success).toBe(true);
    }),
    { seed: 1 },
  );
});
