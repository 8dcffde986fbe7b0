import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useMemo } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSelect } from '@/components/forms/FormSelect';
import { FormSheet } from '@/components/forms/FormSheet';
import { useDepartmentOptions, useMemberTimeZoneOptions } from '@/components/forms/select-options';
import { Banner, Button, showToast, Text } from '@/components/ui';
import { isCancelledInvite, MAX_INVITES_PER_REQUEST } from '@/contract/members';
import { useCreateInvites } from '@/lib/hooks/query/invites';
import { useMembersById } from '@/lib/hooks/query/members';
import { type Invitee, type InviteForm, inviteFormSchema } from '../../invite-form';
import { InviteeFields } from './InviteeFields';

const EMPTY_INVITEE: Invitee = { email: '', name: '' };

function useExistingEmails(): ReadonlySet<string> {
  const membersById = useMembersById();
  return useMemo(() => {
    const members = [...membersById.values()].filter((member) => !isCancelledInvite(member));
    return new Set(members.map((member) => member.email));
  }, [membersById]);
}

export function InviteSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const existingEmails = useExistingEmails();
  const departmentOptions = useDepartmentOptions(t('org.noDepartment'));
  const timeZoneOptions = useMemberTimeZoneOptions();
  const createInvites = useCreateInvites();
  const { control, handleSubmit, getValues, formState } = useForm<InviteForm>({
    resolver: zodResolver(inviteFormSchema),
    defaultValues: { invitees: [EMPTY_INVITEE], departmentId: null, timeZone: null },
  });
  const { fields, append, remove, replace } = useFieldArray({ control, name: 'invitees' });

  function replaceInvitee(index: number, pastedInvitees: Invitee[]): void {
    replace(
      getValues('invitees').flatMap((invitee, inviteeIndex) =>
        inviteeIndex === index ? pastedInvitees : invitee,
      ),
    );
  }

  const sendInvites = handleSubmit(({ invitees, ...sharedFields }) => {
    const invites = invitees.map((invitee) => ({ ...invitee, ...sharedFields }));
    createInvites.mutate(invites, {
      onSuccess: (members) => {
        const count = members.filter((member) => !existingEmails.has(member.email)).length;
        showToast(t('admin.invitesSent', { count }));
        onClose();
      },
    });
  });

  return (
    <FormSheet
      title={t('admin.invitePeople')}
      submitLabel={t('admin.sendInvites', { count: fields.length })}
      isDirty={formState.isDirty}
      isSaving={createInvites.isPending}
      onSubmit={sendInvites}
      onClose={onClose}
    >
      <Text variant="small" color="mutedText">
        {t('admin.pasteHint')}
      </Text>
      {fields.map(({ id }, index) => (
        <InviteeFields
          key={id}
          control={control}
          index={index}
          existingEmails={existingEmails}
          onPaste={(invitees) => replaceInvitee(index, invitees)}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      <Button
        label={t('admin.addPerson')}
        icon="add"
        variant="secondary"
        onPress={() => append(EMPTY_INVITEE)}
      />
      <FormSelect
        control={control}
        name="departmentId"
        label={t('fields.department')}
        options={departmentOptions}
      />
      <FormSelect control={control} name="timeZone" label={t('fields.timeZone')} options={timeZoneOptions} />
      {fields.length > MAX_INVITES_PER_REQUEST && (
        <Banner tone="danger" message={t('fieldErrors.too_many')} />
      )}
    </FormSheet>
  );
}
