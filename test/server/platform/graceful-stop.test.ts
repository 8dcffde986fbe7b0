import { asyncNoop } from 'es-toolkit';
import { expect, test } from 'vitest';
import { defineJob, defineJobWorker } from '@/server/src/jobs/job';
import { createJobQueue, installJobQueues, startJobWorker, stopJobQueue } from '@/server/src/jobs/job-queue';
import { changeRoom } from '@/server/src/modules/rooms/room-transaction';
import { createChatGroup } from '@/test/support/chat';
import { setUpTestServer } from '@/test/support/test-server';

const server = setUpTestServer();

test('a stop commits and acknowledges the sends that are still queued', async () => {
  const { alice, room } = await createChatGroup(server);
  const bodies = ['one', 'two', 'three'];
  // The room's lock keeps the sends in the queue until the stop has begun.
  const { sends, restart } = await changeRoom(server.getContext(), room.id, async () => {
    const pendingSends = Promise.all(bodies.map((body) => alice.sendMessage(room.id, body)));
    await alice.waitForPendingEvents();
    return { sends: pendingSends, restart: server.restartServer() };
  });
  const [acknowledgedMessages] = await Promise.all([sends, restart]);
  expect(await alice.listMessages(room.id)).toEqual(acknowledgedMessages);
});

test('a stop completes the job that a worker is still fetching', async () => {
  const context = server.getContext();
  const jobQueue = createJobQueue(context.db, context.logger);
  const worker = defineJobWorker(defineJob({ name: 'fetched-during-stop' }), asyncNoop);
  await installJobQueues(jobQueue, [worker]);
  const jobId = await jobQueue.send(worker.job.name, {});

  // A worker sends its first fetch when it starts.
  await startJobWorker({ ...context, jobQueue }, worker);
  await stopJobQueue(jobQueue, [worker]);

  expect(await jobQueue.getJobById(worker.job.name, jobId!)).toMatchObject({ state: 'completed' });
});

test('the request timeout admits a 300 MB upload at 128 kbit/s', () => {
  const uploadDurationMs = ((300 * 1024 ** 2 * 8) / 128_000) * 1000;
  expect(server.getContext().io.httpServer).toSatisfy(
    ({ requestTimeout }) => requestTimeout > uploadDurationMs,
  );
});
