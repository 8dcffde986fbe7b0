import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { requestSignInCode, type SignInAddress } from '@/api/auth/sign-in.api';
import { Button, showToast } from '@/components/ui';
import { useNow } from '@/lib/hooks/useNow';
import { getLanguage } from '@/lib/i18n';

/** A new code cancels the previous one, so the button waits for the first e-mail to arrive. */
const RESEND_DELAY_MS = 30_000;
const TICK_MS = 1000;

export function ResendButton({ address }: { address: SignInAddress }): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNow(TICK_MS);
  const [sentAtMs, setSentAtMs] = useState(nowMs);
  const resendCode = useMutation({
    mutationFn: () => requestSignInCode(address, getLanguage()),
    onSuccess() {
      setSentAtMs(nowMs);
      showToast(t('auth.codeResent'), { tone: 'success' });
    },
  });

  const seconds = Math.ceil((sentAtMs + RESEND_DELAY_MS - nowMs) / 1000);
  return (
    <Button
      label={seconds > 0 ? t('auth.resendIn', { seconds }) : t('auth.resend')}
      variant="text"
      disabled={seconds > 0}
      isLoading={resendCode.isPending}
      onPress={() => resendCode.mutate()}
    />
  );
}
