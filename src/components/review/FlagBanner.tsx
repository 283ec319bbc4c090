import { StyleSheet, View } from 'react-native';

import { nextFlagged, type PageFlag } from '@/capture/review/pageFlags';
import { Icon, Tappable, Text } from '@/components/ui';
import { countOf } from '@/rules/plural';
import { contentColumn, space, TOUCH_TARGET, useColours } from '@/theme';

export const FLAG_TEXTS: Record<PageFlag, string> = {
  noEdges: 'No edges found. Adjust the corners.',
  blurred: 'This page looks blurred.',
  blank: 'This page looks blank.',
  repeat: 'This looks like the page before it.',
  unreadable: 'This photo cannot be read. Retake it.',
};

function Link({ text, label, onPress }: { text: string; label: string; onPress(): void }) {
  return (
    <Tappable label={label} onPress={() => onPress()} style={styles.link}>
      <Text variant="label" colour="primary" inBar>
        {text}
      </Text>
      <Icon name="chevron-forward" size={16} colour="primary" />
    </Tappable>
  );
}

interface FlagBannerProps {
  flags: (PageFlag | null)[];
  index: number;
  onShow(index: number): void;
  onCrop(): void;
}

/** Says what is wrong with the page in view, and steps through the other flagged pages. */
export function FlagBanner({ flags, index, onShow, onCrop }: FlagBannerProps) {
  const backgroundColor = useColours().warningTint;
  const next = nextFlagged(flags, index);
  if (next < 0) return null;

  const flag = flags[index];
  const isOnlyOne = next === index;
  const count = flags.filter((each) => each !== null).length;

  return (
    <View style={{ backgroundColor }}>
      <View style={styles.row}>
        <Icon name="warning" size={20} colour="warning" />
        <Text variant="supporting" inBar style={styles.text}>
          {flag ? FLAG_TEXTS[flag] : `${countOf(count, 'page')} to check`}
        </Text>
        {isOnlyOne && flag === 'noEdges' && (
          <Link text="Adjust" label="Adjust the corners" onPress={onCrop} />
        )}
        {!isOnlyOne && (
          <Link
            text={flag ? 'Next' : 'Show'}
            label="Next page to check"
            onPress={() => onShow(next)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.lg,
  },
  text: { flex: 1, paddingVertical: 2 },
  link: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.sm },
});
