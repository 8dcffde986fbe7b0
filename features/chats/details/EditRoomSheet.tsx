import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { applyFieldErrors } from '@/components/forms/apply-field-errors';
import { FormSheet } from '@/components/forms/FormSheet';
import { FormTextField } from '@/components/ui';
import { type Room, roomUpdateSchema } from '@/contract/rooms';
import { useUpdateRoom } from '@/lib/hooks/chat';
import { pickBy } from '@/tree-shaken/es-toolkit';

export interface EditRoomSheetProps {
  title: string;
  room: Room;
  canRename: boolean;
  onClose: () => void;
}

export function EditRoomSheet({ title, room, canRename, onClose }: EditRoomSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(roomUpdateSchema),
    defaultValues: { name: room.name ?? undefined, topic: room.topic ?? '' },
  });
  const { isDirty, dirtyFields } = formState;
  const update = useUpdateRoom(room.id);
  // Sending an untouched field would undo what another member changed while the sheet was open.
  const submitForm = handleSubmit((values) =>
    update.mutate(
      pickBy(values, (_value, field) => field in dirtyFields),
      { onSuccess: onClose, onError: (error) => applyFieldErrors(error, setError) },
    ),
  );

  return (
    <FormSheet
      title={title}
      isDirty={isDirty}
      isSaving={update.isPending}
      onSubmit={submitForm}
      onClose={onClose}
    >
      {canRename && (
        <FormTextField
          control={control}
          name="name"
          label={t('chats.details.name')}
          onSubmitEditing={submitForm}
        />
      )}
      <FormTextField
        control={control}
        name="topic"
        label={t('chats.create.topic')}
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}
