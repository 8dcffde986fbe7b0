import { eq } from 'drizzle-orm';
import { defineJob, defineJobWorker, type JobWorker } from '../../jobs/job';
import { members } from '../members/members.tables';
import { digestMailJob, queueDigests } from './digest.service';
import { listRecipients } from './recipients';

const digestScanJob = defineJob({ name: 'digest-scan', cron: '* * * * *' });

export const digestWorkers: JobWorker[] = [
  defineJobWorker(digestScanJob, queueDigests),
  defineJobWorker(digestMailJob, async (context, { memberId, mail }) => {
    // A retry can run after the member was deactivated or clocked out.
    const [recipient] = await listRecipients(context.db, eq(members.id, memberId));
    if (recipient && !recipient.isOffHours) await context.mailer.sendMail(mail);
  }),
];
