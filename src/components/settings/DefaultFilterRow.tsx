import { ChoiceRow } from '@/components/ui';
import { usePlan } from '@/hooks/usePlan';
import { useProOffer } from '@/hooks/useProOffer';
import { useSetting } from '@/hooks/useSetting';
import { FILTER_NAMES, FILTERS, type Filter } from '@/model/page';
import { allowsFilter, usableFilter } from '@/rules/plans';

import { PickerRow } from './PickerRow';

const DESCRIPTIONS: Record<Filter, string> = {
  original: 'Even light and true colours',
  enhanced: 'White paper, crisp ink and vivid colour',
  bw: 'Black and white, for the smallest files',
};

export function DefaultFilterRow() {
  const plan = usePlan();
  const offerPro = useProOffer();
  const [stored, setFilter] = useSetting('defaultFilter');
  const current = usableFilter(plan, stored);

  function choose(filter: Filter, close: () => void): void {
    close();
    if (allowsFilter(plan, filter)) setFilter(filter);
    else offerPro('enhancedFilter', () => setFilter(filter));
  }

  return (
    <PickerRow icon="color-filter-outline" title="Default filter" value={FILTER_NAMES[current]}>
      {(close) =>
        FILTERS.map((filter) => (
          <ChoiceRow
            key={filter}
            title={FILTER_NAMES[filter]}
            subtitle={DESCRIPTIONS[filter]}
            chosen={filter === current}
            needsPro={!allowsFilter(plan, filter)}
            onPress={() => choose(filter, close)}
          />
        ))
      }
    </PickerRow>
  );
}
