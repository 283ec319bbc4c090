import { useMemo, useState } from 'react';

import { findExportObstacle } from '@/export/obstacles';
import { findRegions, maskedTitle } from '@/export/planMasks';
import type { Shareable, SharedPage } from '@/export/shareable';
import { useApp } from '@/hooks/useApp';
import { usePlan } from '@/hooks/usePlan';
import type { Box } from '@/model/geometry';
import type { MaskRegion } from '@/model/mask';
import {
  applyMasking,
  UNCHANGED_MASKING,
  withRegionDrawn,
  withRegionToggled,
} from '@/rules/masks/masking';
import { parsePageRange } from '@/rules/pageRange';

export type ShareOptions = ReturnType<typeof useShareOptions>;

/** What the user has chosen on the Share screen, and what follows from it. */
export function useShareOptions(shareable: Shareable) {
  const { services } = useApp();
  const plan = usePlan();
  const [pageRange, setPageRange] = useState('');
  const [smaller, setSmaller] = useState(false);
  const [maskChoice, setMasked] = useState<boolean | null>(null);
  const [masking, setMasking] = useState(UNCHANGED_MASKING);
  const [turnedToId, showPage] = useState<string | null>(null);

  // Stored rather than derived, so that a lapse of Pro cannot switch the masks off unseen.
  if (maskChoice === null && shareable.holdsId && plan.autoMask) setMasked(true);
  const masked = maskChoice === true;

  const found = useMemo(
    () => (masked ? findRegions(services, shareable.pages) : []),
    [masked, services, shareable.pages],
  );
  const regions = useMemo(() => applyMasking(masking, found), [masking, found]);
  const title = useMemo(
    () => (masked ? maskedTitle(services, shareable, regions) : shareable.title),
    [masked, services, shareable, regions],
  );

  const { pageNumbers, problem } = parsePageRange(pageRange, shareable.pages.length);
  const pages = pageNumbers.map((number) => shareable.pages[number - 1]);
  const request = { pageRange, smaller, masking: masked ? masking : null };

  const firstWithNumber = pages.find(({ id }) => found.some(({ pageId }) => pageId === id));
  const shownPage = pages.find(({ id }) => id === turnedToId) ?? firstWithNumber ?? pages[0];

  return {
    request,
    title,
    pages,
    regions,
    /** The page in the preview. There is none while the range is wrong. */
    shownPage,
    shownRegions: regions.filter(({ pageId }) => pageId === shownPage?.id),
    rangeProblem: problem,
    obstacle: problem ? null : findExportObstacle(pages, request.masking),
    showPage,
    setPageRange,
    setSmaller,
    setMasked,
    toggleRegion: (region: MaskRegion) => setMasking((now) => withRegionToggled(now, region)),
    drawRegion: (page: SharedPage, box: Box) =>
      setMasking((now) => withRegionDrawn(now, page, box)),
  };
}
