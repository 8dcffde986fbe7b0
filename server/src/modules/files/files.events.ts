import { defineDomainEvent } from '../../events/domain-events';
import type { FileRow } from './files.tables';

/** Published once a file's bytes are in the storage and its row is committed. */
export const fileUploadedEvent = defineDomainEvent<FileRow>('file.uploaded');
