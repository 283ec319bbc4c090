import { Field, Row, SwitchRow } from '@/components/ui';
import { openPaywall } from '@/hooks/navigation';
import { usePlan } from '@/hooks/usePlan';
import { useProOffer } from '@/hooks/useProOffer';
import { WATERMARK_TEXT } from '@/pdf/watermark';

import type { ShareOptions } from './useShareOptions';

export function OptionRows({ options, pageCount }: { options: ShareOptions; pageCount: number }) {
  const plan = usePlan();
  const offerPro = useProOffer();
  const { pageRange, smaller, masking } = options.request;

  function switchMasks(on: boolean): void {
    if (on && !plan.autoMask) offerPro('autoMask', () => options.setMasked(true));
    else options.setMasked(on);
  }

  return (
    <>
      {(pageCount > 1 || pageRange !== '') && (
        <Field
          label="Pages"
          placeholder="All, or e.g. 1-3, 5"
          value={pageRange}
          onChangeText={options.setPageRange}
          error={options.rangeProblem}
          keyboardType="numbers-and-punctuation"
          returnKeyType="done"
          autoCorrect={false}
          clearable
        />
      )}
      <SwitchRow
        icon="contract-outline"
        title="Smaller file"
        subtitle="Less detail, easier to mail"
        value={smaller}
        onChange={options.setSmaller}
      />
      {!plan.noWatermark && (
        <Row
          icon="ribbon-outline"
          title="Remove watermark"
          subtitle={`Each page has “${WATERMARK_TEXT}” at its foot`}
          needsPro
          onPress={() => openPaywall('noWatermark')}
        />
      )}
      <SwitchRow
        icon="eye-off-outline"
        title="Auto-mask"
        subtitle="Blacks out card, bank, ID and phone numbers"
        needsPro={!plan.autoMask}
        value={masking !== null}
        onChange={switchMasks}
      />
    </>
  );
}
