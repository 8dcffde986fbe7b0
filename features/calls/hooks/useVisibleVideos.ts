import { useEffect } from 'react';
import type { VisibleVideo } from '@/services/calls/call-transport';
import { useCallController } from './useCallController';

/** Passes the visible remote videos to the transport, which ignores a list that has not changed. */
export function useVisibleVideos(videos: VisibleVideo[]): void {
  const transport = useCallController().getSession()?.transport;
  useEffect(() => transport?.setVisibleVideos?.(videos), [transport, videos]);
  useEffect(() => () => transport?.setVisibleVideos?.([]), [transport]);
}
