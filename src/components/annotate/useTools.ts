import { useState } from 'react';

import { HIGHLIGHT_COLOURS, INK_COLOURS } from '@/theme/marks';

export interface Brush {
  kind: 'highlight' | 'ink';
  color: string;
  strokeWidth: number;
}

export type Tool = Brush['kind'] | 'move';
export type Tools = ReturnType<typeof useTools>;

/** Widths are shares of the page's width. The broadest pen blacks out a line of print. */
export const BRUSH_CHOICES = {
  highlight: { colours: HIGHLIGHT_COLOURS, widths: { Fine: 0.016, Medium: 0.026, Broad: 0.04 } },
  ink: { colours: INK_COLOURS, widths: { Fine: 0.002, Medium: 0.005, Bold: 0.011, Broad: 0.028 } },
};

const FIRST_BRUSHES: Record<Brush['kind'], Brush> = {
  highlight: {
    kind: 'highlight',
    color: HIGHLIGHT_COLOURS.Yellow,
    strokeWidth: BRUSH_CHOICES.highlight.widths.Medium,
  },
  ink: { kind: 'ink', color: INK_COLOURS.Black, strokeWidth: BRUSH_CHOICES.ink.widths.Medium },
};

/** The tool in hand. The pen and the highlighter each remember their colour and width. */
export function useTools() {
  const [tool, setTool] = useState<Tool>('ink');
  const [brushes, setBrushes] = useState(FIRST_BRUSHES);
  return {
    tool,
    setTool,
    brush: tool === 'move' ? null : brushes[tool],
    setBrush: (brush: Brush) => setBrushes({ ...brushes, [brush.kind]: brush }),
  };
}
