export interface Coordinate {
  lat: number;
  lon: number;
}

export type LatLon = [lat: number, lon: number];

export type Geometry = LatLon[];

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}
