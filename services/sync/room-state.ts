import type { Message } from '@/contract/messages';
import type { Membership, Room, RoomMember } from '@/contract/rooms';
import type { SeqRange } from './seq-ranges';

export const MAIN_TIMELINE_ID = 'main';

/** A room's top-level messages, or with `parentId` the replies of one thread. */
export type TimelineRef = { roomId: string; parentId?: string | null };

/** What the device holds of one room. It is immutable and JSON-serialisable. */
export type RoomState = {
  room: Room;
  membership: Membership;
  /** The cursor: every change up to this revision is applied. */
  rev: number;
  lastSeq: number;
  /** The cursor of the private state: every thread marker up to this revision is applied. */
  membershipRev: number;
  /** The revision at which rows were last dropped. Every row that changed after it is in `messages`. */
  baseRev: number;
  /** Current members by id. Empty in a large room. */
  members: RoomMember[];
  /** Messages and replies by `seq`, including those outside `loadedRanges`. */
  messages: Message[];
  /** By timeline id: the ranges in which `messages` has no gap. */
  loadedRanges: Record<string, SeqRange[]>;
  /** By timeline id: the member's read marker, from this device or the server. */
  readSeqs: Record<string, number>;
  /** By timeline id: markers that the server has not acknowledged yet. */
  unsentReadSeqs: Record<string, number>;
};

export type RoomStates = Record<string, RoomState>;

/** Identifies a timeline within its room. */
export function getTimelineId(parentId: string | null | undefined): string {
  return parentId ?? MAIN_TIMELINE_ID;
}

/** Identifies a timeline among all rooms. */
export function getTimelineKey({ roomId, parentId }: TimelineRef): string {
  return `${roomId}:${getTimelineId(parentId)}`;
}
