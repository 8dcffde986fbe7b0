import fc from 'fast-check';
import { expect, test } from 'vitest';
import { computeTileSize, promoteSpeaker } from '@/features/calls/tile-layout';

const GAP = 8;

test('the tiles always fit in the area', () => {
  const length = fc.integer({ min: 100, max: 3000 });
  fc.assert(
    fc.property(length, length, fc.integer({ min: 1, max: 9 }), (width, height, tileCount) => {
      const tile = computeTileSize({ width, height }, tileCount, GAP);

      const columnCount = Math.floor((width + GAP) / (tile.width + GAP));
      const rowCount = Math.floor((height + GAP) / (tile.height + GAP));
      expect(columnCount * rowCount).toBeGreaterThanOrEqual(tileCount);
    }),
    { seed: 1 },
  );
});

test('two tiles on a phone are stacked at full width', () => {
  expect(computeTileSize({ width: 336, height: 568 }, 2, GAP)).toEqual({ width: 336, height: 280 });
});

test.each([
  { speakerId: 'e', expected: 'abecd' },
  { speakerId: 'b', expected: 'abcde' },
])('with pages of three, the speaker $speakerId gives the order $expected', ({ speakerId, expected }) => {
  const tiles = [...'abcde'].map((id) => ({ id }));

  expect(promoteSpeaker(tiles, speakerId, 3).map(({ id }) => id)).toEqual([...expected]);
});
