import type { Box, Size } from '@/model/geometry';

import { seededRandom } from '../seededRandom';

export type Rgb = [red: number, green: number, blue: number];

export const SHEET = { width: 336, height: 476 };

export interface Sheet {
  paper: Rgb;
  /** How much of the light each spot's ink takes, from 0 to 1, row after row. */
  ink: Float32Array;
  picture?: { box: Box; colour: Rgb };
}

/** Every sheet is drawn at one size, so a small or narrow one has larger letters. */
export const LETTERS = {
  body: { width: 2, height: 4 },
  heading: { width: 3, height: 9 },
  card: { width: 3, height: 20 },
  receipt: { width: 8, height: 4 },
};

const MARGIN = 42;
const DARKEST_INK = 0.8;

export function blankSheet(): Sheet {
  return { paper: [215, 215, 220], ink: new Float32Array(SHEET.width * SHEET.height) };
}

/** Prints a line of made-up words, whose letters are upright strokes of varying darkness. */
function printLine({ ink }: Sheet, random: () => number, top: number, letter: Size): void {
  const { width: stroke, height } = letter;
  for (let left = MARGIN; left < SHEET.width - MARGIN; left += stroke) {
    if (random() < 0.1) left += 2 * stroke;
    const darkness = random() * DARKEST_INK;
    for (let y = top; y < top + height; y++) {
      ink.fill(darkness, y * SHEET.width + left, y * SHEET.width + left + stroke);
    }
  }
}

/** The hardest kind of look-alike: every seed has full lines in just the same places. */
export function typedSheet(seed: number, letter = LETTERS.body): Sheet {
  const sheet = blankSheet();
  const random = seededRandom(seed);
  for (let top = MARGIN; top < SHEET.height - MARGIN; top += 2.5 * letter.height) {
    printLine(sheet, random, top, letter);
  }
  return sheet;
}

/** A heading that depends on the seed, and a footer that does not. */
export function sparseSheet(seed: number): Sheet {
  const sheet = blankSheet();
  printLine(sheet, seededRandom(seed), 70, LETTERS.heading);
  printLine(sheet, seededRandom(0), SHEET.height - MARGIN, LETTERS.body);
  return sheet;
}

/** The same print on the squared paper of an exercise book. */
export function squared(sheet: Sheet): Sheet {
  const isRuled = (position: number) => position % 13 === 0;
  const ink = sheet.ink.map((darkness, at) =>
    isRuled(at % SHEET.width) || isRuled(Math.floor(at / SHEET.width)) ? 0.4 : darkness,
  );
  return { ...sheet, ink };
}
