import { screen, userEvent } from '@testing-library/react-native';
import { TodayCard } from '@/components/attendance/TodayCard';
import { attendanceEndpoints, DEFAULT_ATTENDANCE_POLICY } from '@/contract/attendance';
import { listDates } from '@/contract/calendar-dates';
import { vacationEndpoints } from '@/contract/vacations';
import {
  AttendancePolicyScreen,
  AttendanceScreen,
  TeamAttendanceScreen,
  VacationsScreen,
} from '@/features/attendance';
import { renderScreen, stubEndpoint } from '../support';

const CLOCK_IN = '2027-03-08T00:02:00.000Z';

function stubAttendance(todayFields = {}, workedMinutes = 0) {
  const today = {
    date: '2027-03-08',
    timeZone: 'Asia/Seoul',
    status: 'off',
    currentShift: null,
    shifts: [],
    workedMinutes: 0,
    isManagedByApi: false,
    vacations: [],
    canViewHistory: true,
    canViewTeam: true,
    missingClockOuts: [],
    ...todayFields,
  };
  const days = listDates('2027-03-08', '2027-03-14').map((date) => ({
    date,
    status: 'off',
    workedMinutes: 0,
    records: [],
    vacations: [],
  }));
  stubEndpoint(attendanceEndpoints.getToday, () => today);
  stubEndpoint(attendanceEndpoints.getWeek, () => ({
    days,
    workedMinutes,
    policy: DEFAULT_ATTENDANCE_POLICY,
  }));
  return today;
}

test("clocking in shows the start in the member's time zone", async () => {
  stubAttendance();
  stubEndpoint(attendanceEndpoints.recordClockAction, () =>
    stubAttendance({ status: 'working', currentShift: { clockIn: CLOCK_IN, isAway: false } }),
  );
  await renderScreen(<TodayCard />);

  await userEvent.press(await screen.findByRole('button', { name: 'Clock in' }));

  expect(await screen.findByText('Today · since 09:02')).toBeOnTheScreen();
});

test('a date with open API records has no clock button', async () => {
  stubAttendance({ isManagedByApi: true });
  await renderScreen(<TodayCard />);

  expect(await screen.findByText('A company system records today’s hours.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Clock in' })).toBeNull();
});

test('a week above 52 hours shows the warning chip', async () => {
  stubAttendance({}, 52 * 60 + 1);
  await renderScreen(<AttendanceScreen />);

  expect(await screen.findByText('Over 52 h')).toBeOnTheScreen();
});

test('the form for a forgotten clock-out starts with its clock-in time', async () => {
  stubAttendance({
    missingClockOuts: [{ id: 'record', date: '2027-03-08', clockIn: CLOCK_IN, clockOut: null }],
  });
  await renderScreen(<AttendanceScreen />);

  await userEvent.press(await screen.findByRole('button', { name: 'Correct' }));

  expect(await screen.findByLabelText('Clock-in time')).toHaveDisplayValue('09:02');
});

test('a vacation from the open API has no cancel button', async () => {
  stubAttendance();
  const vacation = {
    id: 'vacation',
    startDate: '2027-03-15',
    endDate: '2027-03-15',
    kind: 'sick',
    part: 'am',
    source: 'api',
  };
  stubEndpoint(vacationEndpoints.listVacations, () => ({ vacations: [vacation] }));
  await renderScreen(<VacationsScreen />);

  expect(await screen.findByText('Sick leave · Morning')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Cancel vacation/ })).toBeNull();
});

test('the team view shows the number of members in each filter', async () => {
  stubAttendance();
  const members = [{ memberId: 'member', status: 'away', workedMinutes: 60, missingClockOutCount: 0 }];
  stubEndpoint(attendanceEndpoints.getTeamWeek, () => ({
    members,
    nextCursor: null,
    countByFilter: { all: 1, in: 1, out: 0, onLeave: 0 },
    policy: DEFAULT_ATTENDANCE_POLICY,
  }));
  stubEndpoint(attendanceEndpoints.listMembersNearLimit, () => ({ members: [] }));
  await renderScreen(<TeamAttendanceScreen />);

  expect(await screen.findByRole('radio', { name: 'In now 1' })).toBeOnTheScreen();
  expect(await screen.findByRole('radio', { name: 'Near or over the limit 0' })).toBeOnTheScreen();
});

test('the rules screen shows the weekly limit', async () => {
  stubEndpoint(attendanceEndpoints.getPolicy, () => ({ policy: DEFAULT_ATTENDANCE_POLICY }));
  await renderScreen(<AttendancePolicyScreen />);

  expect(await screen.findByText('52 h')).toBeOnTheScreen();
});
