import { expect, test } from 'vitest';
import { parseInvitees } from '@/features/admin/invite-form';

test('addresses copied from a mail client keep their names', () => {
  expect(parseInvitees('Nguyễn Mai <mai@example.com>; "Choi, Minho" <minho@example.com>')).toEqual([
    { email: 'mai@example.com', name: 'Nguyễn Mai' },
    { email: 'minho@example.com', name: 'Choi, Minho' },
  ]);
});

test.each([', ', ';', ' ', '\n'])(
  'addresses separated by %j are named after their local part',
  (separator) => {
    expect(parseInvitees(`mai@example.com${separator}minho@example.com`)).toEqual([
      { email: 'mai@example.com', name: 'mai' },
      { email: 'minho@example.com', name: 'minho' },
    ]);
  },
);
