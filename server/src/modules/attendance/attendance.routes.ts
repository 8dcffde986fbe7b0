import { attendanceEndpoints } from '@/contract/attendance';
import { vacationEndpoints } from '@/contract/vacations';
import { defineRoute, type Route } from '../../http/route';
import { getMemberWithHistory } from './attendance-access.service';
import { recordClockAction } from './clock.service';
import { addShift, correctShift, deleteShift } from './corrections.service';
import { getPolicy, updatePolicy } from './policy.service';
import { getToday, getWeek } from './summaries.service';
import { exportTeamWeek } from './team-export.service';
import { prepareTeamScope } from './team-report.service';
import { getTeamWeek, listMembersNearLimit } from './team.service';
import { listVacations } from './timesheets.service';
import { cancelVacation, createVacation } from './vacations.service';

export const attendanceRoutes: Route[] = [
  defineRoute(attendanceEndpoints.recordClockAction, async ({ context, actor, body }) => {
    await recordClockAction(context, actor, body.action);
    return getToday(context, actor, actor.memberId);
  }),
  defineRoute(attendanceEndpoints.getToday, ({ context, actor, params }) =>
    getToday(context, actor, params.id),
  ),
  defineRoute(attendanceEndpoints.getWeek, ({ context, actor, params, query }) =>
    getWeek(context, actor, params.id, query.week),
  ),

  defineRoute(attendanceEndpoints.addShift, async ({ context, actor, params, body }) => ({
    record: await addShift(context, actor, params.id, body),
  })),
  defineRoute(attendanceEndpoints.correctShift, async ({ context, actor, params, body }) => ({
    record: await correctShift(context, actor, params.id, body),
  })),
  defineRoute(attendanceEndpoints.deleteShift, async ({ context, actor, params }) => {
    await deleteShift(context, actor, params.id);
    return {};
  }),

  defineRoute(attendanceEndpoints.getTeamWeek, async ({ context, actor, query }) =>
    getTeamWeek(await prepareTeamScope(context, actor, query), query),
  ),
  defineRoute(attendanceEndpoints.listMembersNearLimit, async ({ context, actor, query }) => ({
    members: await listMembersNearLimit(await prepareTeamScope(context, actor, query)),
  })),
  defineRoute(attendanceEndpoints.exportTeamWeek, async ({ context, actor, query, response }) => {
    const { fileName, csv } = await exportTeamWeek(await prepareTeamScope(context, actor, query));
    response.attachment(fileName).send(csv);
  }),

  defineRoute(attendanceEndpoints.getPolicy, async ({ context, actor }) => ({
    policy: await getPolicy(context.db, actor.workspaceId),
  })),
  defineRoute(attendanceEndpoints.updatePolicy, async ({ context, actor, body }) => {
    await updatePolicy(context, actor, body);
    return { policy: body };
  }),

  defineRoute(vacationEndpoints.listVacations, async ({ context, actor, params, query }) => {
    const member = await getMemberWithHistory(context.db, actor, params.id);
    return { vacations: await listVacations(context.db, [member.id], query) };
  }),
  defineRoute(vacationEndpoints.createVacation, async ({ context, actor, body }) => ({
    vacation: await createVacation(context, actor, body),
  })),
  defineRoute(vacationEndpoints.cancelVacation, async ({ context, actor, params }) => {
    await cancelVacation(context, actor, params.id);
    return {};
  }),
];
