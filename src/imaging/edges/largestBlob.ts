import { LAYER, LAYER_COUNT, MAP_SIDE, type PageMaps } from './pageMaps';

/** Anything under a fiftieth of the map is a speck. */
const MIN_CELLS = (MAP_SIDE * MAP_SIDE) / 50;

/** A connected patch of cells that the model takes for page. */
export interface Blob {
  cells: number[];
  /** The mean of the page map over the cells. */
  confidence: number;
}

/** Subtracting the outline parts a page from any paper that touches it. */
function markPageCells(maps: PageMaps, level: number): Uint8Array {
  const { page, outline } = LAYER;
  const stride = LAYER_COUNT;
  const marks = new Uint8Array(MAP_SIDE * MAP_SIDE);
  for (let cell = 0, at = 0; cell < marks.length; cell++, at += stride) {
    if (maps[at + page] - maps[at + outline] > level) marks[cell] = 1;
  }
  return marks;
}

/** Collects the marked cells that are connected to `start`, and clears their marks. */
function takeConnected(marks: Uint8Array, start: number): number[] {
  const side = MAP_SIDE;
  const cells: number[] = [];
  const take = (cell: number) => {
    marks[cell] = 0;
    cells.push(cell);
  };

  take(start);
  for (let next = 0; next < cells.length; next++) {
    const cell = cells[next];
    const column = cell % side;
    if (column > 0 && marks[cell - 1]) take(cell - 1);
    if (column < side - 1 && marks[cell + 1]) take(cell + 1);
    if (marks[cell - side]) take(cell - side);
    if (marks[cell + side]) take(cell + side);
  }
  return cells;
}

export function largestBlob(maps: PageMaps, level: number): Blob | null {
  const marks = markPageCells(maps, level);
  let cells: number[] = [];
  for (let start = marks.indexOf(1); start >= 0; start = marks.indexOf(1, start)) {
    const connected = takeConnected(marks, start);
    if (connected.length > cells.length) cells = connected;
  }
  if (cells.length < MIN_CELLS) return null;

  const total = cells.reduce((sum, cell) => sum + maps[cell * LAYER_COUNT + LAYER.page], 0);
  return { cells, confidence: total / cells.length };
}
