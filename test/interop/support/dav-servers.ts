import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { Agent } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import axios from 'axios';
import { findProgram, LOOPBACK_ADDRESS, startProgram } from './programs';

export const CREDENTIALS = { username: 'mina', password: 'pass word%1' };

/** A self-signed certificate for the loopback address. */
export async function createCertificate() {
  const directory = await mkdtemp(join(tmpdir(), 'madang-certificate-'));
  const certificatePath = join(directory, 'certificate.pem');
  const keyPath = join(directory, 'key.pem');
  const options = `req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=test -addext subjectAltName=IP:${LOOPBACK_ADDRESS}`;
  execFileSync(findProgram('openssl'), [...options.split(' '), '-out', certificatePath, '-keyout', keyPath], {
    stdio: 'pipe',
  });
  return { certificatePath, keyPath, removeFiles: () => rm(directory, { recursive: true }) };
}

type Certificate = Awaited<ReturnType<typeof createCertificate>>;

function createDavClient(port: number, { certificatePath }: Certificate) {
  const url = `https://${LOOPBACK_ADDRESS}:${port}`;
  const httpsAgent = new Agent({ ca: readFileSync(certificatePath) });
  return { url, client: axios.create({ baseURL: url, auth: CREDENTIALS, httpsAgent, proxy: false }) };
}

export async function startRadicale(certificate: Certificate) {
  const program = await startProgram({
    name: 'radicale',
    listArguments: () => ['--config', 'radicale.ini'],
    createFiles: ({ directory, port }) => ({
      users: `${CREDENTIALS.username}:${CREDENTIALS.password}\n`,
      'radicale.ini': `[server]
hosts = ${LOOPBACK_ADDRESS}:${port}
ssl = True
certificate = ${certificate.certificatePath}
key = ${certificate.keyPath}
[auth]
type = htpasswd
htpasswd_filename = ${directory}/users
htpasswd_encryption = plain
delay = 0
[storage]
filesystem_folder = ${directory}/collections
`,
    }),
  });
  return { ...program, ...createDavClient(program.port, certificate) };
}

export async function startRclone(certificate: Certificate) {
  const program = await startProgram({
    name: 'rclone',
    listArguments: ({ directory, port }) => [
      ...['serve', 'webdav', directory, '--config', '', '--addr', `${LOOPBACK_ADDRESS}:${port}`],
      ...['--user', CREDENTIALS.username, '--pass', CREDENTIALS.password],
      ...['--cert', certificate.certificatePath, '--key', certificate.keyPath],
    ],
  });
  return { ...program, ...createDavClient(program.port, certificate) };
}
