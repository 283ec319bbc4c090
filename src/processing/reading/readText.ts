import { addRotations, type Rotation } from '@/model/geometry';
import type { Language } from '@/model/language';
import type { OcrBlock } from '@/model/page';
import { languageOf } from '@/rules/text/scripts';
import { discardFiles } from '@/services/Files';
import type { OcrEngine, RecognisedWord } from '@/services/OcrEngine';
import type { Services } from '@/services/Services';

import { SCRATCH_FOLDER } from '../scratch';
import { isWorthKeeping, readsClearlyBetter, readsWell } from './legibility';
import { isBlank, turnJpeg } from './pageImage';
import { OPPOSITE_TURN, turnByLineDirection, turnWords } from './turns';

type ReadingServices = Pick<Services, 'skia' | 'ocr' | 'cache' | 'newId'>;

export interface PageText<Word = OcrBlock> {
  /** The clockwise turn that makes the page upright. */
  turn: Rotation;
  /** The words, where they lie after that turn. */
  words: Word[];
}

/** The phone's own language is chosen by default, and its engine may not have that one. */
async function readableLanguages(ocr: OcrEngine, chosen: Language[]): Promise<Language[]> {
  const available = await ocr.languages();
  const readable = chosen.filter((language) => available.includes(language));
  return readable.length > 0 ? readable : ['en'];
}

/** One pass of the engine, over the page turned by `rotation`. */
async function readTurnedBy(
  rotation: Rotation,
  { skia, ocr, cache, newId }: ReadingServices,
  jpeg: Uint8Array,
  languages: Language[],
): Promise<PageText<RecognisedWord>> {
  const path = `${SCRATCH_FOLDER}/${newId()}.jpg`;
  try {
    await cache.write(path, turnJpeg(skia, jpeg, rotation));
    const words = await ocr.recognise(cache.uri(path), languages);
    const furtherTurn = turnByLineDirection(words);
    return { turn: addRotations(rotation, furtherTurn), words: turnWords(words, furtherTurn) };
  } finally {
    await discardFiles(cache, [path]);
  }
}

async function readAnyWayUp(services: ReadingServices, jpeg: Uint8Array, languages: Language[]) {
  const first = await readTurnedBy(0, services, jpeg, languages);
  if (readsWell(first.words) || isBlank(services.skia, jpeg)) return first;

  // Even a bad reading mostly finds which way the lines lie, so a half turn is the likeliest cure.
  for (const turn of [180, 90, 270] as const) {
    const other = await readTurnedBy(addRotations(first.turn, turn), services, jpeg, languages);
    if (readsClearlyBetter(other.words, first.words)) return other;
    if (other.turn !== first.turn) continue;
    // The engine saw through our turn, so another would not help. If it even saw through a half
    // turn, it reads at any angle and had the right way up from the start.
    if (turn === 180) return first;
    break;
  }
  return { turn: 0 as const, words: wordsAsThePageLies(first) };
}

/** Reads an evenly lit page, and finds out which way up it is. */
export async function readText(
  services: ReadingServices,
  jpeg: Uint8Array,
  chosenLanguages: Language[],
): Promise<PageText> {
  const languages = await readableLanguages(services.ocr, chosenLanguages);
  const { turn, words } = await readAnyWayUp(services, jpeg, languages);
  const blocks = words
    .filter(isWorthKeeping)
    .map(({ text, box, line }) => ({ text, box, line, lang: languageOf(text, languages) }));
  return { turn, words: blocks };
}

/** For a page that stays as it is, even if that is not upright. */
export function wordsAsThePageLies<Word extends Pick<OcrBlock, 'box'>>(text: PageText<Word>) {
  return turnWords(text.words, OPPOSITE_TURN[text.turn]);
}
