import { truncateLine } from '@/contract/text-truncation';
import { TODO_TITLE_MAX_LENGTH } from '@/contract/todos';

export function createTodoTitle(text: string): string {
  return truncateLine(text, TODO_TITLE_MAX_LENGTH);
}
