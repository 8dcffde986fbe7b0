import { expect, test } from 'vitest';
import { getDeviceFileName } from '@/services/files/device-file-name';

test('an ordinary name is unchanged', () => {
  expect(getDeviceFileName('3분기 báo cáo (1).xlsx')).toBe('3분기 báo cáo (1).xlsx');
});

test('reserved characters are replaced', () => {
  expect(getDeviceFileName('50% off? #1.pdf')).toBe('50_ off_ _1.pdf');
});

test('a long name fits in 255 bytes', () => {
  expect(Buffer.byteLength(getDeviceFileName(`${'🙂'.repeat(200)}.xlsx`))).toBeLessThanOrEqual(255);
});

test('a duplicate name gets the first unused number', () => {
  expect(getDeviceFileName('plan.pdf', ['plan.pdf', 'plan (1).pdf'])).toBe('plan (2).pdf');
});
