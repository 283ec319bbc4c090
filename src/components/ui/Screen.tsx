import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColours, type ColourName } from '@/theme';

interface ScreenProps {
  children: ReactNode;
  /** The system bars to keep clear of. The tab bar sees to the bottom, and a band to the top. */
  clear?: ('top' | 'bottom')[];
  background?: ColourName;
}

/** The root of every screen. It keeps the content clear of notches and the keyboard. */
export function Screen({
  children,
  clear = ['top', 'bottom'],
  background = 'background',
}: ScreenProps) {
  const backgroundColor = useColours()[background];
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: clear.includes('top') ? insets.top : 0,
    paddingBottom: clear.includes('bottom') ? insets.bottom : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor }]}>
      <View style={[styles.fill, padding]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
