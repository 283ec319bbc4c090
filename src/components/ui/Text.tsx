import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { MAX_TEXT_SCALE, typography, useColours, type ColourName, type TextVariant } from '@/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  colour?: ColourName;
  centred?: boolean;
  /** Text in a header or tool bar follows the system's size only so far. */
  inBar?: boolean;
}

export function Text({
  variant = 'body',
  colour = 'text',
  centred,
  inBar,
  style,
  ...rest
}: TextProps) {
  const colours = useColours();
  return (
    <NativeText
      maxFontSizeMultiplier={inBar ? MAX_TEXT_SCALE.bar : MAX_TEXT_SCALE.content}
      style={[
        typography[variant],
        { color: colours[colour] },
        centred && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}
