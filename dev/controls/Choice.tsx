import { Chip, SectionTitle } from '@/components/ui';
import { space } from '@/theme';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

interface ChoiceProps<Value> {
  title: string;
  /** Each value under its label. */
  options: Record<string, Value>;
  initial: Value;
  onChange(value: Value): void;
}

/** One dev control. */
export function Choice<Value>({ title, options, initial, onChange }: ChoiceProps<Value>) {
  const [chosen, setChosen] = useState(initial);

  function choose(value: Value): void {
    setChosen(value);
    onChange(value);
  }

  return (
    <View>
      <SectionTitle>{title}</SectionTitle>
      <View style={styles.chips}>
        {Object.entries(options).map(([label, value]) => (
          <Chip
            key={label}
            label={label}
            selected={value === chosen}
            onPress={() => choose(value)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
