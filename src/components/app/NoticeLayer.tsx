import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useNoticeFloor } from '@/components/ui';
import { useApp } from '@/hooks/useApp';
import { space } from '@/theme';

import { NoticeBar } from './NoticeBar';

/** Keeps the notice above the keyboard and the bottom bar, or at the top while a sheet is open. */
export function NoticeLayer() {
  const notice = useStore(useApp().messageStore, (state) => state.notice);
  const floor = useNoticeFloor();
  const { top, bottom } = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.layer}>
      <View style={[styles.column, { marginTop: top, marginBottom: bottom }]}>
        {notice && <NoticeBar notice={notice} />}
        <View style={[styles.floor, { height: floor }]} />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  column: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    pointerEvents: 'box-none',
  },
  floor: { flexShrink: 1, pointerEvents: 'none' },
});
