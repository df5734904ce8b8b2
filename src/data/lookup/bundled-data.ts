// `npm run lookup:extract` writes the JSON files. Each is required on first use, not at start-up.

export interface NumberTables {
  /** Place rows by E.164 prefix. */
  areas: Record<string, string>;
  /** Place rows by ISO 3166 code. */
  countries: Record<string, string>;
  /** Network names by E.164 prefix. */
  networks: Record<string, string>;
}

/** Countries in the Mercator projection. */
export interface MapLayer {
  /** Map units per radian. */
  scale: number;
  /** The map coordinates of latitude 0, longitude 0. */
  origin: [x: number, y: number];
  svgPath: string;
  /** Place rows of the cities that are labelled for orientation. */
  cities: string[];
}

export type MapLayers = Record<'centralEurope' | 'world', MapLayer>;

export function loadNumberTables(): NumberTables {
  return require('./number-tables.generated.json') as NumberTables;
}

export function loadMapLayers(): MapLayers {
  return require('./map-layers.generated.json') as MapLayers;
}
