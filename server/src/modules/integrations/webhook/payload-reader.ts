import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import { ApiError } from '../../../errors/api-error';

const MAX_PAYLOAD_BYTES = 256 * 1024;

const parseTextBody = promisify(express.text({ limit: MAX_PAYLOAD_BYTES, type: () => true }));

/** The content decides between JSON and a form, because `curl -d` labels JSON as a form. */
export async function readSlackPayload(request: Request, response: Response): Promise<unknown> {
  try {
    await parseTextBody(request, response);
    const body = String(request.body ?? '').trim();
    return JSON.parse(body.startsWith('{') ? body : (new URLSearchParams(body).get('payload') ?? ''));
  } catch (error) {
    if ((error as { status?: number }).status === 413)
      throw new ApiError('payload_too_large', `The request body exceeds ${MAX_PAYLOAD_BYTES} bytes.`);
    throw new ApiError('invalid_request', 'Send a JSON object as the body, or as the form field "payload".');
  }
}
