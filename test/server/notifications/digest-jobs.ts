import { digestMailJob } from '@/server/src/modules/notifications/digest.service';
import type { TestServer } from '../../support/test-server';

/** Counts queued and sent digests, so a test can assert that there is none without waiting for SMTP. */
export async function countDigestJobs(server: TestServer, memberId: string) {
  const { rowCount } = await server
    .getContext()
    .db.$client.query(`select from pgboss.job where name = $1 and data ->> 'memberId' = $2`, [
      digestMailJob.name,
      memberId,
    ]);
  return rowCount;
}
