/** Marks lie on paper, so their colours are the same in both themes. The keys are spoken names. */
export const INK_COLOURS = {
  Black: '#000000',
  Blue: '#1D4ED8',
  Red: '#DC2626',
  Green: '#15803D',
  White: '#FFFFFF',
};

export const HIGHLIGHT_COLOURS = {
  Yellow: '#FFE600',
  Green: '#4ADE80',
  Blue: '#38BDF8',
  Pink: '#F472B6',
  Orange: '#FB923C',
};

export const MASK_COLOURS = { on: '#000000', off: '#DC2626', drawing: 'rgba(0, 0, 0, 0.6)' };

export const SELECTION_COLOURS = { line: '#3E51FB', rim: '#FFFFFF' };
