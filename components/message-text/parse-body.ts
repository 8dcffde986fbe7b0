import { LinkifyIt, type Match } from 'linkify-it';
import { MENTION_TOKEN_PATTERN } from '@/contract/mentions';

// Chat text is not Markdown: `__init__`, `2*3*4`, a leading `#` and indentation must display as typed.

export type Span =
  | { type: 'text'; text: string }
  | { type: 'link'; text: string; url: string }
  | { type: 'mention'; target: string }
  | { type: 'bold' | 'code'; spans: Span[] };

export type Block = { type: 'paragraph' | 'codeBlock'; spans: Span[] };

const CODE_BLOCK_PATTERN = /\n?```([\s\S]+?)```\n?/;
const CODE_BLOCK_PADDING_PATTERN = /^\n|\n$/g;
const CODE_OR_BOLD_PATTERN = /(`[^`\n]+`|\*\*(?![\s*])(?:(?!\*\*).)+(?<!\s)\*\*)/;
/**
 * CJK and Thai text puts no space around a link. These characters delimit one instead: CJK punctuation, a
 * letter before the scheme, and a letter after an ASCII host name.
 */
const LINK_DELIMITER_PATTERN =
  /[、。「」『』【】（），！？]|[\u0E00-\uD7A3](?=https?:)|(?<=\/\/[\w.:-]{1,253}\w)[\u0E00-\uD7A3]/g;

// Without a scheme only `www.` starts a link, because `main.py` and `README.md` are valid host names too.
const linkify = new LinkifyIt({ fuzzyLink: true }).add('ftp:', null).add('//', null);

/** Splits `text` at `pattern`, which must have one capture group, and parses matches and the rest separately. */
function splitText<Node>(
  text: string,
  pattern: RegExp,
  parseMatch: (match: string) => Node,
  parseRest: (rest: string) => Node[],
): Node[] {
  return text.split(pattern).flatMap((part, index) => {
    if (index % 2 === 1) return [parseMatch(part)];
    return part === '' ? [] : parseRest(part);
  });
}

function createTextSpan(text: string): Span {
  return { type: 'text', text };
}

function createMentionSpan(target: string): Span {
  return { type: 'mention', target };
}

/** A mention notifies its member from inside code too, so it displays as one. */
function parseCode(code: string): Span[] {
  return splitText(code, MENTION_TOKEN_PATTERN, createMentionSpan, (rest) => [createTextSpan(rest)]);
}

function findLinks(text: string): Match[] {
  // Each delimiter becomes one space, so the offsets stay valid for `text`.
  const matches = linkify.match(text.replace(LINK_DELIMITER_PATTERN, ' ')) ?? [];
  return matches.filter(({ schema, raw }) => schema !== '' || raw.startsWith('www.'));
}

function parseLinks(text: string): Span[] {
  const spans: Span[] = [];
  let offset = 0;
  for (const { index, lastIndex, raw, url } of findLinks(text)) {
    if (index > offset) spans.push(createTextSpan(text.slice(offset, index)));
    spans.push({ type: 'link', text: raw, url });
    offset = lastIndex;
  }
  if (offset < text.length) spans.push(createTextSpan(text.slice(offset)));
  return spans;
}

function parseMentions(text: string): Span[] {
  return splitText(text, MENTION_TOKEN_PATTERN, createMentionSpan, parseLinks);
}

function parseCodeOrBold(markup: string): Span {
  if (markup.startsWith('`')) return { type: 'code', spans: parseCode(markup.slice(1, -1)) };
  return { type: 'bold', spans: parseSpans(markup.slice(2, -2)) };
}

function parseSpans(text: string): Span[] {
  return splitText(text, CODE_OR_BOLD_PATTERN, parseCodeOrBold, parseMentions);
}

/** Parses a message body: code blocks, inline code, bold, mentions and links. */
export function parseBody(body: string): Block[] {
  return splitText<Block>(
    body,
    CODE_BLOCK_PATTERN,
    (code) => ({ type: 'codeBlock', spans: parseCode(code.replace(CODE_BLOCK_PADDING_PATTERN, '')) }),
    (rest) => [{ type: 'paragraph', spans: parseSpans(rest) }],
  );
}

export function containsLink(body: string): boolean {
  return findLinks(body).length > 0;
}
