import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import { ApiError } from '../errors/api-error';

const MAX_JSON_BODY_BYTES = 1024 * 1024;

// Any content type is read as JSON, because `curl -d` labels its body as a form.
const parseJsonBody = promisify(express.json({ limit: MAX_JSON_BODY_BYTES, type: () => true }));

/** Returns the parsed request body, or an empty object when the request has none. */
export async function readJsonBody(request: Request, response: Response): Promise<unknown> {
  try {
    await parseJsonBody(request, response);
  } catch (error) {
    if ((error as { status?: number }).status === 413) {
      throw new ApiError('payload_too_large', `The request body exceeds ${MAX_JSON_BODY_BYTES} bytes.`);
    }
    throw new ApiError('invalid_request', 'The request body is not valid JSON.');
  }
  return request.body ?? {};
}
