import { type ReactElement, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, {
  type MapViewProps,
  Marker,
  PROVIDER_GOOGLE,
  type Region,
} from 'react-native-maps';

import { layOutClusters } from '@/shared/platform/cluster-layout';
import type { Coordinate } from '@/shared/platform/location';
import type { ClusterMapProps, MapProvider, PinMapProps } from '@/shared/platform/map';
import { ClusterMarker, PinMarker } from '@/shared/platform/map-markers';
import { useTheme } from '@/shared/theme/use-theme';

const PIN_SPAN_DEGREES = 0.008;
const MIN_CLUSTER_SPAN_DEGREES = 0.15;

/** Leaves room for the markers around the outermost clusters. */
const CLUSTER_SPAN_FACTOR = 1.5;

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

type ProviderProps = Pick<MapViewProps, 'provider'>;

function fitRegion(coordinates: readonly Coordinate[], minSpanDegrees: number): Region {
  const lats = coordinates.map(({ lat }) => lat);
  const lngs = coordinates.map(({ lng }) => lng);
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lngs), Math.max(...lngs)];
  const getSpan = (extent: number, maxSpanDegrees: number): number =>
    Math.min(maxSpanDegrees, Math.max(minSpanDegrees, extent * CLUSTER_SPAN_FACTOR));
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: getSpan(north - south, 140),
    longitudeDelta: getSpan(east - west, 340),
  };
}

function ThemedMap(props: MapViewProps): ReactElement {
  const { scheme } = useTheme();
  return (
    <MapView
      // Android reads the color scheme only when it creates the map.
      key={scheme}
      userInterfaceStyle={scheme}
      style={StyleSheet.absoluteFill}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      {...props}
    />
  );
}

/** A still picture, so that it never captures the scroll gesture of its screen. */
function PinMap(props: PinMapProps & ProviderProps): ReactElement {
  const { coordinate, accessibilityLabel, tone, height, provider } = props;
  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={[styles.pinMap, { height }]}>
      <ThemedMap
        provider={provider}
        region={fitRegion([coordinate], PIN_SPAN_DEGREES)}
        scrollEnabled={false}
        zoomEnabled={false}
      />
      <PinMarker tone={tone} />
    </View>
  );
}

function FittedClusterMap(props: ClusterMapProps & ProviderProps): ReactElement {
  const { clusters, onClusterPress, height, provider } = props;
  const [region, setRegion] = useState(() => fitRegion(clusters, MIN_CLUSTER_SPAN_DEGREES));
  const [width, setWidth] = useState(height);
  // A linear projection is close enough to tell which labels overlap.
  const placements = layOutClusters(clusters, ({ lat, lng }) => ({
    x: (lng / region.longitudeDelta) * width,
    y: (lat / region.latitudeDelta) * height,
  }));

  return (
    <View style={{ height }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <ThemedMap provider={provider} initialRegion={region} onRegionChangeComplete={setRegion}>
        {placements.map((placement, index) => (
          <Marker
            key={placement.cluster.id}
            accessible
            accessibilityRole="button"
            accessibilityLabel={placement.cluster.accessibilityLabel}
            coordinate={{ latitude: placement.cluster.lat, longitude: placement.cluster.lng }}
            anchor={CENTER_ANCHOR}
            zIndex={index}
            onPress={() => onClusterPress(placement.cluster.id)}
          >
            <ClusterMarker placement={placement} />
          </Marker>
        ))}
      </ThemedMap>
    </View>
  );
}

/** Without a Google Maps key, iOS uses Apple Maps and Android has no map. */
export function createMapProvider(hasGoogleMapsKey: boolean): MapProvider {
  const provider = hasGoogleMapsKey ? PROVIDER_GOOGLE : undefined;
  return {
    isAvailable: hasGoogleMapsKey || Platform.OS === 'ios',
    PinMap: (props) => <PinMap {...props} provider={provider} />,
    // The key fits the map anew when the set of clusters changes.
    ClusterMap: (props) => (
      <FittedClusterMap
        key={props.clusters.map(({ id }) => id).join()}
        {...props}
        provider={provider}
      />
    ),
  };
}

const styles = StyleSheet.create({
  pinMap: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
