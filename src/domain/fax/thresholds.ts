import type { Size } from '../platform/fax';

export const TILE_SIZE = 16;
/** Four samples in each direction, from a tile's first pixel to its last. */
const SAMPLE_STEP = 5;
/** In tiles. A dark area up to twice as wide is ink, and a wider one is a shadow. */
const CLOSING_RADIUS = 2;
/** An area darker than this fraction of the brightest paper is ink, however wide it is. */
const MIN_PAPER_RATIO = 0.3;
/** A sample under this fraction of its tile's brightness is ink. */
const MAX_INK_RATIO = 0.7;
/** The threshold's position between ink (0) and paper (1). Above the middle, thin strokes survive. */
const THRESHOLD_POSITION = 0.65;
/** Keeps paper grain and sensor noise white. */
const MAX_THRESHOLD_RATIO = 0.82;

type Grid = number[][];
type Reducer = (first: number, second: number) => number;
type LuminanceReader = (x: number, y: number) => number;

interface Tile {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** `paper` is a mean: on the edge of a shadow, the maximum is too bright for the tile's dark side. */
function measureTile({ left, top, right, bottom }: Tile, getLuminance: LuminanceReader) {
  const samples: number[] = [];
  let min = 255;
  let max = 0;
  for (let y = top; y < bottom; y += SAMPLE_STEP) {
    for (let x = left; x < right; x += SAMPLE_STEP) {
      const luminance = getLuminance(x, y);
      samples.push(luminance);
      min = Math.min(min, luminance);
      max = Math.max(max, luminance);
    }
  }
  const paperSamples = samples.filter(luminance => luminance >= max * MAX_INK_RATIO);
  const paperSum = paperSamples.reduce((sum, luminance) => sum + luminance);
  return { ink: min, paper: Math.round(paperSum / paperSamples.length) };
}

function sampleTiles({ width, height }: Size, getLuminance: LuminanceReader) {
  const listTileStarts = (length: number) =>
    Array.from({ length: Math.ceil(length / TILE_SIZE) }, (_, index) => index * TILE_SIZE);
  const lefts = listTileStarts(width);
  return listTileStarts(height).map(top =>
    lefts.map(left => {
      const right = Math.min(left + TILE_SIZE, width);
      const bottom = Math.min(top + TILE_SIZE, height);
      return measureTile({ left, top, right, bottom }, getLuminance);
    }),
  );
}

/** Reduces the horizontal neighbours of each cell, and transposes the grid. */
function filterAndTranspose(grid: Grid, reduce: Reducer): Grid {
  return (grid[0] ?? []).map((_, index) =>
    grid.map(row => {
      const end = Math.min(index + CLOSING_RADIUS + 1, row.length);
      let value = row[index] ?? 0;
      for (let neighbor = Math.max(index - CLOSING_RADIUS, 0); neighbor < end; neighbor++) {
        value = reduce(value, row[neighbor] ?? value);
      }
      return value;
    }),
  );
}

function filterGrid(grid: Grid, reduce: Reducer): Grid {
  return filterAndTranspose(filterAndTranspose(grid, reduce), reduce);
}

/**
 * Returns, by tile row and column, the luminance under which a pixel is black. It follows the
 * paper's local brightness, so that shadows become white, and the ink's strength, so that pencil
 * becomes black.
 */
export function computeThresholds(size: Size, getLuminance: LuminanceReader): Grid {
  const tiles = sampleTiles(size, getLuminance);
  const inkRatios = tiles
    .flat()
    .filter(({ ink, paper }) => ink < paper * MAX_INK_RATIO)
    .map(({ ink, paper }) => ink / paper)
    .sort((first, second) => first - second);
  // The lower quartile, because many samples hit only the edge of a stroke.
  const inkRatio = inkRatios[Math.floor(inkRatios.length / 4)] ?? MAX_INK_RATIO;
  const ratio = Math.min(inkRatio + (1 - inkRatio) * THRESHOLD_POSITION, MAX_THRESHOLD_RATIO);

  const paperGrid = tiles.map(row => row.map(tile => tile.paper));
  // A morphological closing removes the ink, and leaves the edge of a shadow where it is.
  const background = filterGrid(filterGrid(paperGrid, Math.max), Math.min);
  const minPaper = Math.max(1, ...paperGrid.map(row => Math.max(...row))) * MIN_PAPER_RATIO;
  return background.map(row =>
    row.map(luminance => Math.ceil(Math.max(luminance, minPaper) * ratio)),
  );
}
