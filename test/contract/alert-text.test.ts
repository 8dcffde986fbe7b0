import { expect, test } from 'vitest';
import { describeAlert, formatAlertBody } from '@/contract/alert-text';

const ALERT = {
  type: 'event_added',
  title: 'Review',
  location: null,
  start: '2027-03-23T23:30:00.000Z',
  isRecurring: false,
};

test("an event is described in the reader's language and time zone", () => {
  expect(describeAlert(ALERT, { language: 'ko', timeZone: 'Asia/Seoul' })).toMatchObject({
    heading: '새 일정',
    details: [expect.stringMatching(/3월 24일.*8.*30/)],
  });
});

test.each(['Pacific/Honolulu', 'Pacific/Kiritimati'])('an all-day event keeps its date in %s', (timeZone) => {
  const { details } = describeAlert({ ...ALERT, start: '2027-03-23' }, { language: 'en', timeZone });

  expect(details).toEqual(['Tue, Mar 23, 2027 · All day']);
});

test.each([
  [null, 'Private event'],
  ['', 'Untitled event'],
])('the title %j is shown as "%s"', (title, expectedTitle) => {
  expect(describeAlert({ ...ALERT, title }, { language: 'en' }).title).toBe(expectedTitle);
});

test("a file alert's body includes the link", () => {
  const alert = { type: 'file_added', path: 'plan.txt', url: 'https://drive.example/plan.txt' };

  expect(formatAlertBody(alert, { language: 'en' })).toBe(
    'New file: plan.txt\nhttps://drive.example/plan.txt',
  );
});
