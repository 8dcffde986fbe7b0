import { messageEndpoints, readRoomEvent, readThreadEvent } from '@/contract/messages';
import { defineRoute } from '../../http/route';
import { defineIntervalTask } from '../../jobs/interval-task';
import { defineSocketHandler } from '../../realtime/socket-handler';
import type { ServerModule } from '../../server-module';
import { broadcastReceipts } from './receipt-broadcasts';
import { getReceiptQueue } from './receipts.service';
import { readThread } from './thread-reads.service';
import { listUnreadCounts } from './unread-counts.service';

const BROADCAST_INTERVAL_MS = 100;

export const receiptsModule: ServerModule = {
  routes: [
    defineRoute(messageEndpoints.listUnreadCounts, async ({ context, actor, params, query }) => ({
      counts: await listUnreadCounts(context.db, actor.memberId, params.id, query.seqs),
    })),
  ],
  socketHandlers: [
    defineSocketHandler(readRoomEvent, async ({ context, actor, payload }) => {
      await getReceiptQueue(context).enqueueItem({ ...payload, memberId: actor.memberId });
      return {};
    }),
    defineSocketHandler(readThreadEvent, async ({ context, actor, payload }) => {
      await readThread(context, actor.memberId, payload);
      return {};
    }),
  ],
  backgroundTasks: [
    defineIntervalTask(BROADCAST_INTERVAL_MS, broadcastReceipts),
    (context) => async () => {
      await getReceiptQueue(context).waitUntilIdle();
      await broadcastReceipts(context, Infinity);
    },
  ],
};
