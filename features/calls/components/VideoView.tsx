import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { MediaStream, type MediaStreamTrack as NativeTrack, RTCView } from 'react-native-webrtc';
import type { VideoViewProps } from './video-view-props';

export function VideoView({ track, fit, isMirrored }: VideoViewProps): ReactNode {
  const [streamUrl, setStreamUrl] = useState<string>();

  useEffect(() => {
    const stream = new MediaStream([track as unknown as NativeTrack]);
    setStreamUrl(stream.toURL());
    // The call owns the track, so only the stream is released.
    return () => stream.release(false);
  }, [track]);

  return (
    <RTCView streamURL={streamUrl} objectFit={fit} mirror={isMirrored} style={StyleSheet.absoluteFill} />
  );
}
