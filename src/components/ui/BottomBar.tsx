import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useKeepNoticesAbove } from './NoticeFloor';

interface BottomBarProps {
  /** Room above the bar that notices leave free too. */
  headroom?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Holds all the controls at the foot of a screen, so that notices appear above them. */
export function BottomBar({ headroom = 0, style, children }: BottomBarProps) {
  const [height, setHeight] = useState(0);
  useKeepNoticesAbove(useIsFocused() ? height + headroom : 0);

  return (
    <View style={style} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {children}
    </View>
  );
}
