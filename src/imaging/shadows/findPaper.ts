import type { Colour } from '../colour';
import { climbFrom } from './climb';
import { findCrossings } from './crossings';
import { isAllArtwork } from './isAllArtwork';
import { findPaperRegions, mainRegion } from './paperRegions';
import { findRegions } from './regions';
import type { Survey } from './survey';

export interface Paper {
  /** 1 for each cell of paper and 0 for artwork. */
  isPaper: Uint8Array;
  /** How most of it looks in the photo. */
  colour: Colour;
}

/**
 * Tells paper, lit or in shadow, from artwork. Returns null for a page that is all artwork,
 * such as a cover, a photo or a dark card.
 */
export function findPaper(survey: Survey): Paper | null {
  const regions = findRegions(survey);
  if (regions.list.length === 0) return null;

  const main = mainRegion(regions.list);
  const crossings = findCrossings(survey, regions);
  const paperRegions = findPaperRegions(main, crossings, regions.indexAt.length);
  const isPaper = climbFrom(paperRegions, survey, regions);
  if (isAllArtwork(survey, isPaper, main, crossings.get(main) ?? [])) return null;
  return { isPaper, colour: main.colour };
}
