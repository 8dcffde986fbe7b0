import * as z from '@/tree-shaken/zod';
import { MAX_PARTICIPANT_COUNTS, participantRequestSchema } from './calls';
import { emptySchema, idSchema } from './fields';
import { defineClientEvent, defineServerEvent } from './socket-event';

/** Every sending connection has one transceiver per source, in this order, so it never renegotiates. */
export const MEDIA_SOURCES = ['microphone', 'camera', 'screen'] as const;
export type MediaSource = (typeof MEDIA_SOURCES)[number];

/** The simulcast layers of a camera, in ascending order. */
export const VIDEO_QUALITIES = ['low', 'medium', 'high'] as const;
export type VideoQuality = (typeof VIDEO_QUALITIES)[number];

const MAX_SDP_LENGTH = 200_000;
const MAX_STREAM_COUNT = MAX_PARTICIPANT_COUNTS.janus.video * MEDIA_SOURCES.length;

const sdpSchema = z.string().min(1).max(MAX_SDP_LENGTH);

const iceCandidateSchema = z.object({
  candidate: z.string().max(1_000),
  sdpMid: z.string().max(32).nullable(),
  sdpMLineIndex: z.int().min(0).nullable(),
});
export type IceCandidate = z.infer<typeof iceCandidateSchema>;

/** `attempt` numbers the connections of one pair, so that signals of a replaced connection are discarded. */
const peerSignalSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('offer'), attempt: z.int(), sdp: sdpSchema }),
  z.object({ type: z.literal('answer'), attempt: z.int(), sdp: sdpSchema }),
  z.object({ type: z.literal('candidate'), attempt: z.int(), candidate: iceCandidateSchema }),
]);
export type PeerSignal = z.infer<typeof peerSignalSchema>;

const addressedSignalSchema = participantRequestSchema.extend({
  recipientId: idSchema,
  signal: peerSignalSchema,
});
export type AddressedSignal = z.infer<typeof addressedSignalSchema>;

export const sendSignalEvent = defineClientEvent({
  name: 'call:signal',
  request: addressedSignalSchema,
  response: emptySchema,
});
export const signalReceivedEvent = defineServerEvent({ name: 'call:signal', payload: addressedSignalSchema });

const feedStreamSchema = z.object({ feedId: idSchema, source: z.enum(MEDIA_SOURCES) });

const streamRequestSchema = feedStreamSchema.extend({ quality: z.enum(VIDEO_QUALITIES).optional() });
export type StreamRequest = z.infer<typeof streamRequestSchema>;

const subscriptionSchema = z.object({
  /** An offer to answer, or `null` if the set of streams did not change. */
  sdp: sdpSchema.nullable(),
  streams: z.array(feedStreamSchema.extend({ mid: z.string() })),
});
export type FeedSubscription = z.infer<typeof subscriptionSchema>;
export type SubscribedStream = FeedSubscription['streams'][number];

const janusRoleSchema = z.enum(['publisher', 'subscriber']);
export type JanusRole = z.infer<typeof janusRoleSchema>;

/** The server translates these to Janus requests. A device never signals to Janus itself. */
export const janusEvents = {
  /** Opens a new Janus session for the participant, in place of any earlier one. */
  publishFeed: defineClientEvent({
    name: 'call:publish',
    request: participantRequestSchema.extend({ sdp: sdpSchema }),
    response: z.object({ sdp: sdpSchema, feedId: idSchema }),
  }),
  /** `streams` is the complete set that the participant receives from now on. */
  subscribeToStreams: defineClientEvent({
    name: 'call:subscribe',
    request: participantRequestSchema.extend({ streams: z.array(streamRequestSchema).max(MAX_STREAM_COUNT) }),
    response: subscriptionSchema,
  }),
  answerSubscription: defineClientEvent({
    name: 'call:subscribe-answer',
    request: participantRequestSchema.extend({ sdp: sdpSchema }),
    response: emptySchema,
  }),
  addCandidate: defineClientEvent({
    name: 'call:candidate',
    request: participantRequestSchema.extend({ role: janusRoleSchema, candidate: iceCandidateSchema }),
    response: emptySchema,
  }),
};
