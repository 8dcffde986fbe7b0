import { isMemberMentioned } from './mentions';
import type { Message } from './messages';
import type { NotificationLevel, Room } from './rooms';

// The one rule for what notifies. Open apps, push, ringing, summaries and e-mail digests all call it.

export type NotificationReason =
  | 'directMessage'
  | 'roomMessage'
  | 'mention'
  | 'threadReply'
  | 'missedCall'
  | 'directCall'
  | 'groupCall'
  | 'dueTodo'
  | 'pinnedPost'
  | 'comment';

/** A held notification is not delivered. It is counted in the summary that ends the off hours. */
export type NotificationDecision = 'notify' | 'hold' | 'ignore';

export type NotificationInput = {
  /** `null` for an event that does not concern the member. */
  reason: NotificationReason | null;
  isOffHours: boolean;
  /** The member's level for the source room, if the source is in a room. */
  level?: NotificationLevel;
  isViewingRoom?: boolean;
  /** The sender chose "Notify anyway". */
  isUrgent?: boolean;
};

function isAllowedByLevel({ reason, level = 'all', isUrgent = false }: NotificationInput): boolean {
  if (level === 'all' || reason === 'directCall') return true;
  if (level === 'muted') return false;
  return isUrgent || (reason !== 'directMessage' && reason !== 'roomMessage');
}

export function decideNotification(input: NotificationInput): NotificationDecision {
  if (input.reason === null || input.isViewingRoom || !isAllowedByLevel(input)) return 'ignore';
  return input.isOffHours && !input.isUrgent ? 'hold' : 'notify';
}

/** How another sender's message relates to one member. */
export type MessageAttributes = {
  roomType: Room['type'];
  isMissedCall: boolean;
  isMentioned: boolean;
  isReply: boolean;
  isThreadFollower: boolean;
};

export function classifyMessage(attributes: MessageAttributes): NotificationReason | null {
  if (attributes.isMissedCall) return 'missedCall';
  if (attributes.isMentioned) return 'mention';
  if (attributes.roomType === 'direct') return 'directMessage';
  if (attributes.isReply) return attributes.isThreadFollower ? 'threadReply' : null;
  return 'roomMessage';
}

export function getMessageReason(
  message: Message,
  memberId: string,
  attributes: Pick<MessageAttributes, 'roomType' | 'isThreadFollower'>,
): NotificationReason | null {
  const isMissedCall = message.systemEvent?.type === 'call_missed';
  if (message.senderId === memberId || message.deletedAt) return null;
  if (message.kind === 'system' && !isMissedCall) return null;
  return classifyMessage({
    ...attributes,
    isMissedCall,
    isMentioned: isMemberMentioned(message, memberId),
    isReply: message.parentId !== null,
  });
}

/** What the e-mail digest covers. */
export const DIGEST_REASONS: NotificationReason[] = ['directMessage', 'mention'];
