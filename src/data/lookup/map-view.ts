import type { CallerPosition } from '../../domain/phonebook/caller-lookup';
import { loadMapLayers, type MapLayer } from './bundled-data';
import { parsePlaceRow, type Place } from './place-row';

// In map units, which are about one point each on a phone.
export const MAP_WIDTH = 360;
export const MAP_HEIGHT = 160;
const LABEL_WIDTH = 70;
const LABEL_HEIGHT = 14;
const MARKER_RADIUS = 22;

interface Point {
  x: number;
  y: number;
}

type CityLabel = Point & Pick<Place, 'names'>;

function projectMercator({ lat, lon }: CallerPosition, { scale, origin }: MapLayer): Point {
  const radiansPerDegree = Math.PI / 180;
  return {
    x: origin[0] + scale * lon * radiansPerDegree,
    y: origin[1] - scale * Math.asinh(Math.tan(lat * radiansPerDegree)),
  };
}

/** A label extends to the right of its city. It must lie inside the view and clear of the marker. */
function fitsAroundMarker(label: Point, marker: Point): boolean {
  const left = label.x - marker.x;
  const right = left + LABEL_WIDTH;
  const verticalDistance = Math.abs(label.y - marker.y);
  const isInView =
    left > LABEL_HEIGHT - MAP_WIDTH / 2 &&
    right < MAP_WIDTH / 2 &&
    verticalDistance < (MAP_HEIGHT - LABEL_HEIGHT) / 2;
  const coversMarker =
    verticalDistance < MARKER_RADIUS && left < MARKER_RADIUS && right > -MARKER_RADIUS;
  return isInView && !coversMarker;
}

function selectCityLabels(layer: MapLayer, marker: Point): CityLabel[] {
  const labels: CityLabel[] = [];
  for (const { names, position } of layer.cities.map(parsePlaceRow)) {
    const point = projectMercator(position, layer);
    const overlapsLabel = labels.some(
      ({ x, y }) => Math.abs(x - point.x) < LABEL_WIDTH && Math.abs(y - point.y) < LABEL_HEIGHT,
    );
    if (fitsAroundMarker(point, marker) && !overlapsLabel) {
      labels.push({ ...point, names });
    }
  }
  return labels;
}

/** Returns the part of the bundled map that has `position` at its centre. */
export function createMapView(position: CallerPosition) {
  const layer = loadMapLayers()[position.precision === 'country' ? 'world' : 'centralEurope'];
  const marker = projectMercator(position, layer);
  return {
    viewBox: `${marker.x - MAP_WIDTH / 2} ${marker.y - MAP_HEIGHT / 2} ${MAP_WIDTH} ${MAP_HEIGHT}`,
    svgPath: layer.svgPath,
    marker,
    cities: selectCityLabels(layer, marker),
  };
}
