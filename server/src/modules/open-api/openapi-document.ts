import { OpenApiGeneratorV31, OpenAPIRegistry, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import { errorResponseSchema } from '@/contract/errors';
import {
  attendanceRowSchema,
  MAX_BATCH_ROWS,
  noticeHeadersSchema,
  OPEN_API_REQUESTS_PER_MINUTE,
  openApiEndpoints,
  vacationRowSchema,
} from '@/contract/open-api';

type OperationId = keyof typeof openApiEndpoints;
type OperationDetails = {
  summary: string;
  description: string;
  rowSchema?: z.ZodType;
  headers?: z.ZodObject;
};

const SECURITY_SCHEME_NAME = 'apiKey';

const OPERATIONS: Record<OperationId, OperationDetails> = {
  storeAttendance: {
    summary: 'Store an attendance record',
    description:
      "Replaces the member's earlier API records for the date, and overrides those made in the app.",
  },
  storeAttendanceBatch: {
    summary: 'Store attendance records in a batch',
    description:
      'Returns one result per row, in order. Rows of one member and date are stored or refused together.',
    rowSchema: attendanceRowSchema,
  },
  storeVacation: {
    summary: 'Store a vacation',
    description: 'The member, dates and part identify a vacation, so a repeat only updates its kind.',
  },
  storeVacationBatch: {
    summary: 'Store vacations in a batch',
    description: 'Returns one result per row, in order.',
    rowSchema: vacationRowSchema,
  },
  cancelVacation: {
    summary: 'Cancel a vacation',
    description: 'Deletes the vacation with exactly this member, dates and part, if there is one.',
  },
  postMessage: {
    summary: 'Post a notice',
    description: "Posts to a room or to one member, under the key's label.",
    headers: noticeHeadersSchema,
  },
};

const ERROR_DESCRIPTION_BY_STATUS = {
  400: 'Invalid input. `error.fields` maps each field to its problem.',
  401: 'The key is missing, unknown or revoked.',
  403: 'The key lacks the scope.',
  429: `More than ${OPEN_API_REQUESTS_PER_MINUTE} requests in a minute. \`Retry-After\` holds the seconds to wait.`,
  default: 'Another refusal. See `error.code` and `error.message`.',
};

function describeJson(schema: z.ZodType): { content: { 'application/json': { schema: z.ZodType } } } {
  return { content: { 'application/json': { schema } } };
}

function buildRouteConfig(operationId: OperationId): RouteConfig {
  const { method, path, scopes, body, response } = openApiEndpoints[operationId];
  const { summary, description, rowSchema, headers } = OPERATIONS[operationId];
  const bodySchema = rowSchema ? z.object({ rows: z.array(rowSchema).min(1).max(MAX_BATCH_ROWS) }) : body;
  return {
    operationId,
    method,
    path,
    summary,
    description,
    security: scopes.map((scope) => ({ [SECURITY_SCHEME_NAME]: [scope] })),
    request: { headers, body: { required: true, ...describeJson(bodySchema) } },
    responses: {
      200: { description: 'Success.', ...describeJson(response) },
      ...mapValues(ERROR_DESCRIPTION_BY_STATUS, (text) => ({
        description: text,
        ...describeJson(errorResponseSchema),
      })),
    },
  };
}

export function buildOpenApiDocument(serverUrl: string): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', SECURITY_SCHEME_NAME, { type: 'http', scheme: 'bearer' });
  for (const operationId of Object.keys(openApiEndpoints) as OperationId[]) {
    registry.registerPath(buildRouteConfig(operationId));
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Madang open API', version: '1' },
    servers: [{ url: serverUrl }],
  });
}
