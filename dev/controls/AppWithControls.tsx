import { App } from '@/App';
import { Button, Icon, Text } from '@/components/ui';
import { lightColours, radius, space } from '@/theme';
import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { BillingControls } from './BillingControls';
import { ClockControls } from './ClockControls';
import { CloudControls } from './CloudControls';
import type { DevServices } from './devServices';

/** The app, with a handle at the screen's left edge that opens the dev controls. */
export function AppWithControls({ services }: { services: DevServices }) {
  const [open, setOpen] = useState(false);

  return (
    <View style={styles.fill}>
      <App services={services} />
      <Pressable
        role="button"
        aria-label="Dev controls"
        onPress={() => setOpen(true)}
        style={styles.handle}
      >
        <Icon name="build" size={10} colour="onPro" />
      </Pressable>
      {open && (
        <ScrollView style={styles.panel} contentContainerStyle={styles.controls}>
          <Text variant="tabTitle">Dev controls</Text>
          <BillingControls billing={services.billing} />
          <ClockControls clock={services.clock} />
          <CloudControls cloud={services.syncStore} />
          <Button label="Back to the app" onPress={() => setOpen(false)} />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  handle: {
    position: 'absolute',
    top: '58%',
    paddingVertical: space.lg,
    paddingHorizontal: 2,
    borderTopRightRadius: radius.thumbnail,
    borderBottomRightRadius: radius.thumbnail,
    backgroundColor: lightColours.pro,
  },
  panel: { ...StyleSheet.absoluteFill, backgroundColor: lightColours.background },
  controls: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: 2 * space.xxxl },
});
