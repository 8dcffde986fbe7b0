import { sortBy } from 'es-toolkit';
import type { Alert, FileAlert } from '@/contract/alerts';
import { truncateLine } from '@/contract/text-truncation';
import { summarizeAlerts } from '../alert-summary';
import type { Source } from '../source';
import { type DriveFile, type DriveListing, listDriveFiles } from './drive-files';

const MAX_SEPARATE_ALERT_COUNT = 3;
const PATH_MAX_LENGTH = 500;

/** A key that ends with `/` stands for the unknown content of a subdirectory that no scan could read yet. */
export type DriveSnapshot = [fileKey: string, version: string][];

/** A decoded path can contain NUL, which PostgreSQL cannot store. */
function getFileKey({ path }: Pick<DriveFile, 'path'>): string {
  return encodeURI(path);
}

function listFileAlerts(files: DriveFile[], previous: DriveSnapshot): FileAlert[] {
  const versionByKey = new Map(previous);
  const unknownPrefixes = [...versionByKey.keys()].filter((key) => key.endsWith('/'));
  return sortBy(files, ['path'])
    .filter((file) => !unknownPrefixes.some((prefix) => getFileKey(file).startsWith(prefix)))
    .filter((file) => versionByKey.get(getFileKey(file)) !== file.version)
    .map((file) => ({
      type: versionByKey.has(getFileKey(file)) ? 'file_changed' : 'file_added',
      path: truncateLine(file.path, PATH_MAX_LENGTH),
      url: file.url,
    }));
}

/** An unreadable subdirectory keeps its entries, so that its files are not new when it is readable again. */
function createSnapshot(
  { files, unreadablePaths }: DriveListing,
  previous: DriveSnapshot | null,
): DriveSnapshot {
  const listedEntries: DriveSnapshot = files.map((file) => [getFileKey(file), file.version]);
  const keptEntries = unreadablePaths.flatMap((path): DriveSnapshot => {
    const prefix = `${getFileKey({ path })}/`;
    return previous ? previous.filter(([key]) => key.startsWith(prefix)) : [[prefix, '']];
  });
  return sortBy([...listedEntries, ...keptEntries], [([key]) => key]);
}

/** Returns the drive's new snapshot, and alerts for the changes since `previous`. */
export async function scanDrive(
  source: Source,
  previous: DriveSnapshot | null,
): Promise<{ snapshot: DriveSnapshot; alerts: Alert[] }> {
  const listing = await listDriveFiles(source);
  const snapshot = createSnapshot(listing, previous);
  const alerts = previous ? listFileAlerts(listing.files, previous) : [];
  if (alerts.length <= MAX_SEPARATE_ALERT_COUNT) return { snapshot, alerts };
  return {
    snapshot,
    alerts: [{ type: 'drive_summary', ...summarizeAlerts(alerts), url: listing.directoryUrl }],
  };
}
