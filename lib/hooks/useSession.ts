import { useState } from 'react';
import { useStore } from 'zustand';
import { session, type SessionState } from '@/api/session';
import type { MemberStorage } from '@/api/storage/member-storage';
import type { Member } from '@/contract/members';

export function useSession<T>(selector: (state: SessionState) => T): T {
  return useStore(session.store, selector);
}

/** A closing screen or sheet can render once more after sign-out, and then gets the value from its mount. */
function useSignedInValue<T>(selector: (state: SessionState) => T | null): T {
  const currentValue = useSession(selector);
  const [valueAtMount] = useState(currentValue);
  const value = currentValue ?? valueAtMount;
  if (value === null) throw new Error('A component that requires a session was mounted while signed out.');
  return value;
}

export function useCurrentMember(): Member {
  return useSignedInValue((state) => state.member);
}

export function useMemberStorage(): MemberStorage {
  return useSignedInValue((state) => state.storage);
}
