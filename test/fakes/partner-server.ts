import { posix } from 'node:path';
import express from 'express';
import { startLoopbackServer } from '../support/loopback-server';

function buildResource(path, properties) {
  const href = path.split('/').map(encodeURIComponent).join('/');
  return `<d:response><d:href>${href}</d:href><d:propstat><d:prop>${properties}</d:prop><d:status>HTTP/1.1 200 OK</d:status></d:propstat></d:response>`;
}

function buildListing(directory, { files, extraProperties }) {
  const paths = Object.keys(files).filter((path) => path.startsWith(directory));
  const subdirectories = new Set(
    paths.flatMap((path) => path.slice(directory.length).match(/^[^/]+\//) ?? []),
  );
  const resources = [
    ...['', ...subdirectories].map((name) =>
      buildResource(directory + name, '<d:resourcetype><d:collection/></d:resourcetype>'),
    ),
    ...paths
      .filter((path) => path === directory + posix.basename(path))
      .map((path) =>
        buildResource(path, `<d:resourcetype/><d:getetag>"${files[path]}"</d:getetag>${extraProperties}`),
      ),
  ];
  return `<d:multistatus xmlns:d="DAV:" xmlns:oc="http://owncloud.org/ns">${resources.join('')}</d:multistatus>`;
}

/** Serves `state.calendar` at /calendar.ics, and `state.files`, which maps paths to ETags, over WebDAV. */
export async function startPartnerServer() {
  const state = {
    calendar: '',
    files: {},
    extraProperties: '',
    failureStatus: 0,
    forbiddenPath: '',
    lastAuthorization: undefined,
  };
  const app = express()
    .use((request, response, next) => {
      state.lastAuthorization = request.headers.authorization;
      if (state.failureStatus) response.sendStatus(state.failureStatus);
      else if (request.path === state.forbiddenPath) response.sendStatus(403);
      else next();
    })
    .get('/calendar.ics', (request, response) => response.type('ics').send(state.calendar))
    .propfind(/\/$/, (request, response) =>
      response
        .status(207)
        .type('xml')
        .send(buildListing(decodeURIComponent(request.path), state)),
    );
  return { ...(await startLoopbackServer(app)), state };
}
