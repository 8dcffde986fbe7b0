import { randomUUID } from 'node:crypto';
import { CreateBucketCommand, ListObjectsV2Command, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';
import { retry } from 'es-toolkit';
import getPort from 'get-port';
import { LOOPBACK_ADDRESS, startProgram } from './programs';

const BUCKET = 'madang';
const PORT_FLAGS = [
  'master.port',
  'master.port.grpc',
  'volume.port',
  'volume.port.grpc',
  'filer.port',
  'filer.port.grpc',
  's3.port.grpc',
];
const RETRY_OPTIONS = { retries: 120, delay: 500 };

/** Starts an S3-compatible server with one bucket. `settings` lacks only `S3_ENDPOINT`. */
export async function startSeaweedFs() {
  const credentials = { accessKeyId: 'madang', secretAccessKey: randomUUID() };
  const identity = {
    name: 'madang',
    credentials: [{ accessKey: credentials.accessKeyId, secretKey: credentials.secretAccessKey }],
    actions: ['Admin'],
  };
  const portArguments = await Promise.all(
    PORT_FLAGS.map(async (flag) => `-${flag}=${await getPort({ host: LOOPBACK_ADDRESS })}`),
  );
  const program = await startProgram({
    name: 'weed',
    createFiles: () => ({ 's3.json': JSON.stringify({ identities: [identity] }) }),
    listArguments: ({ directory, port }) => [
      '-logtostderr',
      'server',
      `-dir=${directory}`,
      `-ip=${LOOPBACK_ADDRESS}`,
      `-ip.bind=${LOOPBACK_ADDRESS}`,
      ...portArguments,
      '-master.telemetry=false',
      '-master.volumeSizeLimitMB=64',
      '-volume.max=32',
      '-volume.preStopSeconds=0',
      `-filer.localSocket=${directory}/filer.sock`,
      '-s3',
      `-s3.port=${port}`,
      '-s3.port.iceberg=0',
      `-s3.config=${directory}/s3.json`,
      `-s3.localSocket=${directory}/s3.sock`,
    ],
  });

  const endpoint = `http://${LOOPBACK_ADDRESS}:${program.port}`;
  const client = new S3Client({ endpoint, credentials, region: 'us-east-1', forcePathStyle: true });
  // The S3 port opens before the volume server can store an object.
  await retry(() => client.send(new CreateBucketCommand({ Bucket: BUCKET })), RETRY_OPTIONS);
  await retry(
    () => client.send(new PutObjectCommand({ Bucket: BUCKET, Key: 'ready', Body: 'ready' })),
    RETRY_OPTIONS,
  );

  return {
    ...program,
    settings: {
      S3_BUCKET: BUCKET,
      S3_ACCESS_KEY_ID: credentials.accessKeyId,
      S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
    },
    async listObjectKeys(prefix: string) {
      const { Contents = [] } = await client.send(
        new ListObjectsV2Command({ Bucket: BUCKET, Prefix: prefix }),
      );
      return Contents.map(({ Key }) => Key);
    },
  };
}
