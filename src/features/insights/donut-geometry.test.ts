import { divideRing, DONUT_SIZE, findArcIndex, insetArc } from './donut-geometry';

const CENTER = DONUT_SIZE / 2;

test('slices are proportional to their amounts', () => {
  expect(divideRing([3000, 1000])).toEqual([
    { start: 0, end: 0.75 },
    { start: 0.75, end: 1 },
  ]);
});

test('a tiny slice stays visible between its gaps', () => {
  const { start, end } = insetArc(divideRing([10_000_000, 1])[1]!);

  expect(end).toBeGreaterThan(start);
});

test('a single slice is a closed ring', () => {
  expect(divideRing([500]).map(insetArc)).toEqual([{ start: 0, end: 1 }]);
});

test.each([
  ['the right edge', DONUT_SIZE - 10, CENTER, 0],
  ['the top left', 39, 39, 1],
  ['the hole', CENTER, CENTER, -1],
  ['a corner', 0, 0, -1],
])('a touch at %s finds its arc', (_name, x, y, expectedIndex) => {
  expect(findArcIndex(divideRing([3000, 1000]), x, y)).toBe(expectedIndex);
});
