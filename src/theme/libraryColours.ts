/** The dots beside tags' names, in the order they are given out. Each shows on both themes. */
export const TAG_COLOURS = [
  '#3B82F6',
  '#059669',
  '#D97706',
  '#EC4899',
  '#8B5CF6',
  '#0891B2',
  '#EF4444',
  '#65A30D',
];

/** A search match looks marked with a highlighter pen, in both themes. */
export const MATCH_HIGHLIGHT = { backgroundColor: '#FDE68A', color: '#0F172A' };
