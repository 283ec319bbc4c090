import { climbFrom } from './climb';
import { findCrossings } from './crossings';
import { isAllArtwork } from './isAllArtwork';
import { findPaperRegions, mainRegion } from './paperRegions';
import { findRegions } from './regions';
import type { Survey } from './survey';

/**
 * Tells paper, lit or in shadow, from artwork. Returns 1 for each cell of paper, or null for a
 * page that is all artwork, such as a cover, a photo or a dark card.
 */
export function findPaper(survey: Survey): Uint8Array | null {
  const regions = findRegions(survey);
  if (regions.list.length === 0) return null;

  const main = mainRegion(regions.list);
  const crossings = findCrossings(survey, regions);
  const paperRegions = findPaperRegions(main, crossings, regions.indexAt.length);
  const isPaper = climbFrom(paperRegions, survey, regions);
  return isAllArtwork(survey, isPaper, main, crossings.get(main) ?? []) ? null : isPaper;
}
