import { geoBounds, type GeoPermissibleObjects } from 'd3-geo';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

/** us-atlas is derived from US Census Bureau data, and world-atlas from Natural Earth. */
type UsAtlas = Topology<Record<'counties' | 'states' | 'nation', GeometryCollection>>;
type WorldAtlas = Topology<Record<'countries', GeometryCollection>>;

/** `[[west, south], [east, north]]` in degrees. */
export type Bounds = [[number, number], [number, number]];

export type Shape = { geometry: GeoPermissibleObjects; bounds: Bounds };

export type Atlas = {
  countries: Shape[];
  counties: Shape[];
  usLand: GeoPermissibleObjects;
  stateBorders: GeoPermissibleObjects;
};

const US_COUNTRY_ID = '840';

let cachedAtlas: Atlas | undefined;

function createShape(geometry: GeoPermissibleObjects): Shape {
  return { geometry, bounds: geoBounds(geometry) };
}

/** Decodes the atlases on first use, so that a test that draws no map does not pay for it. */
export function loadAtlas(): Atlas {
  if (cachedAtlas === undefined) {
    const us: UsAtlas = require('us-atlas/counties-10m.json');
    const world: WorldAtlas = require('world-atlas/countries-50m.json');
    cachedAtlas = {
      countries: feature(world, world.objects.countries)
        .features.filter(({ id }) => id !== US_COUNTRY_ID)
        .map(createShape),
      counties: feature(us, us.objects.counties).features.map(createShape),
      usLand: feature(us, us.objects.nation),
      stateBorders: mesh(us, us.objects.states, (first, second) => first !== second),
    };
  }
  return cachedAtlas;
}

export function selectVisibleShapes(shapes: Shape[], viewport: Bounds): Shape[] {
  const [[viewWest, viewSouth], [viewEast, viewNorth]] = viewport;
  return shapes.filter(({ bounds: [[west, south], [east, north]] }) => {
    const crossesAntimeridian = west > east || viewWest > viewEast;
    const overlapsLongitude = crossesAntimeridian || (west <= viewEast && east >= viewWest);
    return overlapsLongitude && south <= viewNorth && north >= viewSouth;
  });
}
