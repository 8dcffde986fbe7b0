import { messageEndpoints, readRoomEvent, readThreadEvent } from '@/contract/messages';
import { defineRoute } from '../../http/route';
import { defineSocketHandler } from '../../realtime/socket-handler';
import type { ServerModule } from '../../server-module';
import { flushReceiptBroadcasts } from './receipt-broadcasts';
import { getReceiptQueue } from './receipts.service';
import { readThread } from './thread-reads.service';
import { listUnreadCounts } from './unread-counts.service';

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
    (context) => async () => {
      await getReceiptQueue(context).waitUntilIdle();
      await flushReceiptBroadcasts(context);
    },
  ],
};
