import { geoMercator, type GeoProjection } from 'd3-geo';
import { type ReactElement, useMemo, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { layOutClusters } from '@/shared/platform/cluster-layout';
import type { Coordinate } from '@/shared/platform/location';
import type { ClusterMapProps, PinMapProps } from '@/shared/platform/map';
import { ClusterMarker, PinMarker } from '@/shared/platform/map-markers';
import { spacing } from '@/shared/theme/tokens';

import { BaseMap, projectCoordinate } from './base-map';

/** About 300 km across a phone. The atlases have no detail for a closer view. */
const MAX_SCALE = 5200;
const FIT_PADDING = 44;

function fitProjection(coordinates: readonly Coordinate[], width: number, height: number) {
  const projection: GeoProjection = geoMercator();
  const lngs = coordinates.map(({ lng }) => lng);
  const lats = coordinates.map(({ lat }) => lat);
  const northWest = projectCoordinate(projection, Math.max(...lats), Math.min(...lngs));
  const southEast = projectCoordinate(projection, Math.min(...lats), Math.max(...lngs));
  const zoom = Math.min(
    Math.max(1, width - 2 * FIT_PADDING) / (southEast.x - northWest.x),
    Math.max(1, height - 2 * FIT_PADDING) / (southEast.y - northWest.y),
  );
  const center = projection.invert?.([
    (northWest.x + southEast.x) / 2,
    (northWest.y + southEast.y) / 2,
  ]);
  return projection
    .center(center ?? [0, 0])
    .scale(Math.min(MAX_SCALE, projection.scale() * zoom))
    .translate([width / 2, height / 2])
    .clipExtent([
      [-2, -2],
      [width + 2, height + 2],
    ]);
}

export function FakePinMap(props: PinMapProps): ReactElement {
  const { coordinate, accessibilityLabel, tone, height } = props;
  const { lat, lng } = coordinate;
  const [width, setWidth] = useState(0);
  const projection = useMemo(
    () => fitProjection([{ lat, lng }], width, height),
    [lat, lng, width, height],
  );
  const markerPoints = useMemo(() => [{ x: width / 2, y: height / 2 }], [width, height]);

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.map, styles.centered, { height }]}
    >
      {width > 0 && <BaseMap {...{ projection, width, height, markerPoints }} />}
      <PinMarker tone={tone} />
    </View>
  );
}

export function FakeClusterMap({
  clusters,
  onClusterPress,
  height,
}: ClusterMapProps): ReactElement {
  const [width, setWidth] = useState(0);
  const projection = useMemo(
    () => fitProjection(clusters, width, height),
    [clusters, width, height],
  );
  const placements = useMemo(
    () => layOutClusters(clusters, ({ lat, lng }) => projectCoordinate(projection, lat, lng)),
    [clusters, projection],
  );

  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.map, { height }]}
    >
      {width > 0 && <BaseMap {...{ projection, width, height }} markerPoints={placements} />}
      {placements.map((placement) => (
        <Pressable
          key={placement.cluster.id}
          role="button"
          aria-label={placement.cluster.accessibilityLabel}
          onPress={() => onClusterPress(placement.cluster.id)}
          style={[styles.target, styles.centered, { left: placement.x, top: placement.y }]}
        >
          <ClusterMarker placement={placement} />
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  target: {
    position: 'absolute',
    width: spacing.touchTarget,
    height: spacing.touchTarget,
    margin: -spacing.touchTarget / 2,
  },
});
