import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express, { type Response } from 'express';

export const MATRIX_ACCOUNT = {
  userId: '@minji:matrix.test',
  password: 'correct horse',
  accessToken: 'other-device',
};

type HomeserverContent = {
  accountData?: Record<string, object>;
  /** Keyed by `<room id>/<event type>/<state key>`. */
  roomState?: Record<string, object>;
  /** Keyed by `<server name>/<media id>`. */
  media?: Record<string, Buffer>;
};

function sendContent(response: Response, content: object | undefined) {
  if (content) response.send(content);
  else response.status(404).json({ errcode: 'M_NOT_FOUND' });
}

/** The part of the Matrix client-server API that linking emoticons uses, for one account, on loopback. */
export async function startHomeserver({ accountData = {}, roomState = {}, media = {} }: HomeserverContent) {
  const accessTokens = new Set([MATRIX_ACCOUNT.accessToken]);
  const api = express.Router();

  api.post('/v3/login', express.json(), ({ body }, response) => {
    const isValid =
      body.type === 'm.login.password' &&
      body.identifier.user === MATRIX_ACCOUNT.userId &&
      body.password === MATRIX_ACCOUNT.password;
    if (!isValid) return response.status(403).json({ errcode: 'M_FORBIDDEN' });
    const accessToken = randomUUID();
    accessTokens.add(accessToken);
    return response.json({ user_id: MATRIX_ACCOUNT.userId, access_token: accessToken, device_id: 'DEVICE' });
  });
  api.use((request, response, next) => {
    response.locals.accessToken = request.get('Authorization')?.replace('Bearer ', '');
    if (accessTokens.has(response.locals.accessToken)) next();
    else response.status(401).json({ errcode: 'M_UNKNOWN_TOKEN' });
  });
  api.post('/v3/logout', (_request, response) => {
    accessTokens.delete(response.locals.accessToken);
    response.json({});
  });
  api.get('/v3/account/whoami', (_request, response) => response.json({ user_id: MATRIX_ACCOUNT.userId }));
  api.get('/v3/user/:userId/account_data/:type', ({ params }, response) => {
    sendContent(response, accountData[params.type]);
  });
  api.get('/v3/rooms/:roomId/state/:type{/:stateKey}', ({ params }, response) => {
    sendContent(response, roomState[`${params.roomId}/${params.type}/${params.stateKey ?? ''}`]);
  });
  api.get('/v1/media/download/:serverName/:mediaId', ({ params }, response) => {
    sendContent(response, media[`${params.serverName}/${params.mediaId}`]);
  });

  const server = express().use('/_matrix/client', api).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    accessTokens,
    close: () => void server.close(),
  };
}
