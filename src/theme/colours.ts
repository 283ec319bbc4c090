/** The same in both themes: the blue band, the Pro badge, and the dark stage that pages lie on. */
const fixed = {
  band: '#3E51FB',
  onBand: '#FFFFFF',
  bandTile: 'rgba(15, 23, 42, 0.22)',
  pro: '#FF7A00',
  onPro: '#0F172A',
  stage: '#0A0A0C',
  onStage: '#FFFFFF',
  stageTile: 'rgba(15, 23, 42, 0.78)',
  stageDim: 'rgba(0, 0, 0, 0.45)',
  outline: '#34D399',
  outlineSeeking: '#FBBF24',
  paper: '#FFFFFF',
  ink: '#0F172A',
};

export const lightColours = {
  ...fixed,
  background: '#FFFFFF',
  surface: '#F8FAFC',
  inset: '#F1F5F9',
  card: '#FFFFFF',
  divider: '#E2E8F0',
  scrim: 'rgba(0, 0, 0, 0.5)',
  text: '#0F172A',
  secondary: '#475569',
  muted: '#5F6F85',
  primary: '#3E51FB',
  primaryTint: '#F0F1FF',
  onPrimary: '#FFFFFF',
  danger: '#B91C1C',
  dangerTint: '#FEF2F2',
  onDanger: '#FFFFFF',
  warning: '#B45309',
  warningTint: '#FFFBEB',
  success: '#047857',
};

export type Colours = typeof lightColours;
export type ColourName = keyof Colours;

export const darkColours: Colours = {
  ...fixed,
  background: '#0F172A',
  surface: '#1E293B',
  inset: '#334155',
  card: '#1E293B',
  divider: '#334155',
  scrim: 'rgba(0, 0, 0, 0.7)',
  text: '#F1F5F9',
  secondary: '#CBD5E1',
  muted: '#A3B1C4',
  primary: '#60A5FA',
  primaryTint: '#213552',
  onPrimary: '#0F172A',
  danger: '#FCA5A5',
  dangerTint: '#3F2333',
  onDanger: '#0F172A',
  warning: '#F59E0B',
  warningTint: '#362F27',
  success: '#34D399',
};
