import { groupBy, sumBy, uniq } from 'es-toolkit';
import type { Language } from '@/contract/languages';
import { getFirstRow } from '../../db/database';
import type { Mail } from '../../mail/mailer';
import type { UnreadGroup } from './unread-groups';

export type DigestRecipient = { id: string; email: string; language: Language };

type DigestTexts = { formatCount: (count: number) => string; footer: string };

const DIGEST_TEXTS: Record<Language, DigestTexts> = {
  en: {
    formatCount: (count) => (count === 1 ? '1 unread message' : `${count} unread messages`),
    footer: 'To stop these e-mails, open your notification settings:',
  },
  ko: {
    formatCount: (count) => `읽지 않은 메시지 ${count}개`,
    footer: '이 메일은 알림 설정에서 끌 수 있습니다:',
  },
  ja: { formatCount: (count) => `未読メッセージ${count}件`, footer: 'このメールは通知設定で停止できます:' },
  zh: { formatCount: (count) => `${count} 条未读消息`, footer: '可在通知设置中关闭此类邮件：' },
  vi: {
    formatCount: (count) => `${count} tin nhắn chưa đọc`,
    footer: 'Để ngừng nhận email này, hãy mở cài đặt thông báo:',
  },
  id: {
    formatCount: (count) => `${count} pesan belum dibaca`,
    footer: 'Untuk menghentikan email ini, buka pengaturan notifikasi:',
  },
  th: { formatCount: (count) => `ข้อความที่ยังไม่ได้อ่าน ${count} ข้อความ`, footer: 'ปิดอีเมลนี้ได้ที่การตั้งค่าการแจ้งเตือน:' },
  es: {
    formatCount: (count) => (count === 1 ? '1 mensaje sin leer' : `${count} mensajes sin leer`),
    footer: 'Para dejar de recibir estos correos, abre los ajustes de notificaciones:',
  },
};

/** Lists senders, counts and links by room. It never includes the text of a message. */
export function createDigestMail(publicUrl: string, recipient: DigestRecipient, groups: UnreadGroup[]): Mail {
  const { formatCount, footer } = DIGEST_TEXTS[recipient.language];
  const formatTotal = (list: UnreadGroup[]): string =>
    formatCount(sumBy(list, (group) => group.messageCount));

  const paragraphs = Object.values(groupBy(groups, ({ roomId }) => roomId)).map((roomGroups) => {
    const { roomId, roomName, firstMessageId } = getFirstRow(roomGroups);
    const senderNames = uniq(roomGroups.map(({ senderName }) => senderName)).join(', ');
    const heading = roomName ? `${senderNames} (${roomName})` : senderNames;
    return `${heading}: ${formatTotal(roomGroups)}\n${publicUrl}/app/chats/${roomId}?message=${firstMessageId}`;
  });
  return {
    to: recipient.email,
    subject: `Madang: ${formatTotal(groups)}`,
    text: [...paragraphs, `${footer}\n${publicUrl}/app/settings/notifications\n`].join('\n\n'),
  };
}
