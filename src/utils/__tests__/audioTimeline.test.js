import {findChunk, listChunks} from '../audioTimeline';

const AUDIO = {
  files: [
    {chunkIndex: 1, durationMs: 240_000},
    {chunkIndex: 0, durationMs: 600_000},
  ],
};

test('orders the chunks and gives each its start', () => {
  expect(listChunks(AUDIO)).toEqual([
    {chunkIndex: 0, startMs: 0, durationMs: 600_000},
    {chunkIndex: 1, startMs: 600_000, durationMs: 240_000},
  ]);
});

test.each([
  [0, 0],
  [599_999, 0],
  [600_000, 1],
  [840_000, 1],
])('position %i ms is in chunk %i', (positionMs, expectedIndex) => {
  expect(findChunk(listChunks(AUDIO), positionMs).chunkIndex).toBe(
    expectedIndex,
  );
});
