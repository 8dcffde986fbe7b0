import { integrationEndpoints } from '@/contract/integrations';
import { roomEndpoints } from '@/contract/rooms';

export async function createAlertChannel(admin, { memberIds = [], isPublic = false } = {}) {
  const body = { type: 'channel', name: 'alerts', isPublic, memberIds };
  return (await admin.callEndpoint(roomEndpoints.createRoom, { body })).room.id;
}

/** Connects a webhook, unless `fields` names another kind, to a new private channel or to `fields.targetRoomId`. */
export async function connectIntegration(admin, fields = {}) {
  const targetRoomId = fields.targetRoomId ?? (await createAlertChannel(admin));
  const body = { kind: 'custom', label: 'Team tool', ...fields, targetRoomId };
  return (await admin.callEndpoint(integrationEndpoints.createIntegration, { body })).integration;
}

export async function testIntegration(admin, { id }) {
  return (await admin.callEndpoint(integrationEndpoints.testIntegration, { params: { id } })).integration;
}

/** The first page of the member's feed, oldest first. */
export async function listFeedMessages(account) {
  const { items } = await account.callEndpoint(integrationEndpoints.listAlerts, { query: {} });
  return items.map(({ message }) => message).reverse();
}
