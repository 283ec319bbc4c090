import Ionicons from '@expo/vector-icons/Ionicons';

import { useColours, type ColourName } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: ColourName;
}

/** Hidden from screen readers: whatever holds the icon carries the label. */
export function Icon({ name, size = 22, colour = 'text' }: IconProps) {
  return <Ionicons name={name} size={size} color={useColours()[colour]} aria-hidden />;
}
