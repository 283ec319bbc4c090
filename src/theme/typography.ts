import bold from '../../assets/fonts/Inter-Bold.ttf';
import regular from '../../assets/fonts/Inter-Regular.ttf';
import semiBold from '../../assets/fonts/Inter-SemiBold.ttf';

export const FONT_FILES = {
  'Inter-Regular': regular,
  'Inter-SemiBold': semiBold,
  'Inter-Bold': bold,
};

function style(fontFamily: keyof typeof FONT_FILES, fontSize: number, lineHeight: number) {
  return { fontFamily, fontSize, lineHeight };
}

export const typography = {
  hero: style('Inter-Bold', 32, 40),
  tabTitle: style('Inter-Bold', 28, 36),
  bandTitle: style('Inter-Bold', 22, 28),
  dialogTitle: style('Inter-Bold', 20, 26),
  barTitle: style('Inter-SemiBold', 18, 24),
  button: style('Inter-SemiBold', 16, 22),
  body: style('Inter-Regular', 16, 23),
  rowTitle: style('Inter-SemiBold', 15, 20),
  label: style('Inter-SemiBold', 14, 19),
  supporting: style('Inter-Regular', 14, 19),
  caption: style('Inter-Regular', 12, 16),
  badge: style('Inter-SemiBold', 12, 16),
};
export type TextVariant = keyof typeof typography;

/** How far text follows the system's size. Bars have a fixed share of the screen, so grow less. */
export const MAX_TEXT_SCALE = { content: 2, bar: 1.3 };
