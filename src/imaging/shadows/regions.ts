import { colourFrom, type Colour } from '../colour';
import { columnsOf, INK, rowsOf, Slope, SLOPE, type Line, type Survey } from './survey';

/** A stretch of ground with no edge in it: lit paper, the inside of a shadow, a patch of a photo. */
export interface Region {
  cells: Int32Array;
  colour: Colour;
  /** The share of its cells that hold ink. */
  inked: number;
  reachesBorder: boolean;
}

export interface Regions {
  list: Region[];
  /** Each cell's place in the list, or `ON_EDGE`. */
  indexAt: Int32Array;
}

export const ON_EDGE = -1;
const UNVISITED = -2;

/** A dip between two crisp steps up to this many cells apart is print, however pale. */
const WIDEST_DIP = 12;
/** A sliver of desk this many cells wide does not keep a region from the border. */
const BORDER = 3;
/** A large region is described from about this many of its cells. */
const SAMPLE_SIZE = 2000;

export function findRegions(survey: Survey): Regions {
  const indexAt = new Int32Array(survey.width * survey.height).fill(UNVISITED);
  for (const row of rowsOf(survey)) {
    markEdges(survey, indexAt, row, Slope.fallAcross, Slope.riseAcross);
  }
  for (const column of columnsOf(survey)) {
    markEdges(survey, indexAt, column, Slope.fallDown, Slope.riseDown);
  }

  const flooded: Int32Array[] = [];
  let room: Int32Array = new Int32Array(indexAt.length);
  for (
    let start = indexAt.indexOf(UNVISITED);
    start >= 0;
    start = indexAt.indexOf(UNVISITED, start)
  ) {
    const cells = flood(indexAt, survey.width, start, flooded.length, room);
    flooded.push(cells);
    room = room.subarray(cells.length);
  }

  const atBorder = regionsAtBorder(survey, indexAt);
  const list = flooded.map((cells, index) => describe(survey, cells, atBorder.has(index)));
  return { list, indexAt };
}

/** Narrow dips count as edge throughout, which plugs the gaps in a pale mark's outline. */
function markEdges(
  { readings }: Survey,
  indexAt: Int32Array,
  line: Line,
  fall: number,
  rise: number,
): void {
  const { first, end, stride } = line;
  let lastFall = -Infinity;
  for (let cell = first; cell < end; cell += stride) {
    const slope = readings[4 * cell + SLOPE];
    if (slope === 0) continue;
    indexAt[cell] = ON_EDGE;
    if (slope & fall) lastFall = cell;
    if (slope & rise && cell - lastFall <= WIDEST_DIP * stride) {
      for (let inDip = lastFall; inDip < cell; inDip += stride) indexAt[inDip] = ON_EDGE;
      lastFall = -Infinity;
    }
  }
}

/** Gives `index` to all that can be reached from `start`, and lists those cells in `room`. */
function flood(
  indexAt: Int32Array,
  width: number,
  start: number,
  index: number,
  room: Int32Array,
): Int32Array {
  let count = 0;
  const add = (cell: number) => {
    indexAt[cell] = index;
    room[count++] = cell;
  };

  add(start);
  for (let next = 0; next < count; next++) {
    const cell = room[next];
    if (indexAt[cell - 1] === UNVISITED && cell % width > 0) add(cell - 1);
    if (indexAt[cell + 1] === UNVISITED && (cell + 1) % width > 0) add(cell + 1);
    if (indexAt[cell - width] === UNVISITED) add(cell - width);
    if (indexAt[cell + width] === UNVISITED) add(cell + width);
  }
  return room.subarray(0, count);
}

function regionsAtBorder(survey: Survey, indexAt: Int32Array): Set<number> {
  const found = new Set<number>();
  for (const { first, end, stride } of [...rowsOf(survey), ...columnsOf(survey)]) {
    for (let depth = 0; depth <= BORDER; depth++) {
      found.add(indexAt[first + depth * stride]).add(indexAt[end - (depth + 1) * stride]);
    }
  }
  return found;
}

function describe({ ground, readings }: Survey, cells: Int32Array, reachesBorder: boolean): Region {
  const stride = Math.ceil(cells.length / SAMPLE_SIZE);
  const meanOf = (bytes: Uint8Array, channel: number) => {
    let sum = 0;
    for (let next = 0; next < cells.length; next += stride) sum += bytes[4 * cells[next] + channel];
    return sum / Math.ceil(cells.length / stride);
  };
  const colour = colourFrom((channel) => meanOf(ground, channel) / 255);
  return { cells, colour, inked: meanOf(readings, INK), reachesBorder };
}
