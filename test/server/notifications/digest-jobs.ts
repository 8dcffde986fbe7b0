import { digestMailJob } from '@/server/src/modules/notifications/digest.service';
import type { TestServer } from '../../support/test-server';

/** Returns the data of queued and sent digests, so a test can assert on them without waiting for SMTP. */
export async function listDigestJobs(server: TestServer, memberId: string) {
  const { rows } = await server
    .getContext()
    .db.$client.query(`select data from pgboss.job where name = $1 and data ->> 'memberId' = $2`, [
      digestMailJob.name,
      memberId,
    ]);
  return rows.map(({ data }) => data);
}

export async function countDigestJobs(server: TestServer, memberId: string) {
  return (await listDigestJobs(server, memberId)).length;
}
