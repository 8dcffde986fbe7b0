import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { DeleteObjectCommand, GetObjectCommand, S3Client } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import type { Config } from '../config';
import { StartupError } from '../startup-error';
import type { ByteRange, FileStorage } from './file-storage';

const CONNECTION_TIMEOUT_MS = 10_000;
const IDLE_TIMEOUT_MS = 60_000;
/** Each download holds a connection, so the SDK's default of 50 would let slow readers block everyone else. */
const AGENT_OPTIONS = { maxSockets: Infinity };

function createS3Client(config: Config): S3Client {
  const { S3_ACCESS_KEY_ID: accessKeyId = '', S3_SECRET_ACCESS_KEY: secretAccessKey = '' } = config;
  return new S3Client({
    endpoint: config.S3_ENDPOINT,
    region: config.S3_REGION,
    forcePathStyle: config.S3_FORCE_PATH_STYLE ?? config.S3_ENDPOINT !== undefined,
    credentials: { accessKeyId, secretAccessKey },
    // Many S3-compatible servers reject the checksum headers that the SDK adds by default.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: IDLE_TIMEOUT_MS,
      httpAgent: AGENT_OPTIONS,
      httpsAgent: AGENT_OPTIONS,
    },
  });
}

export function createS3Storage(config: Config, bucket: string): FileStorage {
  const client = createS3Client(config);

  async function writeObject(key: string, content: Readable): Promise<void> {
    await new Upload({ client, params: { Bucket: bucket, Key: key, Body: content } }).done();
  }

  async function readObject(key: string, range?: ByteRange): Promise<Readable> {
    const input = { Bucket: bucket, Key: key, Range: range && `bytes=${range.start}-${range.end}` };
    try {
      return (await client.send(new GetObjectCommand(input))).Body as Readable;
    } catch (error) {
      // S3 refuses every range of an empty object.
      if ((error as Error).name === 'InvalidRange') return Readable.from([]);
      throw error;
    }
  }

  async function deleteObject(key: string): Promise<void> {
    await client.send(new DeleteObjectCommand({ Bucket: bucket, Key: key }));
  }

  async function assertWritable(): Promise<void> {
    const key = `write-check/${randomUUID()}`;
    try {
      await writeObject(key, Readable.from(Buffer.from(key)));
      await deleteObject(key);
    } catch (error) {
      throw new StartupError(`Cannot write to S3_BUCKET=${bucket}: ${(error as Error).message}`);
    }
  }

  return { assertWritable, writeObject, readObject, deleteObject };
}
