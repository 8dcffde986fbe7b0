import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Select, Sheet } from '@/components/ui';
import type { JoinedCall } from '@/services/calls/call-store';
import { useCallController } from '../hooks/useCallController';

const DEVICE_KINDS = { microphone: 'audioinput', camera: 'videoinput', speaker: 'audiooutput' } as const;

interface DeviceSelectProps {
  name: keyof typeof DEVICE_KINDS;
  deviceId: string | undefined;
  onChange: (deviceId: string) => void;
}

/** A browser lists a device with an empty id until the page may use it. */
function useMediaDevices(kind: MediaDeviceKind): MediaDeviceInfo[] {
  const [devices, setDevices] = useState<MediaDeviceInfo[]>([]);
  useEffect(() => {
    const loadDevices = (): void => void navigator.mediaDevices.enumerateDevices().then(setDevices);
    loadDevices();
    navigator.mediaDevices.addEventListener('devicechange', loadDevices);
    return () => navigator.mediaDevices.removeEventListener('devicechange', loadDevices);
  }, []);
  return devices.filter((device) => device.kind === kind && device.deviceId);
}

function DeviceSelect({ name, deviceId, onChange }: DeviceSelectProps): ReactNode {
  const { t } = useTranslation();
  const options = useMediaDevices(DEVICE_KINDS[name]).map((device) => ({
    value: device.deviceId,
    label: device.label,
  }));
  return (
    <Select
      label={t(`calls.${name}`)}
      placeholder={t(options.length === 0 ? 'calls.noDevice' : 'calls.deviceOff')}
      disabled={options.length === 0}
      options={options}
      value={deviceId}
      onChange={onChange}
    />
  );
}

export function DeviceButton({
  joinedCall: { localMedia, audioOutput },
}: {
  joinedCall: JoinedCall;
}): ReactNode {
  const { t } = useTranslation();
  const session = useCallController().getSession();
  const [isOpen, setIsOpen] = useState(false);
  if (!window.isSecureContext) return null;

  return (
    <>
      <IconButton icon="options-outline" label={t('calls.devices')} onPress={() => setIsOpen(true)} />
      <Sheet title={t('calls.devices')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {(['microphone', 'camera'] as const).map((source) => (
          <DeviceSelect
            key={source}
            name={source}
            deviceId={localMedia.tracks[source]?.getSettings().deviceId}
            onChange={(deviceId) => session?.localMedia?.startSource(source, { deviceId })}
          />
        ))}
        <DeviceSelect
          name="speaker"
          deviceId={audioOutput.deviceId ?? 'default'}
          onChange={(deviceId) => session?.setAudioOutput({ deviceId })}
        />
      </Sheet>
    </>
  );
}
