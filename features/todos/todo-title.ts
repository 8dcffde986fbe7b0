import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { TODO_TITLE_MAX_LENGTH } from '@/contract/todos';

/** Joins `text` into one line and truncates it between graphemes, so that no emoji or accent is split. */
export function createTodoTitle(text: string): string {
  let title = '';
  let codePointCount = 0;
  for (const grapheme of splitGraphemes(text.replace(/[\s\p{Cc}]+/gu, ' ').trim())) {
    codePointCount += [...grapheme].length;
    if (codePointCount > TODO_TITLE_MAX_LENGTH) break;
    title += grapheme;
  }
  return title.trim();
}
