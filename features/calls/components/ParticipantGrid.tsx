import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { VideoQuality } from '@/contract/call-signals';
import { useIsViewing } from '@/lib/hooks/useIsViewing';
import type { JoinedCall } from '@/services/calls/call-store';
import type { VisibleVideo } from '@/services/calls/call-transport';
import { spacing, useIsWide } from '@/theme';
import { chunk } from '@/tree-shaken/es-toolkit';
import { useActiveSpeaker } from '../hooks/useActiveSpeaker';
import { useCallController } from '../hooks/useCallController';
import { useVisibleVideos } from '../hooks/useVisibleVideos';
import { computeTileSize, promoteSpeaker, selectVideoQuality, type Size } from '../tile-layout';
import { listTiles, type Tile } from '../tiles';
import { PageControls } from './PageControls';
import { ParticipantTile } from './ParticipantTile';
import { ScreenStage } from './ScreenStage';

const TILE_GAP = spacing.sm;
/** Tiles per page, in the full grid and in the strip beside a shared screen. */
const PAGE_SIZES = { wide: { grid: 9, strip: 5 }, narrow: { grid: 6, strip: 3 } };

function listVisibleVideos(tiles: Tile[], quality: VideoQuality, presenter?: Tile): VisibleVideo[] {
  const cameras = tiles
    .filter(({ isCameraOn }) => isCameraOn)
    .map(({ id }): VisibleVideo => ({ participantId: id, source: 'camera', quality }));
  return presenter
    ? [...cameras, { participantId: presenter.id, source: 'screen', quality: 'high' }]
    : cameras;
}

export function ParticipantGrid({ joinedCall }: { joinedCall: JoinedCall }): ReactNode {
  const { memberId } = useCallController();
  const isWide = useIsWide();
  const isViewing = useIsViewing();
  const speaker = useActiveSpeaker(isViewing);
  const [gridSize, setGridSize] = useState<Size>({ width: 0, height: 0 });
  const [requestedPageIndex, setRequestedPageIndex] = useState(0);

  const tiles = listTiles(joinedCall, memberId);
  const presenter = tiles.find(({ isSharingScreen }) => isSharingScreen);
  const pageSize = PAGE_SIZES[isWide ? 'wide' : 'narrow'][presenter ? 'strip' : 'grid'];
  const pages = chunk(promoteSpeaker(tiles, speaker.participantId, pageSize), pageSize);
  const pageIndex = Math.min(requestedPageIndex, pages.length - 1);
  const pageTiles = pages[pageIndex] ?? [];
  const tileSize = computeTileSize(gridSize, pageTiles.length, TILE_GAP);
  const stripStyle = isWide ? styles.sideStrip : styles.bottomStrip;
  useVisibleVideos(isViewing ? listVisibleVideos(pageTiles, selectVideoQuality(tileSize), presenter) : []);

  return (
    <>
      <View style={[styles.area, isWide && styles.wideArea]}>
        {presenter && <ScreenStage presenter={presenter} />}
        <View
          style={presenter ? stripStyle : styles.fill}
          onLayout={({ nativeEvent }) => setGridSize(nativeEvent.layout)}
        >
          <View style={styles.tiles}>
            {pageTiles.map((tile) => (
              <ParticipantTile
                key={tile.id}
                tile={tile}
                size={tileSize}
                isSpeaking={speaker.isSpeaking && speaker.participantId === tile.id}
              />
            ))}
          </View>
        </View>
      </View>
      {pages.length > 1 && (
        <PageControls pageIndex={pageIndex} pageCount={pages.length} onChange={setRequestedPageIndex} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, gap: TILE_GAP },
  wideArea: { flexDirection: 'row' },
  fill: { flex: 1 },
  sideStrip: { width: 200 },
  bottomStrip: { height: 112 },
  tiles: {
    ...StyleSheet.absoluteFillObject,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    gap: TILE_GAP,
  },
});
