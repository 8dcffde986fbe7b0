import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import { formatVCard, getPhoneUrl } from '@/features/org/contacts/contact-card';

test('a vCard parser reads back values that contain separators', () => {
  const card = {
    name: 'Kim, 민지',
    title: 'R&D \\ QA',
    email: 'kim@example.com',
    phone: '+82 2 555 0101',
    company: 'Tea; Inc.',
    department: '영업, 해외',
  };
  const component = new ICAL.Component(ICAL.parse(formatVCard(card)));
  expect(['fn', 'title', 'email', 'tel', 'org'].map((name) => component.getFirstPropertyValue(name))).toEqual(
    [card.name, card.title, card.email, card.phone, [card.company, card.department]],
  );
});

test.each([
  ['+82 (2) 555-0101', 'tel:+8225550101'],
  ['010.5550.0101', 'tel:01055500101'],
  ['+44 (0)20 7946 0001', 'tel:+442079460001'],
])('%s is dialled as %s', (phone, expectedUrl) => {
  expect(getPhoneUrl(phone)).toBe(expectedUrl);
});
