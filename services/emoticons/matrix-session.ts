import axios, { type AxiosInstance } from 'axios';
import * as z from '@/tree-shaken/zod';
import { EmoticonLinkError } from './source-pack';

const REQUEST_TIMEOUT_MS = 30_000;

/** `@localpart:hostname[:port]`. The groups are the server name and its hostname. */
export const MATRIX_USER_ID = /^@[^\s:]+:(([A-Za-z0-9.-]+|\[[\dA-Fa-f:.]+\])(?::\d{1,5})?)$/;

/** An access token serves the accounts that sign in through single sign-on and have no password. */
export type MatrixCredential = { userId: string; method: 'password' | 'accessToken'; secret: string };

/** `client` is authorised, and its base URL ends in `/_matrix/client`. */
export type MatrixSession = { userId: string; client: AxiosInstance };

const discoverySchema = z.object({
  'm.homeserver': z.object({ base_url: z.string().startsWith('https://') }),
});
const identitySchema = z.object({ user_id: z.string() });
const loginSchema = identitySchema.extend({ access_token: z.string() });

/** Without a readable `.well-known` document, the server name in `userId` is the homeserver. */
export async function discoverHomeserver(userId: string): Promise<string> {
  const [, serverName, hostname] = MATRIX_USER_ID.exec(userId) ?? [];
  try {
    const { data } = await axios.get(`https://${hostname}/.well-known/matrix/client`, {
      timeout: REQUEST_TIMEOUT_MS,
    });
    return discoverySchema.parse(data)['m.homeserver'].base_url.replace(/\/+$/, '');
  } catch {
    return `https://${serverName}`;
  }
}

function createClient(homeserverUrl: string, accessToken?: string): AxiosInstance {
  return axios.create({
    baseURL: `${homeserverUrl}/_matrix/client`,
    timeout: REQUEST_TIMEOUT_MS,
    headers: { Authorization: accessToken && `Bearer ${accessToken}` },
  });
}

async function openSession(
  homeserverUrl: string,
  { userId, method, secret }: MatrixCredential,
): Promise<MatrixSession> {
  if (method === 'accessToken') {
    const client = createClient(homeserverUrl, secret.trim());
    const { data } = await client.get('/v3/account/whoami');
    return { userId: identitySchema.parse(data).user_id, client };
  }
  const { data } = await createClient(homeserverUrl).post('/v3/login', {
    type: 'm.login.password',
    identifier: { type: 'm.id.user', user: userId },
    password: secret,
    initial_device_display_name: 'Madang',
  });
  const login = loginSchema.parse(data);
  return { userId: login.user_id, client: createClient(homeserverUrl, login.access_token) };
}

function convertMatrixError(error: unknown): unknown {
  const options = { cause: error };
  if (error instanceof z.ZodError) return new EmoticonLinkError('homeserver_unreachable', options);
  if (!axios.isAxiosError(error)) return error;
  if (error.status === 401 || error.status === 403)
    return new EmoticonLinkError('credential_refused', options);
  const isLoginTypeRefused = error.status === 400 && error.config?.url === '/v3/login';
  return new EmoticonLinkError(
    isLoginTypeRefused ? 'password_unsupported' : 'homeserver_unreachable',
    options,
  );
}

/** Runs `operation` signed in to the homeserver. The credential is never stored. */
export async function runMatrixSession<Result>(
  homeserverUrl: string,
  credential: MatrixCredential,
  operation: (session: MatrixSession) => Promise<Result>,
): Promise<Result> {
  let session: MatrixSession | undefined;
  try {
    session = await openSession(homeserverUrl, credential);
    return await operation(session);
  } catch (error) {
    throw convertMatrixError(error);
  } finally {
    // A pasted token belongs to another of the member's devices, which must stay signed in.
    // A failed logout only leaves an idle device in the account, so it does not fail the link.
    if (credential.method === 'password') await session?.client.post('/v3/logout', {}).catch(() => undefined);
  }
}
