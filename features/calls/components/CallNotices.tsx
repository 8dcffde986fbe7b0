import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { openPermissionSettings } from '@/lib/permissions';
import type { JoinedCall } from '@/services/calls/call-store';
import { HeldCallNotice } from './HeldCallNotice';

function getLikelyCause({
  call,
  hasRelay,
}: JoinedCall): 'mediaServerUnreachable' | 'relayUnreachable' | 'noDirectRoute' {
  if (call?.transport === 'janus') return 'mediaServerUnreachable';
  return hasRelay ? 'relayUnreachable' : 'noDirectRoute';
}

export function CallNotices({ joinedCall }: { joinedCall: JoinedCall }): ReactNode {
  const { t } = useTranslation();
  const { microphoneFailure } = joinedCall.localMedia;
  const hasMediaFailure = Object.values(joinedCall.remoteMedia).some(({ status }) => status === 'failed');
  const grantAction = {
    label: t('common.grantInSettings'),
    onPress: () => openPermissionSettings('microphone'),
  };

  return (
    <>
      {joinedCall.call && <HeldCallNotice call={joinedCall.call} />}
      {microphoneFailure === 'refused' && (
        <Banner icon="mic-off" tone="warning" message={t('calls.microphoneRefused')} action={grantAction} />
      )}
      {microphoneFailure === 'unavailable' && (
        <Banner
          icon="mic-off"
          tone="warning"
          message={t('calls.microphoneUnavailable')}
          action={grantAction}
        />
      )}
      {hasMediaFailure && !joinedCall.isReconnecting && (
        <Banner icon="warning-outline" tone="danger" message={t(`calls.${getLikelyCause(joinedCall)}`)} />
      )}
    </>
  );
}
