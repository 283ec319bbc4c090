import { StyleSheet, Switch, View } from 'react-native';

import { useColours } from '@/theme';

import { Row, type RowContent } from './Row';

interface SwitchRowProps extends RowContent {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the control, so the switch itself only shows the state. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
  const colours = useColours();
  const shown = (
    <View aria-hidden style={styles.untouchable}>
      <Switch
        value={value}
        trackColor={{ true: colours.band, false: colours.muted }}
        thumbColor={colours.onBand}
      />
    </View>
  );
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      accessory={shown}
    />
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
