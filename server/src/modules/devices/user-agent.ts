import Bowser from 'bowser';
import type { Device } from '@/contract/devices';

type DeviceDescription = Pick<Device, 'browserName' | 'systemName' | 'isMobile'>;

/** The phone app sends the default `User-Agent` of its platform's HTTP library. */
const NATIVE_CLIENTS = [
  { pattern: /^okhttp\//, systemName: 'Android' },
  { pattern: / CFNetwork\//, systemName: 'iOS' },
];

export function describeUserAgent(userAgent: string): DeviceDescription {
  const nativeClient = NATIVE_CLIENTS.find(({ pattern }) => pattern.test(userAgent));
  if (nativeClient) return { browserName: null, systemName: nativeClient.systemName, isMobile: true };
  // Bowser throws for an empty string.
  if (!userAgent) return { browserName: null, systemName: null, isMobile: false };
  const { browser, os, platform } = Bowser.parse(userAgent);
  return {
    browserName: browser.name || null,
    systemName: os.name ?? null,
    isMobile: platform.type === 'mobile' || platform.type === 'tablet',
  };
}
