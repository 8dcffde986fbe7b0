import { callEndpoint } from '@/api/http';
import {
  type AlertPage,
  type Integration,
  integrationEndpoints,
  type IntegrationSettings,
  type NewIntegration,
  SCAN_REQUEST_TIMEOUT_MS,
} from '@/contract/integrations';

const SCAN_OPTIONS = { timeout: SCAN_REQUEST_TIMEOUT_MS };

export async function listIntegrations(): Promise<Integration[]> {
  const { integrations } = await callEndpoint(integrationEndpoints.listIntegrations);
  return integrations;
}

export async function createIntegration(body: NewIntegration): Promise<Integration> {
  const { integration } = await callEndpoint(integrationEndpoints.createIntegration, { body }, SCAN_OPTIONS);
  return integration;
}

export async function updateIntegration(id: string, body: IntegrationSettings): Promise<Integration> {
  const input = { params: { id }, body };
  const { integration } = await callEndpoint(integrationEndpoints.updateIntegration, input, SCAN_OPTIONS);
  return integration;
}

export async function testIntegration(id: string): Promise<Integration> {
  const input = { params: { id } };
  const { integration } = await callEndpoint(integrationEndpoints.testIntegration, input, SCAN_OPTIONS);
  return integration;
}

export async function revokeIntegration(id: string): Promise<void> {
  await callEndpoint(integrationEndpoints.revokeIntegration, { params: { id } });
}

export function listAlerts(before: number | undefined): Promise<AlertPage> {
  return callEndpoint(integrationEndpoints.listAlerts, { query: { before } });
}

export async function countUnreadAlerts(): Promise<number> {
  const { unreadCount } = await callEndpoint(integrationEndpoints.countUnreadAlerts);
  return unreadCount;
}

export async function markAlertsRead(messageId: string): Promise<void> {
  await callEndpoint(integrationEndpoints.markAlertsRead, { body: { messageId } });
}
