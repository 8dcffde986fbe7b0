import type { Member } from '@/contract/members';
import { compact } from '@/tree-shaken/es-toolkit';

export type ContactCard = Pick<Member, 'name' | 'title' | 'email' | 'phone'> & {
  company: string;
  department: string;
};

/** Drops separators, and the trunk prefix in "+44 (0)20 …", which is not dialled after a country code. */
export function getPhoneUrl(phone: string): string {
  const number = phone.startsWith('+') ? phone.replace('(0)', '') : phone;
  return `tel:${number.replace(/[^+\d]/g, '')}`;
}

function escapeText(text: string): string {
  return text.replace(/[\\,;]/g, '\\$&');
}

/** vCard 3.0 (RFC 2426). The name is not split, because its order differs by culture. */
export function formatVCard({ name, title, email, phone, company, department }: ContactCard): string {
  const lines = compact([
    'BEGIN:VCARD',
    'VERSION:3.0',
    `FN:${escapeText(name)}`,
    `N:;${escapeText(name)};;;`,
    `ORG:${escapeText(company)};${escapeText(department)}`,
    title && `TITLE:${escapeText(title)}`,
    `EMAIL;TYPE=INTERNET,WORK:${email}`,
    phone && `TEL;TYPE=WORK:${phone}`,
    'END:VCARD',
  ]);
  return `${lines.join('\r\n')}\r\n`;
}
