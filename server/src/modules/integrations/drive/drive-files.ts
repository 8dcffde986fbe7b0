import { posix } from 'node:path';
import { unescape } from 'node:querystring';
import { sortBy } from 'es-toolkit';
import { type DAVResponse, ensureTrailingSlash, propfind } from 'tsdav';
import { createStatusError, ScanError } from '../scan-error';
import type { Source } from '../source';

const MAX_DIRECTORY_COUNT = 500;
const MAX_FILE_COUNT = 10_000;
const CONCURRENT_REQUEST_COUNT = 4;

/** Hidden files, Office lock files and partial uploads. */
const IGNORED_NAME_PATTERN = /^\.|^~\$|\.(tmp|part|partial)$/i;
const NEXTCLOUD_DAV_PATH_PATTERN = /\/remote\.php\/.*/;

const REQUESTED_PROPERTIES = {
  'd:resourcetype': {},
  'd:getetag': {},
  'd:getlastmodified': {},
  'd:getcontentlength': {},
  'oc:fileid': { _attributes: { 'xmlns:oc': 'http://owncloud.org/ns' } },
};

/** `path` is relative to the connected directory, and `version` changes whenever the content does. */
export type DriveFile = { path: string; version: string; url: string };

export type DriveListing = { files: DriveFile[]; unreadablePaths: string[]; directoryUrl?: string };

type Directory = { path: string; url: URL };
type Entry = Directory & { properties: NonNullable<DAVResponse['props']> };

/** Servers differ in percent-encoding and in trailing slashes. */
function getDecodedPath(url: URL): string {
  return posix.resolve(unescape(url.pathname));
}

/** Returns the directory itself, followed by its children, or nothing for an unreadable subdirectory. */
async function listEntries({ fetch }: Source, directory: Directory): Promise<Entry[]> {
  const url = ensureTrailingSlash(directory.url.href);
  const responses = await propfind({ url, props: REQUESTED_PROPERTIES, depth: '1', fetch });
  const [firstResponse] = responses;
  if (firstResponse && !firstResponse.props) {
    // A subdirectory can be restricted, or deleted since its parent was listed.
    if (directory.path !== '' && [403, 404].includes(firstResponse.status)) return [];
    throw createStatusError(firstResponse.status);
  }
  const entries = responses.map(({ href = '', props = {} }) => {
    // Only the path of `href` is used, so that no request or link leaves the connected server.
    const entryUrl = new URL(directory.url.origin);
    entryUrl.pathname = new URL(href, url).pathname;
    const name = posix.basename(getDecodedPath(entryUrl));
    return { url: entryUrl, path: posix.join(directory.path, name), properties: props };
  });
  return sortBy(entries, [(entry) => getDecodedPath(entry.url).length]);
}

/** On Nextcloud a WebDAV address opens only for its own account, and an internal link for everyone with access. */
function getEntryLink({ url, properties: { fileid } }: Entry): string {
  if (!fileid) return url.href;
  return url.href.replace(NEXTCLOUD_DAV_PATH_PATTERN, `/index.php/f/${encodeURIComponent(fileid)}`);
}

/** A parent's listing can withhold the properties of a restricted subdirectory. */
function isDirectory({ url, properties }: Entry): boolean {
  return Boolean(properties.resourcetype?.collection) || url.pathname.endsWith('/');
}

function createDriveFile(entry: Entry): DriveFile {
  const { getetag, getlastmodified, getcontentlength } = entry.properties;
  return {
    path: entry.path,
    version: JSON.stringify([getetag, getlastmodified, getcontentlength]),
    url: getEntryLink(entry),
  };
}

/** Lists one directory per request, because most servers refuse `Depth: infinity`. */
export async function listDriveFiles(source: Source): Promise<DriveListing> {
  const [root, ...rootChildren] = await listEntries(source, { path: '', url: new URL(source.url) });
  const files: DriveFile[] = [];
  const directories: Directory[] = [];
  const unreadablePaths: string[] = [];

  function addEntries(entries: Entry[]): void {
    for (const entry of entries) {
      if (IGNORED_NAME_PATTERN.test(posix.basename(entry.path))) continue;
      if (isDirectory(entry)) directories.push(entry);
      else files.push(createDriveFile(entry));
    }
    if (files.length > MAX_FILE_COUNT || directories.length > MAX_DIRECTORY_COUNT)
      throw new ScanError('too_large');
  }

  async function addChildren(directory: Directory): Promise<void> {
    const [ownEntry, ...children] = await listEntries(source, directory);
    if (ownEntry) addEntries(children);
    else unreadablePaths.push(directory.path);
  }

  addEntries(rootChildren);
  let listedCount = 0;
  while (listedCount < directories.length) {
    const batch = directories.slice(listedCount, listedCount + CONCURRENT_REQUEST_COUNT);
    await Promise.all(batch.map(addChildren));
    listedCount += batch.length;
  }
  return { files, unreadablePaths, directoryUrl: root && getEntryLink(root) };
}
