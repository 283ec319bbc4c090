import { use, useId, useLayoutEffect, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBackButton } from '@/hooks/useBackButton';
import { space, useColours } from '@/theme';

import { useIsConcealed } from './Concealable';
import { useKeepNoticesAbove } from './NoticeFloor';
import { SetLayerContext } from './OverlayHost';

interface OverlayProps {
  /** A screen reader says this as the overlay appears. */
  title: string;
  placement: 'center' | 'flex-end';
  /** For Android's back button and VoiceOver's escape. */
  onClose(): void;
  onTapOutside?(): void;
  children: ReactNode;
}

const FADE_IN = FadeIn.duration(150);

/**
 * Shows its children over a scrim for as long as it is mounted. They are rendered by OverlayHost,
 * so they see the app's contexts but not their screen's, and a text field's state belongs in them.
 */
export function Overlay({ title, placement, onClose, onTapOutside, children }: OverlayProps) {
  const id = useId();
  const setLayer = use(SetLayerContext);
  const concealed = useIsConcealed();
  const { scrim } = useColours();
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  useKeepNoticesAbove(concealed ? 0 : height);
  useBackButton(onClose, !concealed);
  useAnnouncement(concealed ? null : title);

  // KeyboardAvoidingView overlooks a keyboard that was up before it, which would hide a sheet.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  const content = (
    <Animated.View entering={FADE_IN} onAccessibilityEscape={onClose} style={styles.fill}>
      <Pressable
        aria-hidden
        onPress={onTapOutside}
        style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.passThrough}>
        <View
          style={[styles.passThrough, { justifyContent: placement, marginTop: top + space.lg }]}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </Animated.View>
  );

  useLayoutEffect(() => setLayer(id, { content, concealed }));
  useLayoutEffect(() => () => setLayer(id, null), [id, setLayer]);
  return null;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  passThrough: { flex: 1, pointerEvents: 'box-none' },
});
