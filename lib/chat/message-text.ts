import { formatAlertBody, formatAlertPreview } from '@/contract/alert-text';
import { EVERYONE, formatMentions } from '@/contract/mentions';
import { flattenBody } from '@/contract/message-preview';
import type { Message } from '@/contract/messages';
import type { MembersById } from '@/lib/hooks/query/members';
import { getDisplayName } from '@/lib/hooks/query/members/display-name';
import { formatDuration, getLanguage, i18n } from '@/lib/i18n';
import { formatMemberNames } from './member-names';

export function getSenderName(
  { senderId, senderLabel }: Pick<Message, 'senderId' | 'senderLabel'>,
  membersById: MembersById,
): string {
  return senderLabel ?? getDisplayName(senderId ? membersById.get(senderId) : undefined);
}

/** Formats a `system` message in the interface language. */
export function formatSystemMessage(message: Message, membersById: MembersById): string {
  const event = message.systemEvent;
  const actor = getSenderName(message, membersById);
  switch (event?.type) {
    case 'members_added': {
      const names = formatMemberNames(event.memberIds, event.memberCount, membersById);
      return i18n.t('rooms.system.members_added', { actor, names });
    }
    case 'member_removed':
    case 'manager_changed':
      return i18n.t(`rooms.system.${event.type}`, {
        actor,
        names: getDisplayName(membersById.get(event.memberId)),
      });
    case 'room_renamed':
      return i18n.t('rooms.system.room_renamed', { actor, name: event.name });
    case 'topic_changed':
      if (!event.topic) return i18n.t('rooms.system.topic_cleared', { actor });
      return i18n.t('rooms.system.topic_changed', { actor, topic: event.topic });
    case 'member_joined':
    case 'member_left':
    case 'room_archived':
    case 'room_unarchived':
      return i18n.t(`rooms.system.${event.type}`, { actor });
    case 'call_started':
    case 'call_joined':
    case 'call_declined':
    case 'call_missed':
      return i18n.t(`rooms.${event.mode}.${event.type}`, { actor });
    case 'call_ended': {
      const duration = formatDuration(Math.max(1, Math.round(event.durationSeconds / 60)));
      return i18n.t(`rooms.${event.mode}.call_ended`, { duration });
    }
    case undefined:
      return message.body;
  }
}

/** Replaces the mention tokens of `body` with `@name`. */
export function formatMessageBody(body: string, membersById: MembersById): string {
  return formatMentions(body, (target) =>
    target === EVERYONE ? i18n.t('rooms.everyone') : getDisplayName(membersById.get(target)),
  );
}

/** The whole text of a message as its reader sees it, for copying. */
export function formatMessageText({ alert, body }: Message, membersById: MembersById): string {
  return alert ? formatAlertBody(alert, { language: getLanguage() }) : formatMessageBody(body, membersById);
}

/** `body` as one line, without markup. */
export function formatBodyPreview(body: string, membersById: MembersById): string {
  return formatMessageBody(flattenBody(body), membersById);
}

/** One line of plain text for a message of any kind, without its sender. */
export function formatMessagePreview(message: Message, membersById: MembersById): string {
  if (message.deletedAt) return i18n.t('rooms.preview.deleted');
  if (message.kind === 'system') return formatSystemMessage(message, membersById);
  if (message.alert) return formatAlertPreview(message.alert, { language: getLanguage() });
  const text = formatBodyPreview(message.body, membersById);
  if (message.kind === 'emoticon') return text || i18n.t('rooms.preview.emoticon');
  if (message.kind === 'file') return text || (message.file?.name ?? i18n.t('rooms.preview.file'));
  return text;
}
