import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, labelWithPro, ProBadge, Tappable, Text, type IconName } from '@/components/ui';
import { usePlan } from '@/hooks/usePlan';
import { useProOffer } from '@/hooks/useProOffer';
import { FILTER_NAMES, FILTERS, type Filter } from '@/model/page';
import { allowsFilter } from '@/rules/plans';
import { contentColumn, radius, space, useColours } from '@/theme';

const ICONS: Record<Filter, IconName> = {
  original: 'image-outline',
  enhanced: 'sparkles-outline',
  bw: 'contrast-outline',
};

/** Screen width, at the standard text size, below which the names need all the room. */
const LEAST_WIDTH_FOR_ICONS = 360;

interface FilterPickerProps {
  chosen: Filter;
  onChoose(filter: Filter): void;
}

export function FilterPicker({ chosen, onChoose }: FilterPickerProps) {
  const colours = useColours();
  const plan = usePlan();
  const offerPro = useProOffer();
  const { width, fontScale } = useWindowDimensions();
  const hasRoomForIcons = width / fontScale >= LEAST_WIDTH_FOR_ICONS;

  function choose(filter: Filter): void {
    if (allowsFilter(plan, filter)) onChoose(filter);
    else offerPro('enhancedFilter', () => onChoose(filter));
  }

  return (
    <View role="radiogroup" aria-label="Filter" style={styles.row}>
      {FILTERS.map((filter) => {
        const isChosen = filter === chosen;
        const needsPro = !allowsFilter(plan, filter);
        const content = isChosen ? 'primary' : 'secondary';
        const look = isChosen
          ? { backgroundColor: colours.primaryTint, borderColor: colours.primary }
          : { backgroundColor: colours.surface, borderColor: colours.divider };
        return (
          <Tappable
            key={filter}
            role="radio"
            aria-checked={isChosen}
            label={labelWithPro(FILTER_NAMES[filter], needsPro)}
            onPress={() => choose(filter)}
            style={[styles.tile, look]}
          >
            {hasRoomForIcons && <Icon name={ICONS[filter]} size={18} colour={content} />}
            <Text variant="badge" colour={content} inBar>
              {FILTER_NAMES[filter]}
            </Text>
            <View style={styles.badge}>{needsPro && <ProBadge compact />}</View>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...contentColumn, flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg },
  tile: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderWidth: 1.5,
    borderRadius: radius.tile,
  },
  badge: { position: 'absolute', top: -6, right: -space.xs },
});
