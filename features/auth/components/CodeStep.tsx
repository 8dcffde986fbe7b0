import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { enterWorkspace, type SignInAddress, verifySignInCode } from '@/api/auth/sign-in.api';
import { ApiError, hasErrorCode } from '@/api/http';
import { Button, TextField } from '@/components/ui';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_TTL_MINUTES, type Verification } from '@/contract/auth';
import { getLanguage, translateError, translateFieldError } from '@/lib/i18n';
import { typography } from '@/theme';
import { ResendButton } from './ResendButton';
import { SignInCard } from './SignInCard';

export interface CodeStepProps {
  address: SignInAddress;
  onVerified: (verification: Verification) => void;
  onRestart: () => void;
}

/** Accepts a pasted code with spaces, and the full-width digits of Japanese and Chinese keyboards. */
function extractDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}

function translateCodeError(error: Error): string {
  const fieldError = error instanceof ApiError ? error.fields.code : undefined;
  return fieldError ? translateFieldError(fieldError) : translateError(error);
}

export function CodeStep({ address, onVerified, onRestart }: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const [code, setCode] = useState('');

  async function completeVerification(verification: Verification): Promise<void> {
    const [workspace, ...otherWorkspaces] = verification.workspaces;
    if (!workspace || otherWorkspaces.length > 0 || verification.canCreate) return onVerified(verification);
    const ticket = { serverUrl: address.serverUrl, ticket: verification.ticket, language: getLanguage() };
    // The code is already consumed, so a failure continues in the chooser, which can retry with the ticket.
    await enterWorkspace(ticket, workspace.id).catch(() => onVerified(verification));
  }

  const verifyCode = useMutation({
    mutationFn: (digits: string) => verifySignInCode(address, digits),
    onSuccess: completeVerification,
    onError(error) {
      // A full field accepts no further digits.
      if (hasErrorCode(error, 'invalid_code')) setCode('');
    },
    meta: { isErrorHandled: true },
  });

  function submitCode(digits: string): void {
    if (!verifyCode.isPending) verifyCode.mutate(digits);
  }

  function handleChangeText(text: string): void {
    const digits = extractDigits(text);
    setCode(digits);
    if (digits !== code && digits.length === SIGN_IN_CODE_LENGTH) submitCode(digits);
  }

  if (hasErrorCode(verifyCode.error, 'member_deactivated')) {
    return (
      <SignInCard title={t('auth.deactivatedTitle')} message={t('errors.member_deactivated')}>
        <Button label={t('auth.useAnotherEmail')} onPress={onRestart} />
      </SignInCard>
    );
  }

  return (
    <SignInCard
      title={t('auth.codeTitle')}
      message={t('auth.codeMessage', { email: address.email, minutes: SIGN_IN_CODE_TTL_MINUTES })}
    >
      <TextField
        label={t('auth.code')}
        value={code}
        error={verifyCode.error ? translateCodeError(verifyCode.error) : undefined}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onChangeText={handleChangeText}
        onSubmitEditing={() => submitCode(code)}
        style={styles.code}
      />
      <Button label={t('auth.signIn')} isLoading={verifyCode.isPending} onPress={() => submitCode(code)} />
      <View>
        <ResendButton address={address} />
        <Button label={t('auth.useAnotherEmail')} variant="text" onPress={onRestart} />
      </View>
    </SignInCard>
  );
}

const styles = StyleSheet.create({ code: { ...typography.title, letterSpacing: 8 } });
