import type { MapCluster } from './map';

export type ScreenPoint = { x: number; y: number };

export type ClusterPlacement = ScreenPoint & {
  cluster: MapCluster;
  haloDiameter: number;
  /** False when the label would overlap the label of a heavier cluster. */
  hasLabel: boolean;
};

const MIN_HALO_DIAMETER = 28;
const MAX_HALO_DIAMETER = 92;
const LABEL_CLEARANCE: ScreenPoint = { x: 72, y: 28 };

function isOverlapping(first: ScreenPoint, second: ScreenPoint): boolean {
  return (
    Math.abs(first.x - second.x) < LABEL_CLEARANCE.x &&
    Math.abs(first.y - second.y) < LABEL_CLEARANCE.y
  );
}

/** Returns the clusters in drawing order: those without a label first, then lightest first. */
export function layOutClusters(
  clusters: readonly MapCluster[],
  projectCluster: (cluster: MapCluster) => ScreenPoint,
): ClusterPlacement[] {
  const maxWeight = Math.max(1, ...clusters.map(({ weight }) => weight));
  const labelled: ClusterPlacement[] = [];
  const unlabelled: ClusterPlacement[] = [];

  for (const cluster of [...clusters].sort((first, second) => second.weight - first.weight)) {
    const point = projectCluster(cluster);
    // The square root makes the halo's area, not its diameter, follow the weight.
    const scale = Math.sqrt(Math.max(0, cluster.weight) / maxWeight);
    const haloDiameter = MIN_HALO_DIAMETER + (MAX_HALO_DIAMETER - MIN_HALO_DIAMETER) * scale;
    const hasLabel = !labelled.some((placement) => isOverlapping(placement, point));
    (hasLabel ? labelled : unlabelled).unshift({ ...point, cluster, haloDiameter, hasLabel });
  }
  return [...unlabelled, ...labelled];
}
