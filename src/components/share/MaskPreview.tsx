import { StyleSheet, View } from 'react-native';

import { PageTurner } from '@/components/stage/PageTurner';
import { usePageView } from '@/components/stage/usePageView';
import { Banner, Button, SwitchRow } from '@/components/ui';
import type { SharedPage } from '@/export/shareable';
import type { MaskKind, MaskRegion } from '@/model/mask';
import { regionKey } from '@/rules/masks/masking';
import { radius } from '@/theme';

import { MaskedPage } from './MaskedPage';
import type { ShareOptions } from './useShareOptions';

export interface MaskViewProps {
  options: ShareOptions;
  page: SharedPage;
  onTurn(page: SharedPage): void;
}

const KIND_NAMES: Record<MaskKind, string> = {
  card: 'Card number',
  iban: 'IBAN',
  idnum: 'ID or account number',
  phone: 'Phone number',
  other: 'Drawn mask',
};

function findings(pages: SharedPage[], regions: MaskRegion[]): string {
  const found = regions.filter(({ kind }) => kind !== 'other');
  const numbers = pages
    .filter(({ id }) => found.some(({ pageId }) => pageId === id))
    .map((page) => page.number);
  if (numbers.length === 0) {
    return 'No sensitive numbers were found. Draw a mask over anything that should stay private.';
  }
  const where = `${numbers.length === 1 ? 'page' : 'pages'} ${numbers.join(', ')}`;
  return `Numbers found on ${where}. Check for handwriting, barcodes and birth dates yourself.`;
}

export function MaskPageTurner({ options: { pages }, page, onTurn }: MaskViewProps) {
  if (pages.length === 1) return null;
  return (
    <PageTurner
      label={`Page ${page.number}`}
      index={pages.indexOf(page)}
      count={pages.length}
      onTurn={(index) => onTurn(pages[index])}
    />
  );
}

/** One page with its masks, and a switch for each. */
export function MaskPreview({ onDraw, ...shown }: MaskViewProps & { onDraw(): void }) {
  const { options, page } = shown;
  const view = usePageView(page);
  const regions = options.regions.filter(({ pageId }) => pageId === page.id);

  return (
    <>
      <Banner icon="information-circle-outline" text={findings(options.pages, options.regions)} />
      <View style={styles.stage}>
        <MaskedPage key={page.id} page={page} regions={regions} view={view} />
      </View>
      <MaskPageTurner {...shown} />
      <Button
        label="Zoom in or draw a mask"
        icon="scan-outline"
        variant="outline"
        onPress={onDraw}
      />
      {regions.map((region) => (
        <SwitchRow
          key={regionKey(region)}
          title={KIND_NAMES[region.kind]}
          subtitle={region.matchedText}
          value={region.enabled}
          onChange={() => options.toggleRegion(region)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  stage: { height: 380, overflow: 'hidden', borderRadius: radius.tile, pointerEvents: 'none' },
});
