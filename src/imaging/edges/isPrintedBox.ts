import type { Probe, ProbedSide } from './probeSides';

/** Even a white desk differs from a sheet by more than this share of its brightness. */
const SAME_PAPER = 0.04;
/** Ink darkens paper by more than this share. The shadow of a flat sheet does not. */
const INK = 0.2;
const MIN_RULED_SIDES = 3;

function crossesRuledLine({ samples }: Probe): boolean {
  const tones = samples.map(({ red, green, blue }) => red + green + blue);
  const quarter = tones.length / 4;
  const outside = Math.max(...tones.slice(0, quarter));
  const inside = Math.max(...tones.slice(-quarter));
  const between = Math.min(...tones.slice(quarter, -quarter));
  return Math.abs(outside - inside) < SAME_PAPER * inside && inside - between > INK * inside;
}

function isRuledLine({ probes }: ProbedSide): boolean {
  return probes.filter(crossesRuledLine).length > probes.length / 2;
}

/** Whether an outline is a frame or table: dark lines with the same paper inside and out. */
export function isPrintedBox(sides: ProbedSide[]): boolean {
  return sides.filter(isRuledLine).length >= MIN_RULED_SIDES;
}
