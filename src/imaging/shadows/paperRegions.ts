import { colourFrom, luma, type Colour } from '../colour';
import type { Crossing } from './crossings';
import type { Region } from './regions';

/** How far a region's hue may be from the main paper's, as a share of that paper's brightness. */
const TINT = { ofShadow: 0.28, ofSameLight: 0.12 };
/** Shares of the page. */
const AREA = { scrap: 0.002, sizeable: 0.01, large: 0.08 };
const INKED_BY_TEXT = 0.05;
/** A region lies beside paper if this share of the ways out of it lead to paper. */
const BESIDE_PAPER = 0.2;
const SAME_BRIGHTNESS = 0.1;
const VERY_DARK = 0.25;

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
    const holdsText = region.inked > INKED_BY_TEXT && area > AREA.sizeable;
    if (!region.reachesBorder && !holdsText) return false;

    const { brightness, tint } = compare(region.colour, main.colour);
    // A shadow that deep is broad, so such a scrap is part of a picture.
    if (area < AREA.scrap && brightness < VERY_DARK) return false;

    const toPaper = waysOut.filter(({ to }) => paper.has(to));
    const isBesidePaper =
      toPaper.length > BESIDE_PAPER * waysOut.filter(({ to }) => to !== region).length;
    const fadesIntoPaper = toPaper.filter(({ isGradual }) => isGradual).length > toPaper.length / 2;
    if (isBesidePaper && fadesIntoPaper) return tint < TINT.ofShadow;

    // Behind a crisp edge lies artwork, unless a fold, a printed band or a very hard shadow made it.
    if (!region.reachesBorder || tint > TINT.ofSameLight) return false;
    if (Math.abs(brightness - 1) < SAME_BRIGHTNESS) return area > AREA.sizeable;
    return holdsText && (brightness > 1 || isBesidePaper || fadesIntoPaper || area > AREA.large);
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

function compare(colour: Colour, paper: Colour): { brightness: number; tint: number } {
  const brightness = luma(colour) / luma(paper);
  const unexplained = colourFrom((channel) => colour[channel] - brightness * paper[channel]);
  return {
    brightness,
    tint: (Math.max(...unexplained) - Math.min(...unexplained)) / Math.max(...paper),
  };
}
