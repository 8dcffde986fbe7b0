import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { chunk, isEqual } from 'es-toolkit';
import type { Database } from '../../../db/database';
import { messages } from '../../messages/messages.tables';
import { addNamedBodies, listMentionedIds } from '../mention-names';
import { messageTerms } from '../search.tables';
import { buildMentionLexeme, buildTsvector } from '../text/lexemes';

/** A send waits for one such slice at each of its database round trips, so a slice must be short. */
const MESSAGES_PER_YIELD = 10;

export type IndexableMessage = { workspaceId: string; ordinal: number; rev: number; body: string };
type NamedMessage = IndexableMessage & { namedBody: string };
type TermsRow = { ordinal: number; rev: number; terms: string };

async function tokenizeMessages(namedMessages: NamedMessage[]): Promise<TermsRow[]> {
  const rows: TermsRow[] = [];
  for (const batch of chunk(namedMessages, MESSAGES_PER_YIELD)) {
    await yieldToEventLoop();
    for (const { ordinal, rev, body, namedBody } of batch) {
      const lexemes = [buildTsvector(namedBody), ...listMentionedIds(body).map(buildMentionLexeme)];
      rows.push({ ordinal, rev, terms: lexemes.join(' ') });
    }
  }
  return rows;
}

/** Concurrent indexers are safe: rows are locked in ordinal order, and a lower `rev` never overwrites. */
async function upsertTerms(db: Database, rows: TermsRow[]): Promise<void> {
  await db.execute(sql`
    insert into ${messageTerms} (ordinal, rev, room_id, sender_id, created_at, terms)
    select ordinal, input.rev, room_id, sender_id, created_at, input.terms
    from json_to_recordset(${JSON.stringify(rows)}) as input (ordinal bigint, rev bigint, terms tsvector)
    join ${messages} using (ordinal)
    order by ordinal
    on conflict (ordinal) do update set rev = excluded.rev, terms = excluded.terms
    where ${messageTerms.rev} < excluded.rev
      or (${messageTerms.rev} = excluded.rev and ${messageTerms.terms} <> excluded.terms)`);
}

export async function storeTerms(db: Database, sourceMessages: IndexableMessage[]): Promise<void> {
  const namedMessages = await addNamedBodies(db, sourceMessages);
  await upsertTerms(db, await tokenizeMessages(namedMessages));
  // The job of a rename that committed meanwhile may have looked for these rows before they were stored.
  const mentioningMessages = namedMessages.filter(({ body, namedBody }) => body !== namedBody);
  const isCurrent = isEqual(mentioningMessages, await addNamedBodies(db, mentioningMessages));
  if (!isCurrent) await storeTerms(db, mentioningMessages);
}
