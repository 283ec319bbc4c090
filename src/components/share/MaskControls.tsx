import { Button, SwitchRow } from '@/components/ui';
import type { MaskKind } from '@/model/mask';
import { regionKey } from '@/rules/masks/masking';

import type { ShareOptions } from './useShareOptions';

const KIND_NAMES: Record<MaskKind, string> = {
  card: 'Card number',
  iban: 'IBAN',
  idnum: 'ID or account number',
  phone: 'Phone number',
  other: 'Drawn mask',
};

interface MaskControlsProps {
  options: ShareOptions;
  onDraw(): void;
}

/** A switch for each mask on the page in view, and the way to draw more. */
export function MaskControls({ options, onDraw }: MaskControlsProps) {
  return (
    <>
      {options.shownRegions.map((region) => (
        <SwitchRow
          key={regionKey(region)}
          title={KIND_NAMES[region.kind]}
          subtitle={region.matchedText}
          value={region.enabled}
          onChange={() => options.toggleRegion(region)}
        />
      ))}
      <Button
        label="Zoom in or draw a mask"
        icon="scan-outline"
        variant="outline"
        onPress={onDraw}
      />
    </>
  );
}
