import type { Readable } from 'node:stream';
import busboy from 'busboy';
import type { Request } from 'express';
import { ApiError, createFieldError } from '../errors/api-error';

const PARSER_LIMITS = { parts: 20, fieldSize: 4096 };

export type MultipartFile = {
  name: string;
  mime: string;
  /** Throws `invalid_request` if the request is aborted or truncated. */
  chunks: AsyncIterable<Buffer>;
};

function createMalformedError(): ApiError {
  return new ApiError('invalid_request', 'The request body is not complete multipart/form-data.');
}

function createParser(request: Request): busboy.Busboy {
  try {
    return busboy({ headers: request.headers, defParamCharset: 'utf8', limits: PARSER_LIMITS });
  } catch {
    throw createMalformedError();
  }
}

async function* readChunks(stream: Readable): AsyncIterable<Buffer> {
  try {
    yield* stream;
  } catch {
    throw createMalformedError();
  }
}

function waitForFilePart(parser: busboy.Busboy): Promise<MultipartFile> {
  return new Promise((resolve, reject) => {
    let nameField: string | undefined;
    parser.on('field', (fieldName, value) => {
      if (fieldName === 'name') nameField = value;
    });
    parser.on('file', (fieldName, stream, { filename = '', mimeType }) => {
      // An `error` event without a listener ends the process, and it can precede the first read.
      stream.on('error', () => reject(createMalformedError()));
      if (fieldName === 'file')
        resolve({ name: nameField ?? filename, mime: mimeType, chunks: readChunks(stream) });
      else reject(createFieldError({ file: 'required' }));
    });
    parser.on('error', () => reject(createMalformedError()));
    parser.on('close', () => reject(createFieldError({ file: 'required' })));
  });
}

/** Streams the request's `file` part to `consumeFile`. A preceding `name` field overrides the part's name. */
export async function receiveMultipartFile<Result>(
  request: Request,
  consumeFile: (file: MultipartFile) => Promise<Result>,
): Promise<Result> {
  if (request.destroyed) throw createMalformedError();
  const parser = createParser(request);
  const filePart = waitForFilePart(parser);
  // `pipeline` would destroy the socket on a refusal, before the error response is sent.
  request.on('error', (error) => parser.destroy(error)).pipe(parser);
  try {
    return await consumeFile(await filePart);
  } finally {
    // Browsers read the response only after they have sent the whole body, so the remainder is discarded.
    request.unpipe(parser).resume();
  }
}
