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
/** CJK text has no space after a link, so its punctuation ends the link. */
const CJK_PUNCTUATION_PATTERN = /([、。「」『』【】（），！？]+)/;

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
  return (linkify.match(text) ?? []).filter(({ schema, raw }) => schema !== '' || raw.startsWith('www.'));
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
  return splitText<Span>(text, MENTION_TOKEN_PATTERN, createMentionSpan, (rest) =>
    splitText(rest, CJK_PUNCTUATION_PATTERN, createTextSpan, parseLinks),
  );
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
