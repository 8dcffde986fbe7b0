import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/forms/FormSheet';
import { FilterChips, FormTextField } from '@/components/ui';
import type { EmoticonLink } from '@/contract/emoticons';
import { MATRIX_USER_ID } from '@/services/emoticons/matrix-session';
import * as z from '@/tree-shaken/zod';
import { useLinkSource } from '../hooks/useLinkSource';
import { linkMatrixAccount } from '../link-sources';
import { LinkProgress } from './LinkProgress';

const METHODS = ['password', 'accessToken'] as const;

const credentialSchema = z.object({
  userId: z.string().trim().regex(MATRIX_USER_ID),
  method: z.enum(METHODS),
  secret: z.string().min(1),
});

export interface MatrixLinkSheetProps {
  /** The link to renew. */
  link?: EmoticonLink;
  onClose: () => void;
}

export function MatrixLinkSheet({ link, onClose }: MatrixLinkSheetProps): ReactNode {
  const { t } = useTranslation();
  const { startLink, ...status } = useLinkSource(linkMatrixAccount);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(credentialSchema),
    defaultValues: { userId: link?.sourceName ?? '', method: METHODS[0], secret: '' },
  });
  const { value: method, onChange: setMethod } = useController({ control, name: 'method' }).field;

  const submitForm = handleSubmit((credential) => {
    if (status.isPending) return;
    startLink({ ...credential, existingLinkId: link?.id }, { onSuccess: onClose });
  });

  return (
    <FormSheet
      title={t('emoticons.linkMatrix')}
      submitLabel={t('emoticons.link')}
      isDirty={formState.isDirty && !status.isPending}
      isSaving={status.isPending}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="userId"
        label={t('emoticons.matrixId')}
        placeholder="@name:example.org"
        readOnly={link !== undefined}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FilterChips
        label={t('emoticons.signInMethod')}
        options={METHODS.map((value) => ({ value, label: t(`emoticons.method_${value}`) }))}
        value={method}
        onChange={setMethod}
      />
      <FormTextField
        control={control}
        name="secret"
        label={t(`emoticons.method_${method}`)}
        hint={t('emoticons.credentialNote')}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        onSubmitEditing={() => submitForm()}
      />
      <LinkProgress {...status} />
    </FormSheet>
  );
}
