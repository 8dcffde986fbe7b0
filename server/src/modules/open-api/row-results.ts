import type { Logger } from 'pino';
import type { ErrorResponse } from '@/contract/errors';
import { getFirstRow } from '../../db/database';
import { ApiError, serializeError } from '../../errors/api-error';

/** The outcome of one row of a batch: a value, or the reason for its refusal. */
export type RowResult<Value> = Value | ApiError;

type BatchResponse<Value> = { storedCount: number; failedCount: number; results: (Value | ErrorResponse)[] };

export function isAccepted<Value>(result: RowResult<Value>): result is Value {
  return !(result instanceof ApiError);
}

/** Maps the accepted rows and keeps the refused ones. An `ApiError` from `mapRow` refuses only its row. */
export function mapAcceptedRows<Input, Output>(
  results: RowResult<Input>[],
  mapRow: (row: Input) => Output,
): RowResult<Output>[] {
  return results.map((result) => {
    if (result instanceof ApiError) return result;
    try {
      return mapRow(result);
    } catch (error) {
      if (error instanceof ApiError) return error;
      throw error;
    }
  });
}

export function unwrapSingleResult<Value>(results: RowResult<Value>[]): Value {
  const result = getFirstRow(results);
  if (result instanceof ApiError) throw result;
  return result;
}

export function buildBatchResponse<Value>(results: RowResult<Value>[], logger: Logger): BatchResponse<Value> {
  const storedCount = results.filter(isAccepted).length;
  return {
    storedCount,
    failedCount: results.length - storedCount,
    results: results.map((result) => (result instanceof ApiError ? serializeError(result, logger) : result)),
  };
}
