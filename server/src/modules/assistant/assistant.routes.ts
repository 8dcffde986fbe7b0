import { assistantEndpoints } from '@/contract/assistant';
import { defineRoute, type Route } from '../../http/route';
import { answerQuestion } from './assistant.service';
import { clearHistory, listTurns } from './history.service';

export const assistantRoutes: Route[] = [
  defineRoute(assistantEndpoints.askQuestion, ({ context, actor, body }) =>
    answerQuestion(context, actor, body.question),
  ),
  defineRoute(assistantEndpoints.listTurns, ({ context, actor, query }) =>
    listTurns(context.db, actor, query.before),
  ),
  defineRoute(assistantEndpoints.clearHistory, async ({ context, actor }) => {
    await clearHistory(context, actor.memberId);
    return {};
  }),
];
