import { expect, test } from 'vitest';
import { getInitials } from '@/components/ui/initials';

test.each([
  ['Minji Kim', 'MK'],
  ['đặng thị ánh'.normalize('NFD'), 'ĐÁ'],
  ['Dewi', 'D'],
  ['김민지', '민지'],
  ['佐藤 健二', '佐藤'],
  ['เอกชัย ใจดี', 'อจ'],
  ['', ''],
])('the initials of %j are %j', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
