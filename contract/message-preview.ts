/** A code block, inline code or bold text. Group 2 is the content. */
const MARKUP_PATTERN = /(```|`|\*\*)([\s\S]+?)\1/g;

/** Returns `body` as one line without markup. Mention tokens stay. */
export function flattenBody(body: string): string {
  return body.replace(MARKUP_PATTERN, '$2').replace(/\s+/g, ' ').trim();
}
