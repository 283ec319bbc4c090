import { Rect } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';

import { Marks } from '@/components/annotate/Marks';
import { PageStage } from '@/components/stage/PageStage';
import type { PageView } from '@/components/stage/usePageView';
import type { SharedPage } from '@/export/shareable';
import { useApp } from '@/hooks/useApp';
import type { MaskRegion } from '@/model/mask';
import { toStage } from '@/rules/geometry/pageView';
import { regionKey } from '@/rules/masks/masking';
import { countOf } from '@/rules/plural';
import { MASK_COLOURS } from '@/theme/marks';

interface MaskedPageProps {
  page: SharedPage;
  regions: MaskRegion[];
  view: PageView;
  overlay?: ReactNode;
}

/** As a share of the page's width. */
const OUTLINE_WIDTH = 0.004;

/** A page as it will be exported, with an outline around each region that is switched off. */
export function MaskedPage({ page, regions, view, overlay }: MaskedPageProps) {
  const { services } = useApp();
  const sheet = { x: 0, y: 0, width: page.width, height: page.height };
  const maskCount = regions.filter(({ enabled }) => enabled).length;
  const label = `Page ${page.number}, ${countOf(maskCount, 'mask')}`;

  return (
    <PageStage label={label} page={page} view={view} overlay={overlay}>
      <Marks drawing={services} annotations={page.annotations} size={page} />
      {regions.map((region) => (
        <Rect
          key={regionKey(region)}
          rect={toStage(sheet, region.box)}
          color={region.enabled ? MASK_COLOURS.on : MASK_COLOURS.off}
          style={region.enabled ? 'fill' : 'stroke'}
          strokeWidth={OUTLINE_WIDTH * page.width}
        />
      ))}
    </PageStage>
  );
}
