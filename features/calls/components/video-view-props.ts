export interface VideoViewProps {
  track: MediaStreamTrack;
  fit: 'cover' | 'contain';
  isMirrored?: boolean;
}
