import * as z from '@/tree-shaken/zod';
import { defineEndpoint } from './endpoint';
import { reportCode } from './field-errors';
import {
  clientIdShape,
  counterParamSchema,
  counterSchema,
  createLineSchema,
  emptySchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  NAME_MAX_LENGTH,
  nameSchema,
} from './fields';

/** The browse list of public channels. */
export const CHANNELS_TOPIC = 'channels';

export const TOPIC_MAX_LENGTH = 250;
export const MAX_MEMBER_IDS_PER_REQUEST = 10_000;
/** A room that exceeds this member count becomes `isLarge`. */
export const MAX_SYNCED_MEMBER_COUNT = 1000;
export const ROOM_LIST_PAGE_SIZE = 100;

export const ROOM_TYPES = ['direct', 'group', 'channel'] as const;
export const NOTIFICATION_LEVELS = ['all', 'mentions', 'muted'] as const;
export type NotificationLevel = (typeof NOTIFICATION_LEVELS)[number];

export const roomSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  type: z.enum(ROOM_TYPES),
  /** `null` for a direct chat or an unnamed group, which the app names after its members. */
  name: z.string().nullable(),
  topic: z.string().nullable(),
  isPublic: z.boolean(),
  createdBy: idSchema,
  /** The member who may rename, archive and remove. `null` in a direct chat and in an empty room. */
  managerId: idSchema.nullable(),
  archived: z.boolean(),
  memberCount: counterSchema,
  /** Patches of a large room carry no `members`: read those, and unread counts, over REST. Never reverts. */
  isLarge: z.boolean(),
  createdAt: instantSchema,
  /** The room's revision at the last change of these fields. */
  rev: counterSchema,
});
export type Room = z.infer<typeof roomSchema>;

/** Whether `room` holds an API key's notices to one member. No other room is both direct and named. */
export function isNoticeRoom({ type, name }: Pick<Room, 'type' | 'name'>): boolean {
  return type === 'direct' && name !== null;
}

/** The part of a membership that everyone in the room sees. */
export const roomMemberSchema = z.object({
  roomId: idSchema,
  memberId: idSchema,
  lastReadSeq: counterSchema,
  /** The member left or was removed. A reset omits such rows. */
  hasLeft: z.boolean(),
  rev: counterSchema,
});
export type RoomMember = z.infer<typeof roomMemberSchema>;

/** The caller's private view of one room. It changes without advancing the room's `rev`. */
export const membershipSchema = z.object({
  roomId: idSchema,
  memberId: idSchema,
  lastReadSeq: counterSchema,
  /** The room's last `seq` when the member joined. Nothing at or below it is new to them. */
  joinedSeq: counterSchema,
  notificationLevel: z.enum(NOTIFICATION_LEVELS),
  /** Equals `notificationLevel === 'muted'`. */
  muted: z.boolean(),
  isFavorite: z.boolean(),
  /** The badge over the messages up to `countedSeq`; see `getRoomBadge`. */
  unreadCount: counterSchema,
  mentionCount: counterSchema,
  countedSeq: counterSchema,
  /** Counts changes to this row and its thread markers; see `isNewerMembership`. */
  membershipRev: counterSchema,
});
export type Membership = z.infer<typeof membershipSchema>;

const topicSchema = createLineSchema(TOPIC_MAX_LENGTH);
const memberIdsSchema = z.array(idSchema).max(MAX_MEMBER_IDS_PER_REQUEST);

/** A direct chat takes one other member, or none for the caller's own notes. */
export const roomCreationSchema = z
  .object({
    type: z.enum(ROOM_TYPES),
    name: createLineSchema(NAME_MAX_LENGTH).nullish(),
    topic: topicSchema.nullish(),
    isPublic: z.boolean().default(false),
    memberIds: memberIdsSchema.default([]),
  })
  .refine(({ type, name }) => type !== 'channel' || Boolean(name), {
    ...reportCode('required'),
    path: ['name'],
  })
  .refine(({ type, isPublic }) => type === 'channel' || !isPublic, {
    ...reportCode('invalid'),
    path: ['isPublic'],
  });
export type RoomCreation = z.infer<typeof roomCreationSchema>;

/** Any member of the room may set `topic`. The other fields are the manager's. */
export const roomUpdateSchema = z
  .object({ name: nameSchema, topic: topicSchema.nullable(), archived: z.boolean(), managerId: idSchema })
  .partial();
export type RoomUpdate = z.infer<typeof roomUpdateSchema>;

/** `muted` is shorthand for the levels `muted` and `all`; `notificationLevel` takes precedence. */
export const membershipUpdateSchema = z
  .object({ notificationLevel: z.enum(NOTIFICATION_LEVELS), muted: z.boolean(), isFavorite: z.boolean() })
  .partial();
export type MembershipUpdate = z.infer<typeof membershipUpdateSchema>;

export const channelListingSchema = roomSchema.extend({ isMember: z.boolean() });
export type ChannelListing = z.infer<typeof channelListingSchema>;

const roomResponseSchema = z.object({ room: roomSchema });

export const roomEndpoints = {
  /** For a direct chat that exists, returns that room. */
  createRoom: defineEndpoint({
    method: 'post',
    path: '/rooms',
    access: 'member',
    body: roomCreationSchema.safeExtend(clientIdShape),
    response: roomResponseSchema,
  }),
  updateRoom: defineEndpoint({
    method: 'patch',
    path: '/rooms/:id',
    access: 'member',
    params: idParamsSchema,
    body: roomUpdateSchema,
    response: roomResponseSchema,
  }),
  /** Public channels that are not archived, by name. `after` is the previous page's `nextCursor`. */
  listChannels: defineEndpoint({
    method: 'get',
    path: '/channels',
    access: 'member',
    query: z.object({ q: createLineSchema(NAME_MAX_LENGTH).default(''), after: idSchema.optional() }),
    response: z.object({ channels: z.array(channelListingSchema), nextCursor: idSchema.nullable() }),
  }),
  joinChannel: defineEndpoint({
    method: 'post',
    path: '/rooms/:id/join',
    access: 'member',
    params: idParamsSchema,
    response: roomResponseSchema,
  }),
  /** With `unreadSeq`, only the active members who have not read the message at that `seq`. */
  listRoomMembers: defineEndpoint({
    method: 'get',
    path: '/rooms/:id/members',
    access: 'member',
    params: idParamsSchema,
    query: z.object({ after: idSchema.optional(), unreadSeq: counterParamSchema.optional() }),
    response: z.object({ members: z.array(roomMemberSchema), nextCursor: idSchema.nullable() }),
  }),
  addRoomMembers: defineEndpoint({
    method: 'post',
    path: '/rooms/:id/members',
    access: 'member',
    params: idParamsSchema,
    body: z.object({ memberIds: memberIdsSchema.min(1) }),
    response: roomResponseSchema,
  }),
  /** Leaves when `memberId` is the caller. Otherwise the caller must be the manager. */
  removeRoomMember: defineEndpoint({
    method: 'delete',
    path: '/rooms/:id/members/:memberId',
    access: 'member',
    params: z.object({ id: idSchema, memberId: idSchema }),
    response: emptySchema,
  }),
  updateMembership: defineEndpoint({
    method: 'patch',
    path: '/rooms/:id/membership',
    access: 'member',
    params: idParamsSchema,
    body: membershipUpdateSchema,
    response: z.object({ membership: membershipSchema }),
  }),
};
