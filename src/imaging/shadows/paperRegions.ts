import { colourFrom, luma } from '../colour';
import type { Crossing } from './crossings';
import type { Region } from './regions';

/** How far a region's channels may differ, as shares of the main paper's. */
const TINT = { ofShadow: 0.25, ofSameLight: 0.12 };
/** Shares of the page. */
const AREA = { ofBarePaper: 0.01, ofText: 0.01, ofMuchText: 0.08 };
const INKED_BY_TEXT = 0.05;
/** A region lies beside paper if this share of the ways out of it lead to paper. */
const BESIDE_PAPER = 0.25;
const AS_BRIGHT = 0.9;

/** The largest and brightest region is taken for paper, and all others are judged against it. */
export function mainRegion(regions: Region[]): Region {
  const weight = ({ cells, colour }: Region) => cells.length * luma(colour);
  return regions.reduce((best, region) => (weight(region) > weight(best) ? region : best));
}

/** The main region, and those that are the same paper in another light. */
export function findPaperRegions(
  main: Region,
  crossings: Map<Region, Crossing[]>,
  pageCells: number,
): Set<Region> {
  const paper = new Set([main]);

  function isPaper(region: Region, waysOut: Crossing[]): boolean {
    const area = region.cells.length / pageCells;
    const holdsText = region.inked > INKED_BY_TEXT && area > AREA.ofText;
    if (!region.reachesBorder && !holdsText) return false;

    const relative = colourFrom((channel) => region.colour[channel] / main.colour[channel]);
    const tint = Math.max(...relative) - Math.min(...relative);
    const toPaper = waysOut.filter(({ to }) => paper.has(to));
    const isBesidePaper =
      toPaper.length > BESIDE_PAPER * waysOut.filter(({ to }) => to !== region).length;
    const fadesIntoPaper = toPaper.filter(({ isGradual }) => isGradual).length > toPaper.length / 2;
    if (isBesidePaper && fadesIntoPaper) return tint < TINT.ofShadow;

    // Behind a crisp edge lies artwork, unless a fold, a printed band or a very hard shadow made it.
    if (!region.reachesBorder || tint > TINT.ofSameLight) return false;
    if (luma(relative) > AS_BRIGHT)
      return area > AREA.ofBarePaper && (holdsText || luma(relative) < 1 / AS_BRIGHT);
    return holdsText && (isBesidePaper || area > AREA.ofMuchText);
  }

  // A shadow may lie within another, so each find can lead to more.
  let known = 0;
  while (paper.size > known) {
    known = paper.size;
    for (const [region, waysOut] of crossings) {
      if (!paper.has(region) && isPaper(region, waysOut)) paper.add(region);
    }
  }
  return paper;
}
