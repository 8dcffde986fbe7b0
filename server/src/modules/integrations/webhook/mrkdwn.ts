import { emojify } from 'node-emoji';

const CHARACTER_BY_ENTITY: Record<string, string> = { '&amp;': '&', '&lt;': '<', '&gt;': '>' };

const CODE_PATTERN = /(```[\s\S]+?```|`[^`\n]+`)/;
const BOLD_PATTERN = /(?<![\w*/=])\*([^\s*](?:[^*\n]*[^\s*])?)\*(?![\w*])/g;
/** Excludes colons inside a word or URL, as in `arn:aws:kms:key:1`. */
const SHORT_CODE_PATTERN = /(?<![\w/=]):[\w+-]+:/g;
/** `<target>` or `<target|label>`, where the target is a URL, `@user`, `#channel` or `!command`. */
const REFERENCE_PATTERN = /<((?:[@#!]|[a-z]+:)[^<>|]+)(?:\|([^<>]*))?>/g;

function decodeEntities(text: string): string {
  return text.replace(/&(amp|lt|gt);/g, (entity) => CHARACTER_BY_ENTITY[entity] ?? entity);
}

function convertEmoji(text: string): string {
  return text.replace(SHORT_CODE_PATTERN, (shortCode) => emojify(shortCode));
}

/** Chat text has no labelled links, so a reader always sees where a link leads. */
export function formatLink(url: string, label?: string | null): string {
  return label && label !== url ? `${label} (${url})` : url;
}

function formatReference(_match: string, target: string, label?: string): string {
  const name = (label || target.slice(1)).replace(/^[@#]/, '');
  if (target.startsWith('!date^')) return name;
  if (target.startsWith('@') || target.startsWith('!')) return `@${name}`;
  if (target.startsWith('#')) return `#${name}`;
  return formatLink(target.replace(/^mailto:/, ''), label);
}

function convertProse(text: string): string {
  return convertEmoji(text.replace(BOLD_PATTERN, '**$1**'));
}

/** Converts Slack's mrkdwn to chat text. Code keeps its asterisks and colons. */
export function convertMrkdwn(text: string): string {
  const parts = text.split(CODE_PATTERN).map((part, index) => (index % 2 === 1 ? part : convertProse(part)));
  return decodeEntities(parts.join('').replace(REFERENCE_PATTERN, formatReference));
}

export function convertPlainText(text: string): string {
  return decodeEntities(convertEmoji(text));
}
