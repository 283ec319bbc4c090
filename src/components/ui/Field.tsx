import type { Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { MAX_TEXT_SCALE, radius, space, TOUCH_TARGET, typography, useColours } from '@/theme';

import { ErrorText } from './ErrorText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface FieldProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  label: string;
  /** For a search field, whose icon and placeholder say what it is. Screen readers still hear it. */
  hideLabel?: boolean;
  icon?: IconName;
  error?: string | null;
  clearable?: boolean;
}

export function Field({ label, hideLabel, icon, error, clearable, ...input }: FieldProps) {
  const colours = useColours();
  const borderColor = error ? colours.danger : colours.muted;

  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text variant="label" colour="secondary">
          {label}
        </Text>
      )}
      <View style={[styles.box, { backgroundColor: colours.surface, borderColor }]}>
        {icon && <Icon name={icon} size={20} colour="muted" />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_TEXT_SCALE.content}
          placeholderTextColor={colours.muted}
          style={[styles.input, { color: colours.text }]}
          {...input}
        />
        {clearable && Boolean(input.value) && (
          <IconButton
            icon="close-circle"
            label="Clear"
            variant="plain"
            onPress={() => input.onChangeText?.('')}
          />
        )}
      </View>
      <ErrorText text={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderWidth: 1,
    borderRadius: radius.tile,
  },
  // No line height: iOS draws a single-line input's text off centre with one.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingVertical: space.md,
    paddingRight: space.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
});
