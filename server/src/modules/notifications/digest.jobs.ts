import { defineJob, defineJobWorker, type JobWorker } from '../../jobs/job';
import { digestMailJob, queueDigests, sendDigestMail } from './digest.service';

const digestScanJob = defineJob({ name: 'digest-scan', cron: '* * * * *' });

export const digestWorkers: JobWorker[] = [
  defineJobWorker(digestScanJob, queueDigests),
  defineJobWorker(digestMailJob, sendDigestMail),
];
