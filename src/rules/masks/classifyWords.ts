import type { MaskKind } from '@/model/mask';

import { findSensitiveSpans } from './patterns';
import { plainText } from '../text/plainText';

export interface SpacedWord {
  text: string;
  /** What parts it from the word before: a space, a wide gap or a line break. */
  gap: ' ' | '\t' | '\n';
}

/** For each word, the kind of sensitive number that it is part of, if any. */
export function classifyWords(words: SpacedWord[]): (MaskKind | null)[] {
  let text = '';
  const places = words.map((word) => {
    const start = text.length + word.gap.length;
    text += word.gap + plainText(word.text);
    return { start, end: text.length };
  });

  const spans = findSensitiveSpans(text);
  return places.map(
    ({ start, end }) => spans.find((span) => span.start < end && start < span.end)?.kind ?? null,
  );
}
