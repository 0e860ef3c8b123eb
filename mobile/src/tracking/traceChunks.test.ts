import { appendToChunks, createTraceChunks } from './traceChunks';

function createPoints(count: number, segmentIndex = 0) {
  return Array.from({ length: count }, (_, index) => ({
    lat: 60 + index / 10_000,
    lon: 25,
    segmentIndex,
  }));
}

it('starts each chunk of a segment at the end of the previous one', () => {
  const [first, second] = createTraceChunks(createPoints(250));
  expect(second.geometry[0]).toEqual(first.geometry.at(-1));
});

it('draws no line between segments', () => {
  const chunks = createTraceChunks([...createPoints(3), ...createPoints(2, 1)]);
  expect(chunks.map((chunk) => chunk.geometry.length)).toEqual([3, 2]);
});

it('replaces only the last chunk when a point is added', () => {
  const chunks = createTraceChunks(createPoints(450));
  const newChunks = appendToChunks(chunks, createPoints(1));
  expect(newChunks.map((chunk, index) => chunk === chunks[index])).toEqual([
    true,
    true,
    false,
  ]);
});
