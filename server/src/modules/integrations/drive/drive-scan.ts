import { sortBy } from 'es-toolkit';
import type { Alert, FileAlert } from '@/contract/alerts';
import { truncateLine } from '@/contract/text-truncation';
import { summarizeAlerts } from '../alert-summary';
import type { Source } from '../source';
import { type DriveFile, listDriveFiles } from './drive-files';

const MAX_SEPARATE_ALERT_COUNT = 3;
const PATH_MAX_LENGTH = 500;

export type DriveSnapshot = [fileKey: string, version: string][];

/** A decoded path can contain NUL, which PostgreSQL cannot store. */
function getFileKey({ path }: DriveFile): string {
  return encodeURI(path);
}

function listFileAlerts(files: DriveFile[], previous: DriveSnapshot): FileAlert[] {
  const versionByKey = new Map(previous);
  return files
    .filter((file) => versionByKey.get(getFileKey(file)) !== file.version)
    .map((file) => ({
      type: versionByKey.has(getFileKey(file)) ? 'file_changed' : 'file_added',
      path: truncateLine(file.path, PATH_MAX_LENGTH),
      url: file.url,
    }));
}

/** Returns the drive's new snapshot, and alerts for the changes since `previous`. */
export async function scanDrive(
  source: Source,
  previous: DriveSnapshot | null,
): Promise<{ snapshot: DriveSnapshot; alerts: Alert[] }> {
  const listing = await listDriveFiles(source);
  const files = sortBy(listing.files, ['path']);
  const snapshot: DriveSnapshot = files.map((file) => [getFileKey(file), file.version]);
  const alerts = previous ? listFileAlerts(files, previous) : [];
  if (alerts.length <= MAX_SEPARATE_ALERT_COUNT) return { snapshot, alerts };
  return {
    snapshot,
    alerts: [{ type: 'drive_summary', ...summarizeAlerts(alerts), url: listing.directoryUrl }],
  };
}
