import { and, desc, eq, gt, inArray, isNull, lte, ne, type SQL, sql } from 'drizzle-orm';
import type { Citation } from '@/contract/assistant';
import { fileSummarySchema } from '@/contract/files';
import type { Message } from '@/contract/messages';
import { files } from '../files/files.tables';
import { messageColumns, messages } from '../messages/messages.tables';
import { posts } from '../posts/posts.tables';
import { findFileSources } from '../search/file-sources';
import { addPlainText, listIndexedMessages } from '../search/indexed-messages';
import type { SearchScope } from '../search/search-scope';
import { documentSections } from '../search/search.tables';
import type { Candidates } from './candidates.service';

/** A question mark, or a sentence-final question particle, which these languages often write without one. */
const QUESTION_ENDING =
  /(?:[?？]|[吗呢]|[でま]すか|나요|까요|니까|ไหม(?:ครับ|คะ)?)(?:[^\p{L}\p{N}]|<@[\w-]+>){0,20}$/u;
const MAX_REPLY_SEQ_DISTANCE = 10;

/** `citation.excerpt` holds the passage's whole text until it is shortened for the answer. */
export type Passage = { title: string; citation: Citation; message?: Message };

async function convertMessages(scope: SearchScope, sourceMessages: Message[]): Promise<Passage[]> {
  return (await addPlainText(scope, sourceMessages)).map((message) => {
    const { id, roomId, senderId, senderLabel, createdAt, plainText: excerpt } = message;
    return {
      title: '',
      message,
      citation: { type: 'message', id, roomId, senderId, senderLabel, createdAt, excerpt },
    };
  });
}

async function loadPostPassages({ context }: SearchScope, ordinals: number[]): Promise<Passage[]> {
  const rows = await context.db
    .select({ id: posts.id, title: posts.title, createdAt: posts.createdAt, text: documentSections.text })
    .from(documentSections)
    .innerJoin(posts, eq(posts.id, documentSections.postId))
    .where(inArray(documentSections.ordinal, ordinals));
  return rows.map(({ text, ...post }) => ({
    title: post.title,
    citation: { type: 'post', ...post, excerpt: text || post.title },
  }));
}

async function loadFilePassages(scope: SearchScope, ordinals: number[]): Promise<Passage[]> {
  const rows = await scope.context.db
    .select({ file: files, text: documentSections.text })
    .from(documentSections)
    .innerJoin(files, eq(files.id, documentSections.fileId))
    .where(inArray(documentSections.ordinal, ordinals))
    .orderBy(desc(documentSections.ordinal));
  const sourceById = await findFileSources(
    scope,
    rows.map(({ file }) => file.id),
  );
  return rows.map(({ file, text }) => ({
    title: file.name,
    citation: {
      type: 'file',
      id: file.id,
      file: fileSummarySchema.parse(file),
      source: sourceById.get(file.id) ?? null,
      createdAt: file.createdAt,
      excerpt: text || file.name,
    },
  }));
}

export async function loadPassages(scope: SearchScope, candidates: Candidates): Promise<Passage[]> {
  return [
    ...(await convertMessages(scope, await listIndexedMessages(scope, candidates.messageOrdinals))),
    ...(await loadPostPassages(scope, candidates.sectionOrdinals)),
    ...(await loadFilePassages(scope, candidates.sectionOrdinals)),
  ];
}

function findFirstReply(
  { context }: SearchScope,
  question: Message,
  condition: SQL | undefined,
): Promise<Message[]> {
  return context.db
    .select(messageColumns)
    .from(messages)
    .where(
      and(
        eq(messages.roomId, question.roomId),
        gt(messages.seq, question.seq),
        ne(messages.body, ''),
        condition,
      ),
    )
    .orderBy(sql`${messages.senderId} is not distinct from ${question.senderId}`, messages.seq)
    .limit(1);
}

/**
 * If `passage` is a question in a chat, finds its reply: in its own thread, or else among the next messages.
 * Another member's message is preferred to the sender's own.
 */
export async function findReplyPassages(scope: SearchScope, { message }: Passage): Promise<Passage[]> {
  if (!message || !QUESTION_ENDING.test(message.body)) return [];
  const threadReplies = await findFirstReply(scope, message, eq(messages.parentId, message.id));
  if (threadReplies.length > 0) return convertMessages(scope, threadReplies);
  const isInSameList = message.parentId
    ? eq(messages.parentId, message.parentId)
    : and(isNull(messages.parentId), lte(messages.seq, message.seq + MAX_REPLY_SEQ_DISTANCE));
  return convertMessages(scope, await findFirstReply(scope, message, isInSameList));
}
