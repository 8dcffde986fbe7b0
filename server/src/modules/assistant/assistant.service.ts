import { type Answer, ASSISTANT_TOPIC, type AssistantTurn, type Citation } from '@/contract/assistant';
import type { Actor, ServerContext } from '../../context';
import { getFirstRow } from '../../db/database';
import { defineRateLimit } from '../../rate-limits/rate-limit';
import { publishChange } from '../../realtime/change-notices';
import { getMember } from '../members/directory.service';
import { prepareSearchScope } from '../search/search-scope';
import { assistantTurns } from './assistant.tables';
import { generateAnswer } from './generated-answers';
import { serializeTurn } from './history.service';
import { buildNoSourceAnswer, buildQuotedAnswer } from './quoted-answers';
import { findCitations } from './retrieval.service';

const questionLimit = defineRateLimit({
  name: 'questions-per-member',
  maxCount: 60,
  windowSeconds: 60,
  store: 'database',
  isScaled: true,
});

async function composeAnswer(
  context: ServerContext,
  actor: Actor,
  question: string,
  sources: Citation[],
): Promise<Answer> {
  if (sources.length === 0) {
    const { language } = await getMember(context.db, actor.workspaceId, actor.memberId);
    return buildNoSourceAnswer(language);
  }
  return (await generateAnswer(context, question, sources)) ?? buildQuotedAnswer(sources);
}

export async function answerQuestion(
  context: ServerContext,
  actor: Actor,
  question: string,
): Promise<AssistantTurn> {
  const { memberId } = actor;
  await questionLimit.consumePoint(context, memberId);
  // Taken before the retrieval, so that an edit during a slow model request still counts as later.
  const createdAt = context.clock.now().toISOString();
  const sources = await findCitations(await prepareSearchScope(context, actor), question);
  const answer = await composeAnswer(context, actor, question, sources);
  const row = await context.db
    .insert(assistantTurns)
    .values({ ...answer, memberId, question, createdAt, sourceIds: sources.map(({ id }) => id) })
    .returning()
    .then(getFirstRow);
  publishChange(context, 'member', memberId, ASSISTANT_TOPIC);
  return serializeTurn(row);
}
