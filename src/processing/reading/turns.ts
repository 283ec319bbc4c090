import { ROTATIONS, type Box, type Rotation } from '@/model/geometry';
import { centreOf } from '@/rules/geometry/boxes';
import { isRightToLeft } from '@/rules/text/scripts';
import { splitIntoLines } from '@/rules/text/textLines';
import type { RecognisedWord } from '@/services/OcrEngine';

/** A few words along a margin or in a stamp must not turn a page. */
const FEWEST_VOTES = 3;
const CLEAR_MAJORITY = 2 / 3;

export const OPPOSITE_TURN: Record<Rotation, Rotation> = { 0: 0, 90: 270, 180: 180, 270: 90 };

/** Four decimals are finer than a pixel, and halve what a page's words take to store. */
function roundBox({ x, y, w, h }: Box): Box {
  const round = (share: number) => Math.round(share * 1e4) / 1e4;
  return { x: round(x), y: round(y), w: round(w), h: round(h) };
}

function turnBox(box: Box, turn: Rotation): Box {
  const { x, y, w, h } = box;
  switch (turn) {
    case 0:
      return box;
    case 90:
      return { x: 1 - y - h, y: x, w: h, h: w };
    case 180:
      return { x: 1 - x - w, y: 1 - y - h, w, h };
    case 270:
      return { x: y, y: 1 - x - w, w: h, h: w };
  }
}

/** Where words lie once their page has been turned clockwise. */
export function turnWords<Word extends { box: Box }>(words: Word[], turn: Rotation): Word[] {
  return words.map((word) => ({ ...word, box: roundBox(turnBox(word.box, turn)) }));
}

/** The clockwise turn that would bring `second` to the right of `first`. */
function turnBetween(first: Box, second: Box): Rotation {
  const across = centreOf(second).x - centreOf(first).x;
  const down = centreOf(second).y - centreOf(first).y;
  if (Math.abs(across) >= Math.abs(down)) return across >= 0 ? 0 : 180;
  return down > 0 ? 270 : 90;
}

function votesOfLine(line: RecognisedWord[]): Rotation[] {
  // Latin words amid Arabic run against their line, so they have no say.
  const arabic = line.filter((word) => isRightToLeft(word.text));
  const fromLeft = arabic.length > 0 ? arabic.reverse() : line;
  return fromLeft.slice(1).map((word, index) => turnBetween(fromLeft[index].box, word.box));
}

/**
 * The clockwise turn that makes the lines run the way they are read. Vision reads text at any
 * angle, and Tesseract text that runs downwards, so a good reading may be of a turned page.
 */
export function turnByLineDirection(words: RecognisedWord[]): Rotation {
  // On an Arabic page a row of numbers may be read from either end.
  const hasArabic = words.some((word) => isRightToLeft(word.text));
  const voters = hasArabic ? words.filter((word) => !/\p{Nd}/u.test(word.text)) : words;
  const votes = splitIntoLines(voters).flatMap(votesOfLine);
  const needed = Math.max(FEWEST_VOTES, CLEAR_MAJORITY * votes.length);
  return ROTATIONS.find((turn) => votes.filter((vote) => vote === turn).length >= needed) ?? 0;
}
