export { createOutbox, isEntryDelivered, type Outbox } from './outbox';
export type { AttachmentUploader, OutboxEntry, OutgoingMessage, PendingAttachment } from './outbox-entry';
