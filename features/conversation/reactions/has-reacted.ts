import { normalizeEmoji } from '@/contract/emoji';
import type { Message } from '@/contract/messages';

export function hasReacted({ reactions }: Message, emoji: string, memberId: string): boolean {
  return reactions.some(
    (reaction) => reaction.emoji === normalizeEmoji(emoji) && reaction.memberIds.includes(memberId),
  );
}
