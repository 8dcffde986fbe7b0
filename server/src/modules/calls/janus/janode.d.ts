// janode ships no type declarations. These cover the part of its API that this directory calls.

declare module 'janode/plugins/videoroom' {
  type Jsep = { type: 'offer' | 'answer'; sdp: string };
  type StreamSelector = { feed: string; mid: string; substream?: number };

  /** An unused media line has no `feed_id`. */
  export type SubscriberStream = { mid: string; feed_id?: string; feed_mid?: string };
  export type SubscriberUpdate = { jsep?: Jsep; streams?: SubscriberStream[] };

  export type VideoRoomHandle = {
    once(eventName: string, listener: () => void): void;
    trickle(candidate: object): Promise<unknown>;
    create(options: { room: string } & Record<string, unknown>): Promise<unknown>;
    destroy(options: { room: string }): Promise<unknown>;
    kick(options: { room: string; feed: string }): Promise<unknown>;
    listParticipants(options: {
      room: string;
    }): Promise<{ participants: { feed: string; publisher: boolean }[] }>;
    joinConfigurePublisher(options: {
      room: string;
      feed: string;
      jsep: Jsep;
    }): Promise<{ private_id: number; jsep: Jsep }>;
    joinSubscriber(options: {
      room: string;
      private_id: number;
      autoupdate: boolean;
      streams: StreamSelector[];
    }): Promise<SubscriberUpdate>;
    update(options: {
      subscribe?: StreamSelector[];
      unsubscribe?: StreamSelector[];
    }): Promise<SubscriberUpdate>;
    configure(options: { streams: { mid: string; substream: number }[] }): Promise<unknown>;
    start(options: { jsep: Jsep }): Promise<unknown>;
  };

  const plugin: { id: string };
  export default plugin;
}

declare module 'janode' {
  import type { VideoRoomHandle } from 'janode/plugins/videoroom';

  type Session = { attach(plugin: { id: string }): Promise<VideoRoomHandle> };
  type Connection = { create(): Promise<Session>; close(): Promise<void> };

  const Janode: {
    connect(config: {
      address: { url?: string; apisecret?: string };
      max_retries: number;
    }): Promise<Connection>;
    Logger: { setLevel(level: 'none'): void };
    EVENT: { HANDLE_WEBRTCUP: string };
  };
  export default Janode;
}
