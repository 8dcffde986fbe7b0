import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSelect } from '@/components/forms/FormSelect';
import { FormSheet } from '@/components/forms/FormSheet';
import { useDepartmentOptions, useMemberTimeZoneOptions } from '@/components/forms/select-options';
import { FormTextField, Text } from '@/components/ui';
import type { Member } from '@/contract/members';
import { useCurrentMember, useUpdateMember } from '@/lib/hooks/query/members';
import { isEqual, pickBy } from '@/tree-shaken/es-toolkit';
import { memberFormSchema } from '../member-form';
import { WorkHoursFields } from './WorkHoursFields';

export interface EditMemberSheetProps {
  member: Member;
  onClose: () => void;
}

/** Members edit their own profile here. Admins edit anyone's, including the title and the department. */
export function EditMemberSheet({ member, onClose }: EditMemberSheetProps): ReactNode {
  const { t } = useTranslation();
  const isAdmin = useCurrentMember().role === 'admin';
  const [initialMember] = useState(member);
  const departmentOptions = useDepartmentOptions(t('org.noDepartment'));
  const timeZoneOptions = useMemberTimeZoneOptions(initialMember.timeZone);
  const updateMember = useUpdateMember();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(memberFormSchema),
    defaultValues: { ...initialMember, phone: initialMember.phone ?? '' },
  });
  const saveMember = handleSubmit((fields) => {
    // Only changed fields are sent, so that a concurrent edit of another field is kept.
    const update = pickBy(fields, (value, field) => !isEqual(value, initialMember[field]));
    updateMember.mutate({ id: member.id, update }, { onSuccess: onClose });
  });

  return (
    <FormSheet
      title={t('org.editProfile')}
      isDirty={formState.isDirty}
      isSaving={updateMember.isPending}
      onSubmit={saveMember}
      onClose={onClose}
    >
      <Text selectable variant="small" color="mutedText">
        {member.email}
      </Text>
      <FormTextField control={control} name="name" label={t('org.personName')} autoCapitalize="words" />
      {isAdmin && <FormTextField control={control} name="title" label={t('fields.title')} />}
      {isAdmin && (
        <FormSelect
          control={control}
          name="departmentId"
          label={t('fields.department')}
          options={departmentOptions}
        />
      )}
      <FormTextField control={control} name="phone" label={t('fields.phone')} inputMode="tel" />
      <FormSelect control={control} name="timeZone" label={t('fields.timeZone')} options={timeZoneOptions} />
      <WorkHoursFields control={control} />
    </FormSheet>
  );
}
