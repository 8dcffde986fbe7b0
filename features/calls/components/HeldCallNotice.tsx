import type { ReactNode } from 'react';
import { PeerOffHoursBanner } from '@/components/notifications/PeerOffHoursBanner';
import type { Call } from '@/contract/calls';
import { useRoomState } from '@/lib/hooks/chat';
import { useNotifyAnyway, usePeerOffHours } from '@/lib/hooks/query/notifications';

/** Shows the caller why a direct call does not ring, and offers to ring anyway. */
export function HeldCallNotice({ call }: { call: Call }): ReactNode {
  const offHours = usePeerOffHours(call.roomId);
  const { mutate: notifyAnyway } = useNotifyAnyway();
  const startMessage = useRoomState(call.roomId, ({ messages }) =>
    messages.findLast(
      ({ systemEvent }) => systemEvent?.type === 'call_started' && systemEvent.callId === call.id,
    ),
  );
  const isHeld = call.state === 'ringing' && call.ringingMemberIds.length === 0;
  if (!offHours || !isHeld || !startMessage) return null;
  return <PeerOffHoursBanner offHours={offHours} onNotifyAnyway={() => notifyAnyway(startMessage.id)} />;
}
