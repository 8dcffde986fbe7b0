import { ApiError, type ApiErrorCode, hasErrorCode, isTransientError } from '@/api/http/api-error';

export const MAX_SEND_ATTEMPTS = 3;

/** A file that is on the device and not yet on the server. It is stored with its entry as JSON. */
export type PendingAttachment = {
  /** The key under which the `AttachmentUploader` stores the bytes. */
  localKey: string;
  name: string;
  mime: string;
  sizeBytes: number;
};

export type UploadOptions = { signal: AbortSignal; onProgress: (fraction: number) => void };

export type AttachmentUploader = {
  /** Resolves with the id of the stored file, or rejects with an `ApiError`. */
  uploadAttachment: (attachment: PendingAttachment, options: UploadOptions) => Promise<string>;
  /** Deletes the local bytes. Called once the message is acknowledged or discarded. */
  releaseAttachment: (attachment: PendingAttachment) => Promise<void>;
};

export type OutgoingMessage = {
  roomId: string;
  parentId?: string | null;
  body?: string;
  emoticonRef?: string;
  fileId?: string;
  /** Uploaded before the send, which sets `fileId`. */
  attachment?: PendingAttachment;
};

export type OutboxEntry = OutgoingMessage & {
  clientId: string;
  /** Strictly increasing within a room, so it is also the send order. */
  createdAt: string;
  status: 'pending' | 'failed';
  /** Attempts that failed while the socket was connected. */
  attemptCount: number;
  /** Why the last attempt failed. */
  errorCode: ApiErrorCode | null;
};

export type EntryStage = 'upload' | 'send';

/** The next step of `entry`, or `null` while it is failed. */
export function getEntryStage({ status, attachment, fileId }: OutboxEntry): EntryStage | null {
  if (status === 'failed') return null;
  return attachment && !fileId ? 'upload' : 'send';
}

/** A transient error consumes one attempt. Any other error is a refusal, which fails the entry at once. */
export function recordFailedAttempt(entry: OutboxEntry, error: unknown): OutboxEntry {
  const attemptCount = entry.attemptCount + 1;
  const isRetryable = isTransientError(error) || hasErrorCode(error, 'rate_limited');
  return {
    ...entry,
    attemptCount,
    status: isRetryable && attemptCount < MAX_SEND_ATTEMPTS ? 'pending' : 'failed',
    errorCode: error instanceof ApiError ? error.code : 'internal_error',
  };
}
