import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui';
import { formatDepartmentPath } from '@/contract/department-tree';
import type { Member } from '@/contract/members';
import { useDepartmentTree } from '@/lib/hooks/query/departments';
import { useWorkspace } from '@/lib/hooks/query/workspace';
import { ensurePermission } from '@/lib/permissions';
import { getPhoneUrl } from '../contacts/contact-card';
import { saveContact } from '../contacts/save-contact';

type ContactActions = {
  startPhoneCall: (phone: string) => Promise<void>;
  saveToContacts: () => Promise<void>;
};

/** Each action asks for its permission when it is used. */
export function useContactActions(member: Member): ContactActions {
  const { t } = useTranslation();
  const company = useWorkspace().data?.name ?? '';
  const department = formatDepartmentPath(useDepartmentTree(), member.departmentId);

  async function startPhoneCall(phone: string): Promise<void> {
    if (!(await ensurePermission('phone'))) return;
    await openURL(getPhoneUrl(phone)).catch(() => showToast(t('org.phoneCallFailed'), { tone: 'danger' }));
  }

  async function saveToContacts(): Promise<void> {
    if (!(await ensurePermission('contacts'))) return;
    await saveContact({ ...member, company, department }).catch(() =>
      showToast(t('org.saveContactFailed'), { tone: 'danger' }),
    );
  }

  return { startPhoneCall, saveToContacts };
}
