import type { DeviceStorage, KeyValueStorage, MemberStorage } from '@/api/storage/member-storage';
import type { RunExclusive } from '@/api/storage/process-lock';
import type { Member } from '@/contract/members';

export type SessionEndReason = 'signedOut' | 'expired' | 'revoked' | 'deactivated';

/** What the device stores about the sign-in. It holds no token. */
export type SessionIdentity = {
  /** `null` on a phone that has no server URL yet. */
  serverUrl: string | null;
  /** `null` while signed out. */
  member: Member | null;
  /** The server history that the cache belongs to. Absent while signed out. */
  historyId?: string;
  /** Why the previous session ended. */
  endReason: SessionEndReason | null;
};

export type SessionState = SessionIdentity & {
  /** A new object for each sign-in, workspace switch and server restore, and `null` while signed out. */
  storage: MemberStorage | null;
};

export type SessionPlatform = {
  /** Whether the refresh token lives in an HttpOnly cookie instead of `credentialStorage`. */
  usesCookie: boolean;
  defaultServerUrl: string | null;
  deviceStorage: DeviceStorage;
  credentialStorage: KeyValueStorage;
  runExclusive: RunExclusive;
  /** Reports that another tab wrote `key`. Absent where the app runs as one instance. */
  watchStorageKey?: (key: string, onChange: () => void) => void;
};
