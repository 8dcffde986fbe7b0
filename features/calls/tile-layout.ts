import type { VideoQuality } from '@/contract/call-signals';
import { maxBy, range } from '@/tree-shaken/es-toolkit';

export type Size = { width: number; height: number };

/** A tile crops its video, so its shape stays between these width-to-height ratios. */
const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 16 / 9;

/** The largest whole-pixel size at which `tileCount` equal tiles, `gap` apart, fit in `area`. */
export function computeTileSize(area: Size, tileCount: number, gap: number): Size {
  const candidates = range(1, tileCount + 1).map((columnCount) => {
    const rowCount = Math.ceil(tileCount / columnCount);
    const cellWidth = Math.max(0, (area.width + gap) / columnCount - gap);
    const cellHeight = Math.max(0, (area.height + gap) / rowCount - gap);
    return {
      width: Math.floor(Math.min(cellWidth, cellHeight * MAX_ASPECT_RATIO)),
      height: Math.floor(Math.min(cellHeight, cellWidth / MIN_ASPECT_RATIO)),
    };
  });
  return maxBy(candidates, ({ width, height }) => width * height) ?? area;
}

/** The lowest simulcast layer that still looks sharp in a tile of this width. */
export function selectVideoQuality({ width }: Size): VideoQuality {
  if (width >= 480) return 'high';
  return width >= 160 ? 'medium' : 'low';
}

/** Moves the tile of `speakerId` to the end of the first page if it is on a later one. */
export function promoteSpeaker<T extends { id: string }>(
  tiles: T[],
  speakerId: string | undefined,
  pageSize: number,
): T[] {
  const speakerTile = tiles.slice(pageSize).find(({ id }) => id === speakerId);
  if (!speakerTile) return tiles;
  const otherTiles = tiles.filter((tile) => tile !== speakerTile);
  return [...otherTiles.slice(0, pageSize - 1), speakerTile, ...otherTiles.slice(pageSize - 1)];
}
