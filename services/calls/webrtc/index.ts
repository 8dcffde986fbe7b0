import type { CallMedia } from '../call-media';
import { captureTrack } from './capture';
import { JanusTransport } from './janus-transport';
import { MeshTransport } from './mesh-transport';
import { releaseTrack } from './platform';

export const webRtcMedia: CallMedia = {
  captureTrack,
  releaseTrack,
  createTransport: (options) =>
    options.kind === 'janus' ? new JanusTransport(options) : new MeshTransport(options),
};
