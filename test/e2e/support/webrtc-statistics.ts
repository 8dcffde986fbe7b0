import { setTimeout as sleep } from 'node:timers/promises';
import type { Page } from '@playwright/test';

/** Longer than the pause between two beeps of Chromium's generated microphone. */
const SAMPLE_DURATION_MS = 1_200;

type StatisticsEntry = {
  /** Unique across the page's connections. */
  key: string;
  type: string;
  timestamp: number;
  framesDecoded?: number;
  frameWidth?: number;
  totalAudioEnergy?: number;
  packetsReceived?: number;
  candidateType?: string;
};

/** Makes the page keep every `RTCPeerConnection` that it creates from now on. */
export async function recordPeerConnections(page: Page) {
  await page.evaluate(`{
    const connections = (window.peerConnections = []);
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration) {
        super(configuration);
        connections.push(this);
      }
    };
    undefined;
  }`);
}

/** The statistics entries of one `type` from all of the page's open connections. */
export async function readStatistics(page: Page, type: string) {
  const entriesByConnection = await page.evaluate<StatisticsEntry[][]>(`
    Promise.all(peerConnections.map(async (connection, index) => {
      if (connection.connectionState === 'closed') return [];
      const report = await connection.getStats();
      return [...report.values()].map((entry) => ({ ...entry, key: index + entry.id }));
    }))`);
  return entriesByConnection.flat().filter((entry) => entry.type === type);
}

/** What each incoming stream received and decoded during the next `durationMs`. */
export async function sampleIncomingStreams(page: Page, durationMs = SAMPLE_DURATION_MS) {
  const firstEntries = await readStatistics(page, 'inbound-rtp');
  await sleep(durationMs);
  return (await readStatistics(page, 'inbound-rtp')).map((entry) => {
    const firstEntry = firstEntries.find(({ key }) => key === entry.key);
    const getIncrease = (field: 'timestamp' | 'framesDecoded' | 'totalAudioEnergy' | 'packetsReceived') =>
      (entry[field] ?? 0) - (firstEntry?.[field] ?? 0);
    return {
      seconds: getIncrease('timestamp') / 1000,
      frameWidth: entry.frameWidth,
      frameCount: getIncrease('framesDecoded'),
      audioEnergy: getIncrease('totalAudioEnergy'),
      packetCount: getIncrease('packetsReceived'),
    };
  });
}

export async function countDecodingStreams(page: Page) {
  const streams = (await sampleIncomingStreams(page)).filter(({ packetCount }) => packetCount > 0);
  return {
    audio: streams.filter(({ audioEnergy }) => audioEnergy > 0).length,
    video: streams.filter(({ frameCount }) => frameCount > 0).length,
  };
}
