import { saveTextFile } from '@/lib/files';
import { type ContactCard, formatVCard } from './contact-card';

export function saveContact(card: ContactCard): Promise<void> {
  return saveTextFile(`${card.name}.vcf`, 'text/vcard', formatVCard(card));
}
