import type { Box } from '@/model/geometry';
import type { MaskRegion } from '@/model/mask';
import type { Page } from '@/model/page';

interface DrawnRegion extends MaskRegion {
  /** The image that it was drawn on. */
  imagePath: Page['processedImagePath'];
}

/**
 * What the user changed in the preview. Only the changes are kept, so a number that is found later,
 * or found in a new place, is masked.
 */
export interface Masking {
  drawn: DrawnRegion[];
  switchedOff: string[];
}

export const UNCHANGED_MASKING: Masking = { drawn: [], switchedOff: [] };

export function regionKey({ pageId, matchedText, box }: MaskRegion): string {
  return [pageId, matchedText, box.x, box.y, box.w, box.h].join();
}

export function withRegionToggled(masking: Masking, region: MaskRegion): Masking {
  const key = regionKey(region);
  const others = masking.switchedOff.filter((other) => other !== key);
  return { ...masking, switchedOff: region.enabled ? [...others, key] : others };
}

export function withRegionDrawn(masking: Masking, page: Page, box: Box): Masking {
  const region: DrawnRegion = {
    pageId: page.id,
    imagePath: page.processedImagePath,
    box,
    matchedText: '',
    kind: 'other',
    enabled: true,
  };
  return { ...masking, drawn: [...masking.drawn, region] };
}

/** Sync may bring a new crop of a page, on which a drawn mask would cover something else. */
export function hasChangedUnderMasks({ drawn }: Masking, page: Page): boolean {
  return drawn.some(
    ({ pageId, imagePath }) => pageId === page.id && imagePath !== page.processedImagePath,
  );
}

/** The regions that were found and those drawn, each on or off as the user left it. */
export function applyMasking(masking: Masking, found: MaskRegion[]): MaskRegion[] {
  return [...found, ...masking.drawn].map((region) => ({
    ...region,
    enabled: !masking.switchedOff.includes(regionKey(region)),
  }));
}
