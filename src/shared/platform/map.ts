import type { ComponentType } from 'react';

import type { Coordinate } from './location';

export type PinMapProps = {
  coordinate: Coordinate;
  /** The map is one element with the role `img`. */
  accessibilityLabel: string;
  tone?: 'accent' | 'warning';
  height: number;
};

export type MapCluster = Coordinate & {
  id: string;
  /** Short text on the marker, such as a formatted amount. */
  label: string;
  /** Each cluster is an element with the role `button`. */
  accessibilityLabel: string;
  /** A heavier cluster is drawn larger and above a lighter one. */
  weight: number;
};

export type ClusterMapProps = {
  /** At least one. The map fits all of them. */
  clusters: readonly MapCluster[];
  onClusterPress(clusterId: string): void;
  height: number;
};

/** Both maps fill their parent's width and have square corners: the parent clips them. */
export type MapProvider = {
  /** False in an Android build without a Google Maps key: render neither map, only the city text. */
  isAvailable: boolean;
  PinMap: ComponentType<PinMapProps>;
  ClusterMap: ComponentType<ClusterMapProps>;
};
