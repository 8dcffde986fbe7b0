import { defineDomainEvent } from '../../events/domain-events';

/** Published with the workspace's id. Members without a time zone of their own follow the workspace's. */
export const timeZoneChangedEvent = defineDomainEvent<string>('workspace.timeZoneChanged');
