import { geoPath, type GeoProjection } from 'd3-geo';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';

import type { ScreenPoint } from '@/shared/platform/cluster-layout';
import { fontFamilies } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';

import { type Bounds, loadAtlas, selectVisibleShapes, type Shape } from './atlas';
import { CITIES } from './cities';

const MAP_COLORS = {
  dark: { water: '#0E2835', land: '#1E2325', minorLine: '#2F3639', majorLine: '#566065' },
  light: { water: '#C4DEEE', land: '#EDF1EC', minorLine: '#D8DFD9', majorLine: '#A5B0AA' },
};

/** Below this projection scale, county borders are too dense to read. */
const MIN_COUNTY_SCALE = 900;
const LABEL_FONT_SIZE = 10;
const MARKER_RADIUS = 10;

type BaseMapProps = {
  projection: GeoProjection;
  width: number;
  height: number;
  /** Marker positions, which city labels keep clear of. */
  markerPoints: readonly ScreenPoint[];
};

/** `x` and `y` locate the text. A city under a marker is named below it, without a dot. */
type CityLabel = ScreenPoint & { name: string; isMarked: boolean };

export function projectCoordinate(
  projection: GeoProjection,
  lat: number,
  lng: number,
): ScreenPoint {
  const [x, y] = projection([lng, lat]) ?? [0, 0];
  return { x, y };
}

function placeCityLabels({ projection, width, height, markerPoints }: BaseMapProps): CityLabel[] {
  const labels: CityLabel[] = [];
  for (const [name, lat, lng] of CITIES) {
    const city = projectCoordinate(projection, lat, lng);
    const marker = markerPoints.find(
      ({ x, y }) => Math.hypot(x - city.x, y - city.y) < MARKER_RADIUS,
    );
    const { x, y } = marker ? { x: marker.x, y: marker.y + 26 } : { x: city.x, y: city.y - 6 };
    const halfWidth = name.length * LABEL_FONT_SIZE * 0.3;
    const isInside = x > halfWidth + 6 && x < width - halfWidth - 6 && y > 14 && y < height - 12;
    const isCovered = [...markerPoints, ...labels].some(
      (point) => Math.abs(point.x - x) < halfWidth + 34 && Math.abs(point.y - y) < 24,
    );
    if (isInside && !isCovered) {
      labels.push({ name, x, y, isMarked: marker !== undefined });
    }
  }
  return labels;
}

export const BaseMap = memo(function BaseMap(props: BaseMapProps): ReactElement {
  const { projection, width, height } = props;
  const { scheme, colors } = useTheme();
  const { water, land, minorLine, majorLine } = MAP_COLORS[scheme];
  const isRegional = projection.scale() >= MIN_COUNTY_SCALE;
  const atlas = loadAtlas();
  const drawPath = geoPath(projection).digits(1);
  const viewport = [projection.invert?.([0, height]), projection.invert?.([width, 0])] as Bounds;

  function drawVisibleShapes(shapes: Shape[]): string {
    return selectVisibleShapes(shapes, viewport)
      .map(({ geometry }) => drawPath(geometry))
      .join('');
  }

  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill} aria-hidden>
      <Rect width={width} height={height} fill={water} />
      <G strokeLinejoin="round" strokeLinecap="round" fill="none">
        <Path d={drawVisibleShapes(atlas.countries)} fill={land} stroke={minorLine} />
        <Path d={drawPath(atlas.usLand) ?? ''} fill={land} stroke={minorLine} />
        {isRegional && (
          <Path d={drawVisibleShapes(atlas.counties)} stroke={minorLine} strokeWidth={0.8} />
        )}
        <Path
          d={drawPath(atlas.stateBorders) ?? ''}
          stroke={majorLine}
          strokeWidth={isRegional ? 1.2 : 0.4}
        />
      </G>
      {placeCityLabels(props).map(({ name, x, y, isMarked }) => (
        <G key={name} fill={isMarked ? colors.foreground : colors.muted}>
          {!isMarked && <Circle cx={x} cy={y + 6} r={2} />}
          <Text
            x={x}
            y={y}
            textAnchor="middle"
            fontFamily={isMarked ? fontFamilies.semibold : fontFamilies.medium}
            fontSize={LABEL_FONT_SIZE}
          >
            {name}
          </Text>
        </G>
      ))}
    </Svg>
  );
});
