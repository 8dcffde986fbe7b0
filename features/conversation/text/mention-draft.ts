import { createMentionToken, MENTION_TOKEN_PATTERN } from '@/contract/mentions';

/** The part of the text, from `start` up to `end`, that displays a mention of `target`. */
interface MentionRange {
  start: number;
  end: number;
  target: string;
}

/** The composer's content. It displays `@name` and keeps each mention's id beside the text. */
export interface MentionDraft {
  text: string;
  /** Ordered and not overlapping. */
  mentions: MentionRange[];
  /** The offset at which the last edit ended. */
  caret: number;
}

export interface MentionQuery {
  /** The offset of the `@`. */
  start: number;
  text: string;
}

/** An `@` that is not part of an e-mail address or a URL, followed by the start of a name. */
const QUERY_PATTERN = /(?<![\w./])[@＠]((?:[^\s@＠][^\n@＠]{0,30})?)$/;

export function parseDraft(body: string, formatToken: (token: string) => string): MentionDraft {
  let text = '';
  const mentions: MentionRange[] = [];
  for (const [index, part] of body.split(MENTION_TOKEN_PATTERN).entries()) {
    const isTarget = index % 2 === 1;
    const start = text.length;
    text += isTarget ? formatToken(createMentionToken(part)) : part;
    if (isTarget) mentions.push({ start, end: text.length, target: part });
  }
  return { text, mentions, caret: text.length };
}

/** Returns the message body, with a token for each mention. */
export function serializeDraft({ text, mentions }: MentionDraft): string {
  return mentions.reduceRight(
    (body, { start, end, target }) => body.slice(0, start) + createMentionToken(target) + body.slice(end),
    text,
  );
}

function getCommonPrefixLength(first: string, second: string): number {
  let length = 0;
  while (length < first.length && first[length] === second[length]) length += 1;
  return length;
}

function getCommonSuffixLength(first: string, second: string): number {
  let length = 0;
  while (length < first.length && first.at(-length - 1) === second.at(-length - 1)) length += 1;
  return length;
}

function shiftRange(range: MentionRange, offset: number): MentionRange {
  return { ...range, start: range.start + offset, end: range.end + offset };
}

/**
 * Applies the input's new `text`. A mention whose own characters changed becomes plain text.
 * `selectionStart` is where a replaced selection began, which disambiguates adjacent identical names.
 */
export function editDraft(draft: MentionDraft, text: string, selectionStart = Infinity): MentionDraft {
  const prefixLength = Math.min(getCommonPrefixLength(draft.text, text), selectionStart);
  const suffixLength = getCommonSuffixLength(draft.text, text);
  const lengthChange = text.length - draft.text.length;

  const mentionsBefore = draft.mentions.filter(({ end }) => end <= prefixLength);
  const mentionsAfter = draft.mentions
    .filter(({ start, end }) => end > prefixLength && start >= draft.text.length - suffixLength)
    .map((range) => shiftRange(range, lengthChange))
    .filter(({ start }) => start >= (mentionsBefore.at(-1)?.end ?? 0));
  const caret = Math.max(text.length - suffixLength, prefixLength + Math.max(0, lengthChange));
  return { text, mentions: [...mentionsBefore, ...mentionsAfter], caret };
}

/** Returns the unfinished `@name` that ends at the caret. */
export function findMentionQuery({ text, mentions, caret }: MentionDraft): MentionQuery | null {
  const match = QUERY_PATTERN.exec(text.slice(0, caret));
  if (!match || mentions.some(({ start, end }) => start < caret && match.index < end)) return null;
  return { start: match.index, text: match[1] ?? '' };
}

/** Replaces `query` with a mention and a space. */
export function insertMention(
  draft: MentionDraft,
  query: MentionQuery,
  { target, name }: { target: string; name: string },
): MentionDraft {
  const label = `@${name}`;
  const end = query.start + label.length;
  const text = `${draft.text.slice(0, query.start)}${label} ${draft.text.slice(draft.caret)}`;
  const mentionsBefore = draft.mentions.filter(({ start }) => start < query.start);
  const mentionsAfter = draft.mentions
    .slice(mentionsBefore.length)
    .map((range) => shiftRange(range, text.length - draft.text.length));
  return {
    text,
    mentions: [...mentionsBefore, { start: query.start, end, target }, ...mentionsAfter],
    caret: end + 1,
  };
}
