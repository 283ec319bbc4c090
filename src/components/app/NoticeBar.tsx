import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Tappable, Text } from '@/components/ui';
import { useApp } from '@/hooks/useApp';
import type { Notice } from '@/store/messageStore';
import { radius, shadow, space, useColours } from '@/theme';

const LEAST_SHOWN_MS = { plain: 3000, withAction: 8000 };
const READING_MS_PER_LETTER = 50;

export function NoticeBar({ notice }: { notice: Notice }) {
  const { messageStore, services } = useApp();
  const { dismissNotice } = messageStore.getState();
  const backgroundColor = useColours().notice;
  const { text, action } = notice;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(notice.text);
    const leastMs = notice.action ? LEAST_SHOWN_MS.withAction : LEAST_SHOWN_MS.plain;
    const shownMs = leastMs + notice.text.length * READING_MS_PER_LETTER;
    return services.clock.schedule(shownMs, dismissNotice);
  }, [notice, dismissNotice, services]);

  function act(): void {
    dismissNotice();
    action?.onPress();
  }

  return (
    <View style={[styles.bar, { backgroundColor }]}>
      <Tappable
        label={text}
        accessibilityHint="Dismisses this message"
        onPress={dismissNotice}
        style={styles.message}
      >
        <Text variant="supporting" colour="onNotice">
          {text}
        </Text>
      </Tappable>
      {action && (
        <Tappable label={action.label} onPress={act} style={styles.action}>
          <Text variant="button" colour="noticeAction" inBar>
            {action.label}
          </Text>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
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
