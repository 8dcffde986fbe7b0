import { callEndpoint } from '@/api/http';
import { auditEndpoints, type AuditEntry } from '@/contract/audit';

export async function listAuditEntries(before: number | undefined): Promise<AuditEntry[]> {
  const { entries } = await callEndpoint(auditEndpoints.listAuditEntries, { query: { before } });
  return entries;
}
