import { extent, sum } from 'd3-array';

export interface Position {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Into the range from -180 to 180. */
function wrapLongitude(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}

/** The haversine distance. */
export function computeDistanceM(start: Position, end: Position): number {
  const haversine =
    Math.sin(((end.lat - start.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(start.lat * RADIANS_PER_DEGREE) *
      Math.cos(end.lat * RADIANS_PER_DEGREE) *
      Math.sin(((end.lon - start.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Longitudes are averaged relative to `center`, so that positions can span the antimeridian. */
export function averagePositions(positions: readonly Position[], center: Position): Position {
  const lonOffset = sum(positions, ({ lon }) => wrapLongitude(lon - center.lon)) / positions.length;
  return {
    lat: sum(positions, ({ lat }) => lat) / positions.length,
    lon: wrapLongitude(center.lon + lonOffset),
  };
}

/** The bounding box in degrees, which can span the antimeridian. */
export function computeBounds(positions: readonly Position[]) {
  const referenceLon = positions[0]?.lon ?? 0;
  const [minLat = 0, maxLat = 0] = extent(positions, ({ lat }) => lat);
  const [minOffset = 0, maxOffset = 0] = extent(positions, ({ lon }) => wrapLongitude(lon - referenceLon));
  return {
    center: { lat: (minLat + maxLat) / 2, lon: wrapLongitude(referenceLon + (minOffset + maxOffset) / 2) },
    latSpan: maxLat - minLat,
    lonSpan: maxOffset - minOffset,
  };
}

export interface PlanarOffset {
  eastM: number;
  northM: number;
}

/** An equirectangular projection around `origin`. */
export function projectPosition(origin: Position, { lat, lon }: Position): PlanarOffset {
  return {
    eastM: wrapLongitude(lon - origin.lon) * METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE),
    northM: (lat - origin.lat) * METERS_PER_DEGREE,
  };
}

/** The inverse of `projectPosition`. */
export function offsetPosition(origin: Position, { eastM, northM }: PlanarOffset): Position {
  return {
    lat: origin.lat + northM / METERS_PER_DEGREE,
    lon: wrapLongitude(origin.lon + eastM / (METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE))),
  };
}
