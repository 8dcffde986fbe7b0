import { convertMrkdwn, convertPlainText, formatLink } from './mrkdwn';
import type { Attachment, Block, Element, SlackPayload, TextObject } from './slack-payload';

function joinParts(parts: (string | null | undefined)[], separator = '\n'): string {
  return parts.filter((part) => part?.trim()).join(separator);
}

function formatBold(text: string): string {
  return text.trim() && `**${text.trim()}**`;
}

function formatTextObject({ type, text }: TextObject): string {
  return type === 'mrkdwn' ? convertMrkdwn(text ?? '') : convertPlainText(text ?? '');
}

function formatElementText({ type, text }: Element): string {
  return formatTextObject(text && typeof text === 'object' ? text : { type, text });
}

function formatElement(element: Element): string {
  const children = (element.elements ?? []).map(formatElement);
  if (element.url) return formatLink(element.url, formatElementText(element));
  switch (element.type) {
    case 'mrkdwn':
    case 'plain_text':
    case 'text':
      return formatElementText(element);
    case 'emoji':
      return convertPlainText(`:${element.name}:`);
    case 'rich_text_list':
      return children.map((item) => `• ${item}`).join('\n');
    case 'rich_text_preformatted':
      return ['```', children.join(''), '```'].join('\n');
    default:
      // Interactive elements have no children, and yield no text.
      return children.join('');
  }
}

function formatBlock(block: Block): string {
  if (block.type === 'header') return formatBold(formatElementText(block));
  return joinParts([
    formatElementText(block),
    ...(block.fields ?? []).map(formatTextObject),
    block.accessory && formatElement(block.accessory),
    joinParts((block.elements ?? []).map(formatElement), block.type === 'context' ? ' ' : '\n'),
    block.image_url && formatLink(block.image_url, block.alt_text),
  ]);
}

function formatAttachment(attachment: Attachment): string {
  const content = joinParts([
    convertMrkdwn(attachment.pretext ?? ''),
    convertPlainText(attachment.author_name ?? ''),
    formatBold(convertMrkdwn(attachment.title ?? '')),
    attachment.title_link,
    convertMrkdwn(attachment.text ?? ''),
    ...(attachment.fields ?? []).map(({ title, value }) =>
      joinParts([formatBold(convertPlainText(title ?? '')), convertMrkdwn(value ?? '')], ': '),
    ),
    ...(attachment.blocks ?? []).map(formatBlock),
    ...(attachment.actions ?? []).map(formatElement),
    attachment.image_url,
  ]);
  return joinParts([
    content || convertMrkdwn(attachment.fallback ?? ''),
    convertMrkdwn(attachment.footer ?? ''),
  ]);
}

/** Returns the payload as chat text. As in Slack, `text` is only the fallback for `blocks`. */
export function formatSlackPayload({ text, mrkdwn, blocks, attachments }: SlackPayload): string {
  const content =
    joinParts((blocks ?? []).map(formatBlock)) ||
    formatTextObject({ type: mrkdwn === false ? 'plain_text' : 'mrkdwn', text });
  return joinParts([content, ...(attachments ?? []).map(formatAttachment)], '\n\n').trim();
}
