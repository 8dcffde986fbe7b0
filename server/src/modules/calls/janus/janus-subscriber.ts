import { differenceBy } from 'es-toolkit';
import type { SubscriberStream, SubscriberUpdate, VideoRoomHandle } from 'janode/plugins/videoroom';
import {
  type FeedSubscription,
  MEDIA_SOURCES,
  type StreamRequest,
  type SubscribedStream,
  VIDEO_QUALITIES,
} from '@/contract/call-signals';
import { isJanusError } from './janus-client';

const MAX_ATTEMPT_COUNT = 3;

function getStreamKey({ feedId, source }: StreamRequest): string {
  return `${feedId}:${source}`;
}

/** A publisher's `mid` is the index of its transceiver, and so of its source. */
function createStreamSelector({ feedId, source }: StreamRequest): { feed: string; mid: string } {
  return { feed: feedId, mid: String(MEDIA_SOURCES.indexOf(source)) };
}

function parseStreams(streams: SubscriberStream[]): SubscribedStream[] {
  return streams.flatMap(({ mid, feed_id: feedId, feed_mid: feedMid }) => {
    const source = MEDIA_SOURCES[Number(feedMid)];
    return feedId && source ? [{ mid, feedId, source }] : [];
  });
}

/** The streams that one participant receives, over one multistream VideoRoom handle. */
export class JanusSubscriber {
  private hasJoined = false;
  private streams: SubscribedStream[] = [];

  constructor(
    readonly handle: VideoRoomHandle,
    private readonly callId: string,
    private readonly privateId: number,
  ) {}

  /** Janus refuses the whole request if one feed has just left, so that case is retried without the feed. */
  async setStreams(requests: StreamRequest[], attempt = 1): Promise<FeedSubscription> {
    try {
      const { jsep, streams } = await this.sendDifference(await this.filterPublished(requests));
      if (streams) this.streams = parseStreams(streams);
      await this.selectLayers(requests);
      return { sdp: jsep?.sdp ?? null, streams: this.streams };
    } catch (error) {
      if (!isJanusError(error, 'noSuchFeed') || attempt === MAX_ATTEMPT_COUNT) throw error;
      return this.setStreams(requests, attempt + 1);
    }
  }

  private async filterPublished(requests: StreamRequest[]): Promise<StreamRequest[]> {
    const { participants } = await this.handle.listParticipants({ room: this.callId });
    const feedIds = new Set(participants.filter(({ publisher }) => publisher).map(({ feed }) => feed));
    return requests.filter(({ feedId }) => feedIds.has(feedId));
  }

  private async sendDifference(requests: StreamRequest[]): Promise<SubscriberUpdate> {
    const added = differenceBy(requests, this.streams, getStreamKey).map(createStreamSelector);
    const removed = differenceBy(this.streams, requests, getStreamKey).map(createStreamSelector);
    if (added.length === 0 && removed.length === 0) return {};
    if (this.hasJoined) {
      // Janus refuses an empty list.
      return this.handle.update({
        subscribe: added.length > 0 ? added : undefined,
        unsubscribe: removed.length > 0 ? removed : undefined,
      });
    }
    // Without `autoupdate`, every offer is the response to a request, so two offers never overlap.
    const options = { room: this.callId, private_id: this.privateId, autoupdate: false, streams: added };
    const update = await this.handle.joinSubscriber(options);
    this.hasJoined = true;
    return update;
  }

  private async selectLayers(requests: StreamRequest[]): Promise<void> {
    const qualityByKey = new Map(requests.map((request) => [getStreamKey(request), request.quality]));
    const streams = this.streams.flatMap((stream) => {
      const quality = stream.source === 'camera' && qualityByKey.get(getStreamKey(stream));
      return quality ? [{ mid: stream.mid, substream: VIDEO_QUALITIES.indexOf(quality) }] : [];
    });
    if (streams.length > 0) await this.handle.configure({ streams });
  }
}
