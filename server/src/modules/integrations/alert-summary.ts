import { uniq } from 'es-toolkit';
import type { EventAlert, FileAlert, SummaryAlert } from '@/contract/alerts';

const SAMPLE_NAME_COUNT = 3;

export function summarizeAlerts(
  alerts: (EventAlert | FileAlert)[],
): Pick<SummaryAlert, 'counts' | 'sampleNames'> {
  const names = alerts.flatMap((alert) => ('path' in alert ? alert.path : alert.title) || []);
  return {
    counts: uniq(alerts.map(({ type }) => type)).map((type) => ({
      type,
      count: alerts.filter((alert) => alert.type === type).length,
    })),
    sampleNames: uniq(names).slice(0, SAMPLE_NAME_COUNT),
  };
}
