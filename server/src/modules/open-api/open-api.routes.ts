import {
  IDEMPOTENCY_KEY_HEADER,
  noticeHeadersSchema,
  openApiDocumentEndpoint,
  openApiEndpoints,
} from '@/contract/open-api';
import { definePerServer } from '../../context';
import { parseInput } from '../../errors/parse-input';
import { defineRoute, type Route } from '../../http/route';
import { storeAttendanceRows } from './attendance-rows.service';
import { postNotice } from './notices.service';
import { buildOpenApiDocument } from './openapi-document';
import { buildBatchResponse, unwrapSingleResult } from './row-results';
import { cancelVacationPeriod, storeVacationRows } from './vacation-rows.service';

const getOpenApiDocument = definePerServer(({ config }) => buildOpenApiDocument(config.PUBLIC_URL));

export const openApiRoutes: Route[] = [
  defineRoute(openApiEndpoints.storeAttendance, async ({ context, actor, body }) =>
    unwrapSingleResult(await storeAttendanceRows(context, actor.workspaceId, [body])),
  ),
  defineRoute(openApiEndpoints.storeAttendanceBatch, async ({ context, actor, body }) =>
    buildBatchResponse(await storeAttendanceRows(context, actor.workspaceId, body.rows), context.logger),
  ),
  defineRoute(openApiEndpoints.storeVacation, async ({ context, actor, body }) =>
    unwrapSingleResult(await storeVacationRows(context, actor.workspaceId, [body])),
  ),
  defineRoute(openApiEndpoints.storeVacationBatch, async ({ context, actor, body }) =>
    buildBatchResponse(await storeVacationRows(context, actor.workspaceId, body.rows), context.logger),
  ),
  defineRoute(openApiEndpoints.cancelVacation, async ({ context, actor, body }) => ({
    cancelledCount: await cancelVacationPeriod(context, actor.workspaceId, body),
  })),
  defineRoute(openApiEndpoints.postMessage, ({ context, actor, body, request }) => {
    const headers = parseInput(noticeHeadersSchema, {
      [IDEMPOTENCY_KEY_HEADER]: request.get(IDEMPOTENCY_KEY_HEADER),
    });
    return postNotice(context, actor, body, headers[IDEMPOTENCY_KEY_HEADER]);
  }),
  defineRoute(openApiDocumentEndpoint, async ({ context, response }) => {
    response.json(getOpenApiDocument(context));
  }),
];
