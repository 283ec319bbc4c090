import type { Rotation } from '@/model/geometry';
import type { Language } from '@/model/language';
import type { OcrBlock } from '@/model/page';
import { languageOf } from '@/rules/scripts';
import type { Services } from '@/services/Services';

import { SCRATCH_FOLDER } from '../scratch';
import { discardFiles } from '../storeFiles';
import { OPPOSITE_TURN, turnBox, turnByLineDirection } from './turns';

export interface PageText {
  /** The clockwise turn that makes the page upright. */
  turn: Rotation;
  /** The words, where they lie after that turn. */
  words: OcrBlock[];
}

export async function readText(
  { ocr, cache, newId }: Pick<Services, 'skia' | 'ocr' | 'cache' | 'newId'>,
  evenlyLit: Uint8Array,
  languages: Language[],
): Promise<PageText> {
  const path = `${SCRATCH_FOLDER}/${newId()}.jpg`;
  try {
    await cache.write(path, evenlyLit);
    const found = await ocr.recognise(cache.uri(path), languages);
    const turn = turnByLineDirection(found);
    const words = found.map(({ text, line, box }) => ({
      text,
      line,
      box: turnBox(box, turn),
      lang: languageOf(text, languages),
    }));
    return { turn, words };
  } finally {
    await discardFiles(cache, [path]);
  }
}

/** For a page that stays as it is, even if that is not upright. */
export function wordsAsThePageLies({ turn, words }: PageText): OcrBlock[] {
  return words.map((word) => ({ ...word, box: turnBox(word.box, OPPOSITE_TURN[turn]) }));
}
