import { darkColours, lightColours, type ColourName } from '@/theme/colours';

const WCAG_AA = 4.5;

const PLAIN: ColourName[] = ['background', 'surface', 'card'];

/** Each colour of text, with the grounds that it is written on. */
const GROUNDS: Partial<Record<ColourName, ColourName[]>> = {
  text: [...PLAIN, 'inset', 'primaryTint', 'warningTint', 'dangerTint'],
  secondary: [...PLAIN, 'inset'],
  muted: PLAIN,
  primary: [...PLAIN, 'primaryTint', 'warningTint'],
  danger: [...PLAIN, 'dangerTint'],
  warning: PLAIN,
  onPrimary: ['primary'],
  onDanger: ['danger'],
  onBand: ['band'],
  onPro: ['pro'],
  onStage: ['stage'],
  onNotice: ['notice'],
  noticeAction: ['notice'],
  ink: ['paper', 'outlineSeeking'],
};

/** WCAG 2's relative luminance. */
function luminance(hex: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one: string, other: string): number {
  const lights = [luminance(one) + 0.05, luminance(other) + 0.05];
  return Math.max(...lights) / Math.min(...lights);
}

test.each([
  ['light', lightColours],
  ['dark', darkColours],
])('in the %s theme, all text stands out from its ground', (_theme, colours) => {
  const tooFaint = Object.entries(GROUNDS).flatMap(([text, grounds]) =>
    grounds
      .filter((ground) => contrast(colours[text], colours[ground]) < WCAG_AA)
      .map((ground) => `${text} on ${ground}`),
  );

  expect(tooFaint).toEqual([]);
});
