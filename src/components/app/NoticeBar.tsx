import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Tappable, Text } from '@/components/ui';
import { useApp } from '@/hooks/useApp';
import { contentColumn, radius, shadow, space, useColours } from '@/theme';

const LEAST_SHOWN_MS = 4000;
const READING_MS_PER_LETTER = 50;

/** Below the header, where it covers no tool bar and no keyboard covers it. */
const HEADER_HEIGHT = 68;

export function NoticeBar() {
  const { messageStore, services } = useApp();
  const { notice, dismissNotice } = useStore(messageStore);
  const colours = useColours();
  const top = useSafeAreaInsets().top + HEADER_HEIGHT;

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.text);
    const shownMs = LEAST_SHOWN_MS + notice.text.length * READING_MS_PER_LETTER;
    return services.clock.schedule(shownMs, dismissNotice);
  }, [notice, dismissNotice, services]);

  if (!notice) return null;
  const { text, action } = notice;

  function act(): void {
    dismissNotice();
    action?.onPress();
  }

  return (
    <View style={[styles.place, { top }]}>
      <View style={[styles.bar, { backgroundColor: colours.text, borderColor: colours.muted }]}>
        <Tappable
          label={text}
          accessibilityHint="Dismisses this message"
          onPress={dismissNotice}
          style={styles.message}
        >
          <Text variant="supporting" colour="background">
            {text}
          </Text>
        </Tappable>
        {action && (
          <Tappable label={action.label} onPress={act} style={styles.action}>
            <Text variant="button" colour="background" inBar>
              {action.label}
            </Text>
          </Tappable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: space.lg, right: space.lg, pointerEvents: 'box-none' },
  bar: {
    ...contentColumn,
    flexDirection: 'row',
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radius.tile,
    boxShadow: shadow.dialog,
  },
  message: {
    flex: 1,
    justifyContent: 'center',
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
  },
  action: { justifyContent: 'center', paddingHorizontal: space.lg },
});
