import { layOutClusters } from './cluster-layout';

function layOutOnLine(...clusters: [id: string, x: number, weight: number][]) {
  return layOutClusters(
    clusters.map(([id, lng, weight]) => ({
      id,
      lat: 0,
      lng,
      weight,
      label: id,
      accessibilityLabel: id,
    })),
    ({ lat, lng }) => ({ x: lng, y: lat }),
  );
}

it('gives the label to the heavier of two overlapping clusters, and draws it last', () => {
  const placements = layOutOnLine(['light', 10, 5], ['heavy', 0, 50], ['distant', 200, 1]);
  expect(placements.map(({ cluster, hasLabel }) => [cluster.id, hasLabel])).toEqual([
    ['light', false],
    ['distant', true],
    ['heavy', true],
  ]);
});

it('gives a cluster with net refunds the smallest halo', () => {
  const [refunded, empty, heavy] = layOutOnLine(['a', 0, -20], ['b', 100, 0], ['c', 200, 50]);
  expect(refunded?.haloDiameter).toBe(empty?.haloDiameter);
  expect(heavy?.haloDiameter).toBeGreaterThan(Number(empty?.haloDiameter));
});
