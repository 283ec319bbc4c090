import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '@/hooks/navigation';
import { contentColumn, space, TOUCH_TARGET, useColours } from '@/theme';

import { Button, type ButtonProps } from './Button';
import { IconButton } from './IconButton';
import { LightStatusBar } from './LightStatusBar';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** The blue band that runs under the status bar. Its screen must not clear the top. */
export function BandHeader({ children }: { children: ReactNode }) {
  const { band } = useColours();
  const { top } = useSafeAreaInsets();
  return (
    <View style={{ backgroundColor: band, paddingTop: top }}>
      <LightStatusBar />
      <View style={styles.band}>{children}</View>
    </View>
  );
}

/** A tab's title. Children are its buttons. */
export function LargeHeader({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View style={[styles.bar, styles.large]}>
      <Text variant="tabTitle" role="heading" inBar style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

function BarTitle({ title }: { title: string }) {
  return (
    <Text variant="barTitle" role="heading" numberOfLines={1} inBar centred>
      {title}
    </Text>
  );
}

interface DetailHeaderProps {
  title: string;
  onTitlePress?(): void;
  children?: ReactNode;
}

/** Back, a centred title, and children as buttons on the right. */
export function DetailHeader({ title, onTitlePress, children }: DetailHeaderProps) {
  return (
    <View style={styles.bar}>
      <IconButton icon="chevron-back" label="Back" onPress={goBack} />
      {onTitlePress ? (
        <Tappable label={title} onPress={onTitlePress} style={styles.title}>
          <BarTitle title={title} />
        </Tappable>
      ) : (
        <View style={styles.title}>
          <BarTitle title={title} />
        </View>
      )}
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

interface EditorHeaderProps {
  title: string;
  onClose(): void;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'busy' | 'disabled'>;
  /** Stands where the action would. */
  children?: ReactNode;
}

/** Close, a title, and the button that keeps the work. */
export function EditorHeader({ title, onClose, action, children }: EditorHeaderProps) {
  return (
    <View style={styles.bar}>
      <IconButton icon="close" label="Close" onPress={onClose} />
      <Text variant="barTitle" role="heading" inBar centred style={styles.title}>
        {title}
      </Text>
      <View style={styles.buttons}>{action ? <Button compact {...action} /> : children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { ...contentColumn, gap: space.md, padding: space.lg, paddingTop: space.md },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  large: { ...contentColumn, minHeight: 68, paddingTop: space.lg },
  title: { flex: 1, justifyContent: 'center' },
  buttons: { flexDirection: 'row', gap: space.sm, minWidth: TOUCH_TARGET },
});
