import { defineDomainEvent } from '../../events/domain-events';
import type { MemberRow } from './members.tables';

/** Published with the new row when a member accepts an invite, is deactivated or is reactivated. */
export const memberStatusChangedEvent = defineDomainEvent<MemberRow>('member.statusChanged');

export type DirectoryChange = { workspaceId: string; directoryRev: number };

/** Published after every transaction that called `lockDirectory`. Changed members have `rev = directoryRev`. */
export const directoryChangedEvent = defineDomainEvent<DirectoryChange>('directory.changed');
