import { ContactTypes, presentFormAsync } from 'expo-contacts';
import type { ContactCard } from './contact-card';

/** Opens the system's new-contact form, filled in from `card`. */
export async function saveContact({
  name,
  title,
  email,
  phone,
  company,
  department,
}: ContactCard): Promise<void> {
  const contact = {
    contactType: ContactTypes.Person,
    name,
    // The native modules read `firstName` and ignore `name`.
    firstName: name,
    jobTitle: title,
    company,
    department,
    emails: [{ label: 'work', email }],
    phoneNumbers: phone ? [{ label: 'work', number: phone }] : [],
  };
  await presentFormAsync(null, contact, { isNew: true });
}
