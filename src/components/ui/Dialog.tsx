import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radius, shadow, space, useColours } from '@/theme';

import { Button, type ButtonProps } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface DialogProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** Shown for as long as it is mounted. A stray tap outside does not close it and lose typed text. */
export function Dialog({ title, onClose, children }: DialogProps) {
  const { card } = useColours();
  return (
    <Overlay title={title} placement="center" onClose={onClose}>
      <View role="dialog" style={[styles.dialog, { backgroundColor: card }]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.body}
        >
          <Text variant="dialogTitle" role="heading" inBar>
            {title}
          </Text>
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

interface DialogButtonsProps {
  cancelLabel?: string;
  onCancel(): void;
  confirm: Omit<ButtonProps, 'style'>;
}

/** Side by side, or stacked when their labels need the room. */
export function DialogButtons({ cancelLabel = 'Cancel', onCancel, confirm }: DialogButtonsProps) {
  return (
    <View style={styles.buttons}>
      <Button label={cancelLabel} variant="surface" onPress={onCancel} style={styles.button} />
      <Button {...confirm} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    alignSelf: 'center',
    width: 340,
    maxWidth: '92%',
    marginBottom: space.xxxl,
    borderRadius: radius.card,
    boxShadow: shadow.dialog,
  },
  body: { gap: space.md, padding: space.xl },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md, marginTop: space.sm },
  button: { flexGrow: 1, minWidth: '46%', maxWidth: '100%' },
});
