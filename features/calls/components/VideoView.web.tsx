import { type CSSProperties, type ReactNode, useEffect, useRef } from 'react';
import type { VideoViewProps } from './video-view-props';

const FILL_STYLE: CSSProperties = { position: 'absolute', inset: 0, width: '100%', height: '100%' };

export function VideoView({ track, fit, isMirrored }: VideoViewProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    const video = videoRef.current;
    if (!video) return undefined;
    video.srcObject = new MediaStream([track]);
    return () => {
      video.srcObject = null;
    };
  }, [track]);

  const style = { ...FILL_STYLE, objectFit: fit, transform: isMirrored ? 'scaleX(-1)' : undefined };
  return <video ref={videoRef} aria-hidden autoPlay muted playsInline style={style} />;
}
