import { searchEndpoints } from '@/contract/search';
import type { ServerContext } from '../../context';
import { defineRoute } from '../../http/route';
import { defineIntervalTask } from '../../jobs/interval-task';
import type { ServerModule } from '../../server-module';
import { fileTextWorker } from './indexing/file-index.jobs';
import { mentionIndexWorker } from './indexing/mention-index.jobs';
import { indexPendingMessages } from './indexing/message-index.service';
import { searchWorkspace } from './search.service';

/** A search indexes its own rooms first, so this interval bounds a search's work, not its freshness. */
const INDEX_INTERVAL_MS = 2000;
/** Bounds how long a shutdown waits for the current run. */
const MAX_BATCHES_PER_RUN = 50;

function indexAllRooms(context: ServerContext): Promise<void> {
  return indexPendingMessages(context.db, MAX_BATCHES_PER_RUN);
}

export const searchModule: ServerModule = {
  routes: [
    defineRoute(searchEndpoints.searchWorkspace, ({ context, actor, query }) =>
      searchWorkspace(context, actor, query),
    ),
  ],
  jobWorkers: [fileTextWorker, mentionIndexWorker],
  backgroundTasks: [defineIntervalTask(INDEX_INTERVAL_MS, indexAllRooms)],
};
