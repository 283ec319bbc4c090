import type { Box } from '@/model/geometry';
import type { MaskRegion } from '@/model/mask';

/**
 * What the user changed in the preview. Only the changes are kept, so a number that is found later,
 * or found in a new place, is masked.
 */
export interface Masking {
  drawn: MaskRegion[];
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

export function withRegionDrawn(masking: Masking, pageId: string, box: Box): Masking {
  const region: MaskRegion = { pageId, box, matchedText: '', kind: 'other', enabled: true };
  return { ...masking, drawn: [...masking.drawn, region] };
}

/** The regions that were found and those drawn, each on or off as the user left it. */
export function applyMasking(masking: Masking, found: MaskRegion[]): MaskRegion[] {
  return [...found, ...masking.drawn].map((region) => ({
    ...region,
    enabled: !masking.switchedOff.includes(regionKey(region)),
  }));
}
