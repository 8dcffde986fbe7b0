import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { Message } from '@/contract/messages';
import type { Room, RoomMember } from '@/contract/rooms';
import type { SystemEvent } from '@/contract/system-events';
import { getFirstRow, type Transaction } from '../../db/database';
import { ApiError, createNotFoundError } from '../../errors/api-error';
import { messageColumns, messages } from '../messages/messages.tables';
import { serializeRoom } from './room-access';
import type { RoomChange } from './rooms.events';
import { type RoomRow, rooms } from './rooms.tables';

export type MessageFields = Partial<Omit<Message, 'roomId' | 'seq' | 'rev'>>;
type RoomFields = Partial<
  Pick<Room, 'name' | 'topic' | 'archived' | 'managerId' | 'memberCount' | 'isLarge'>
>;

/** Changes one locked room: stamps each change with the next revision and collects the patch. */
export class RoomWriter {
  /** Inserted by the transaction just before it commits, together with those of its other rooms. */
  readonly newMessages: Message[] = [];
  private readonly updatedMessageById = new Map<string, Message>();
  private readonly changedMemberById = new Map<string, RoomMember>();
  private readonly fromRev: number;

  constructor(
    readonly tx: Transaction,
    /** Reflects the changes made so far, as does `memberIds`. */
    readonly room: RoomRow,
    readonly memberIds: Set<string>,
    readonly timestamp: string,
  ) {
    this.fromRev = room.rev;
  }

  assertMember(memberId: string): void {
    if (!this.memberIds.has(memberId)) throw createNotFoundError('Room');
  }

  assertNotArchived(): void {
    if (this.room.archived) throw new ApiError('room_archived', 'The room is archived and read-only.');
  }

  allocateRev(): number {
    this.room.rev += 1;
    return this.room.rev;
  }

  addMessage(fields: MessageFields & Pick<Message, 'kind'>): Message {
    this.room.lastSeq += 1;
    this.room.lastMessageAt = this.timestamp;
    const message: Message = {
      id: fields.id ?? randomUUID(),
      roomId: this.room.id,
      seq: this.room.lastSeq,
      rev: this.allocateRev(),
      clientId: fields.clientId ?? randomUUID(),
      senderId: null,
      senderLabel: null,
      parentId: null,
      body: '',
      fileId: null,
      file: null,
      emoticonRef: null,
      systemEvent: null,
      alert: null,
      isForwarded: false,
      reactions: [],
      replyCount: 0,
      lastReply: null,
      pinnedAt: null,
      editedAt: null,
      deletedAt: null,
      createdAt: this.timestamp,
      ...fields,
    };
    this.newMessages.push(message);
    return message;
  }

  addSystemMessage(actorId: string | null, systemEvent: SystemEvent): Message {
    return this.addMessage({ kind: 'system', senderId: actorId, systemEvent });
  }

  /** `messageId` must name a message of this room from an earlier commit. */
  async updateMessage(messageId: string, fields: MessageFields): Promise<Message> {
    const message = await this.tx
      .update(messages)
      .set({ ...fields, rev: this.allocateRev() })
      .where(and(eq(messages.id, messageId), eq(messages.roomId, this.room.id)))
      .returning(messageColumns)
      .then(getFirstRow);
    this.updatedMessageById.set(messageId, message);
    return message;
  }

  async updateRoom(fields: RoomFields): Promise<void> {
    const values = { ...fields, detailsRev: this.allocateRev() };
    await this.tx.update(rooms).set(values).where(eq(rooms.id, this.room.id));
    Object.assign(this.room, values);
  }

  /** Adds `room_members` rows to the patch. The caller wrote them with a revision from `allocateRev`. */
  recordMembers(rows: RoomMember[]): void {
    for (const row of rows) {
      this.changedMemberById.set(row.memberId, row);
      if (row.hasLeft) this.memberIds.delete(row.memberId);
      else this.memberIds.add(row.memberId);
    }
  }

  hasChanges(): boolean {
    return this.room.rev > this.fromRev;
  }

  buildChange(): RoomChange {
    const room = serializeRoom(this.room);
    const changedMembers = [...this.changedMemberById.values()];
    const updatedMessages = [...this.updatedMessageById.values()].sort((left, right) => left.seq - right.seq);
    return {
      room,
      patch: {
        roomId: room.id,
        fromRev: this.fromRev,
        toRev: this.room.rev,
        lastSeq: this.room.lastSeq,
        room: room.rev > this.fromRev ? room : undefined,
        members: room.isLarge ? [] : changedMembers,
        messages: [...updatedMessages, ...this.newMessages],
      },
      newMessages: this.newMessages,
      recipientIds: [...this.memberIds],
      removedMemberIds: changedMembers.filter(({ hasLeft }) => hasLeft).map(({ memberId }) => memberId),
    };
  }
}
