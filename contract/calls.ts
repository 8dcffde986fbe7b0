import * as z from '@/tree-shaken/zod';
import { counterSchema, emptySchema, idSchema, instantSchema } from './fields';
import { defineClientEvent, defineServerEvent } from './socket-event';

/** Sent without content to a member who may no longer see a room's call. */
export const CALLS_TOPIC = 'calls';

export const CALL_MODES = ['voice', 'video'] as const;
export const CALL_STATES = ['ringing', 'active', 'ended'] as const;
/** `mesh` connects every pair of participants directly; `janus` routes media through a Janus server. */
export const CALL_TRANSPORT_KINDS = ['mesh', 'janus'] as const;

export type CallMode = (typeof CALL_MODES)[number];
export type CallTransportKind = (typeof CALL_TRANSPORT_KINDS)[number];

export const MAX_PARTICIPANT_COUNTS: Record<CallTransportKind, Record<CallMode, number>> = {
  mesh: { voice: 10, video: 6 },
  janus: { voice: 50, video: 50 },
};

export const RING_TIMEOUT_MS = 45_000;
export const CALL_PING_INTERVAL_MS = 4_000;
/** A participant without a heartbeat for this long is removed from the call. */
export const PARTICIPANT_TIMEOUT_MS = 25_000;

export const mediaStateSchema = z.object({
  isMuted: z.boolean(),
  isCameraOn: z.boolean(),
  isSharingScreen: z.boolean(),
});
export type MediaState = z.infer<typeof mediaStateSchema>;

/** One member on one device. The device generates `id` for each join. */
export const participantSchema = mediaStateSchema.extend({
  id: idSchema,
  memberId: idSchema,
  /** The participant's Janus publisher, once its media is connected. */
  feedId: idSchema.nullable(),
});
export type Participant = z.infer<typeof participantSchema>;

export const callSchema = z.object({
  id: idSchema,
  roomId: idSchema,
  mode: z.enum(CALL_MODES),
  state: z.enum(CALL_STATES),
  transport: z.enum(CALL_TRANSPORT_KINDS),
  startedBy: idSchema,
  startedAt: instantSchema,
  /** When the call became active. Its duration counts from here. */
  answeredAt: instantSchema.nullable(),
  endedAt: instantSchema.nullable(),
  /** Counts the call's changes, so that a device can discard a state that arrives out of order. */
  rev: counterSchema,
  ringingMemberIds: z.array(idSchema),
  /** In the order of joining. */
  participants: z.array(participantSchema),
});
export type Call = z.infer<typeof callSchema>;

export const iceConfigSchema = z.object({
  iceServers: z.array(z.object({ urls: z.array(z.string()), username: z.string(), credential: z.string() })),
  iceTransportPolicy: z.enum(['all', 'relay']),
});
export type IceConfig = z.infer<typeof iceConfigSchema>;

const callAccessSchema = z.object({ call: callSchema, iceConfig: iceConfigSchema });
export type CallAccess = z.infer<typeof callAccessSchema>;

export const participantRequestSchema = z.object({ participantId: idSchema });

const joinRequestSchema = participantRequestSchema.extend({
  roomId: idSchema,
  mode: z.enum(CALL_MODES),
  /** Restricts the request to this call, so that a late answer never starts a new one. */
  callId: idSchema.optional(),
  media: mediaStateSchema,
});
export type JoinRequest = z.infer<typeof joinRequestSchema>;

export const callEvents = {
  /** Lists the calls in progress in the caller's rooms. */
  listCalls: defineClientEvent({
    name: 'call:list',
    request: emptySchema,
    response: z.object({ calls: z.array(callSchema) }),
  }),
  /** Joins the room's call, and starts one if there is none. */
  joinCall: defineClientEvent({ name: 'call:join', request: joinRequestSchema, response: callAccessSchema }),
  declineCall: defineClientEvent({
    name: 'call:decline',
    request: z.object({ callId: idSchema }),
    response: emptySchema,
  }),
  updateMedia: defineClientEvent({
    name: 'call:media',
    request: participantRequestSchema.extend({ media: mediaStateSchema }),
    response: emptySchema,
  }),
  sendHeartbeat: defineClientEvent({
    name: 'call:heartbeat',
    request: participantRequestSchema,
    response: callAccessSchema,
  }),
  leaveCall: defineClientEvent({
    name: 'call:leave',
    request: participantRequestSchema,
    response: emptySchema,
  }),
};

export const callStateEvent = defineServerEvent({ name: 'call:state', payload: callSchema });

/** Requests a heartbeat. The server runs the timer because browsers throttle timers in hidden tabs. */
export const callPingEvent = defineServerEvent({ name: 'call:ping', payload: emptySchema });

export function getMaxParticipantCount(call: Pick<Call, 'transport' | 'mode'>): number {
  return MAX_PARTICIPANT_COUNTS[call.transport][call.mode];
}

/** A camera or a shared screen turns a voice call into a video meeting, which holds fewer participants. */
export function canUseVideo(call: Call): boolean {
  return call.participants.length <= MAX_PARTICIPANT_COUNTS[call.transport].video;
}
