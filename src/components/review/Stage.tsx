import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import type { Size } from '@/model/geometry';
import { useColours } from '@/theme';

interface StageProps {
  /** Kept free on every side. */
  margin: number;
  children(room: Size): ReactNode;
}

/** The dark area that takes up the screen's spare height, and centres a page in it. */
export function Stage({ margin, children }: StageProps) {
  const backgroundColor = useColours().stage;
  const [room, setRoom] = useState<Size>({ width: 0, height: 0 });

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const inner = (length: number) => Math.max(0, length - 2 * margin);
    setRoom({ width: inner(layout.width), height: inner(layout.height) });
  }

  return (
    <View onLayout={measure} style={[styles.stage, { backgroundColor }]}>
      {children(room)}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
