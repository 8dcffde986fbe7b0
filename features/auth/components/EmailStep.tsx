import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { requestSignInCode, type SignInAddress } from '@/api/auth/sign-in.api';
import { Banner, Button, FormTextField, useIsDesktop } from '@/components/ui';
import { useSession } from '@/lib/hooks/useSession';
import { getLanguage } from '@/lib/i18n';
import { signInAddressSchema } from '../sign-in-address';
import { SignInCard } from './SignInCard';

const END_REASON_KEYS = {
  expired: 'errors.token_expired',
  revoked: 'errors.session_revoked',
  deactivated: 'errors.member_deactivated',
} as const;

export interface EmailStepProps {
  defaultAddress: SignInAddress;
  hasServerField: boolean;
  onCodeSent: (address: SignInAddress) => void;
}

export function EmailStep({ defaultAddress, hasServerField, onCodeSent }: EmailStepProps): ReactNode {
  const { t } = useTranslation();
  const isDesktop = useIsDesktop();
  const endReason = useSession((state) => state.endReason);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signInAddressSchema),
    defaultValues: defaultAddress,
  });
  const sendCode = useMutation({
    mutationFn: (address: SignInAddress) => requestSignInCode(address, getLanguage()),
    onSuccess: (_result, address) => onCodeSent(address),
    meta: { isErrorHandled: true },
  });
  const submitForm = handleSubmit((address) => {
    if (!sendCode.isPending) sendCode.mutate(address);
  });

  return (
    <SignInCard title={t('auth.emailTitle')} message={t('auth.emailMessage')} error={sendCode.error}>
      {sendCode.isIdle && endReason && endReason !== 'signedOut' && (
        <Banner icon="information-circle-outline" tone="warning" message={t(END_REASON_KEYS[endReason])} />
      )}
      {hasServerField && (
        <FormTextField
          control={control}
          name="serverUrl"
          label={t('auth.server')}
          hint={t('auth.serverHint')}
          placeholder="madang.company.com"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <FormTextField
        control={control}
        name="email"
        label={t('auth.email')}
        placeholder="name@company.com"
        inputMode="email"
        autoComplete="email"
        autoFocus={isDesktop}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <Button label={t('common.continue')} isLoading={sendCode.isPending} onPress={submitForm} />
    </SignInCard>
  );
}
