import type { MediaState } from '@/contract/calls';
import type { JoinedCall } from '@/services/calls/call-store';
import type { MediaStatus, TrackSet } from '@/services/calls/call-transport';
import { getMediaState } from '@/services/calls/local-media';

/** One cell of the call screen: a participant, or a member for whom the call is ringing. */
export type Tile = Partial<MediaState> & {
  /** The participant's id, or for a ringing member the member's id. */
  id: string;
  memberId: string;
  status: MediaStatus | 'calling';
  tracks: TrackSet;
  isLocal?: boolean;
  isMirrored?: boolean;
};

/** This device first, then the other participants in the order of joining, then the ringing members. */
export function listTiles(
  { participantId, call, localMedia, remoteMedia }: JoinedCall,
  memberId: string,
): Tile[] {
  const localTile: Tile = {
    ...getMediaState(localMedia),
    id: participantId,
    memberId,
    status: 'connected',
    tracks: localMedia.tracks,
    isLocal: true,
    isMirrored: localMedia.captureOptions.camera?.facingMode !== 'environment',
  };
  const remoteTiles = (call?.participants ?? [])
    .filter(({ id }) => id !== participantId)
    .map((other): Tile => ({ ...other, ...(remoteMedia[other.id] ?? { status: 'connecting', tracks: {} }) }));
  const ringingTiles = (call?.ringingMemberIds ?? []).map((id): Tile => ({
    id,
    memberId: id,
    status: 'calling',
    tracks: {},
  }));
  return [localTile, ...remoteTiles, ...ringingTiles];
}
