import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { joinWords } from '@/rules/text/textLines';
import { wordsOfLines, type RecognisedLine } from '@/services/ocr/recognisedLines';
import { TESSERACT_CODES } from '@/services/ocr/tesseract';
import { visionLanguages, visionTags } from '@/services/ocr/vision';

import { layOutWords } from '../support/words';

/** A line as an engine reports it: its whole text, and the pieces it cut that into. */
function lineOf(text: string, pieces = text): RecognisedLine {
  return { text, words: layOutWords(pieces) };
}

const textsOf = (line: RecognisedLine) => wordsOfLines([line]).map((word) => word.text);

describe('an engine’s lines', () => {
  test('become a text with the same lines', () => {
    const words = wordsOfLines([lineOf('Total due'), lineOf('Thank you')]);

    expect(joinWords(words)).toBe('Total due\nThank you');
  });

  test('have Korean syllables joined into the printed words', () => {
    expect(textsOf(lineOf('임차인은 매월', '임 차 인 은 매 월'))).toEqual(['임차인은', '매월']);
  });

  test('give a joined word the box around its pieces', () => {
    const line = lineOf('매월', '매 월');
    const [first, second] = line.words.map((piece) => piece.box);

    const [{ box }] = wordsOfLines([line]);

    expect([box.x, box.x + box.w]).toEqual([first.x, expect.closeTo(second.x + second.w, 6)]);
  });

  test('give Japanese back without spaces, so that a phrase can be found', () => {
    const sentence = '借主は毎月一日に家賃を支払う。';

    expect(joinWords(wordsOfLines([lineOf(sentence, [...sentence].join(' '))]))).toBe(sentence);
  });

  test('lose the unseen marks around a Latin word amid Arabic', () => {
    expect(textsOf(lineOf('رقم \u200eIBAN\u200f'))).toEqual(['رقم', 'IBAN']);
  });
});

describe('Vision', () => {
  const SUPPORTED = ['en-US', 'de-DE', 'zh-Hans', 'zh-Hant', 'uk-UA', 'ars-SA'];

  test('offers the shipped languages that this version of iOS has', () => {
    expect(visionLanguages(SUPPORTED)).toEqual(['en', 'de', 'zh']);
  });

  test('is given other scripts first and English last', () => {
    const tags = visionTags(['en', 'de', 'zh'], SUPPORTED);

    expect(tags).toEqual(['zh-Hans', 'zh-Hant', 'de-DE', 'en-US']);
  });
});

test('Android ships a file for each language, their licence, and nothing else', () => {
  const assets = join(__dirname, '../../modules/text-recognition/android/src/main/assets/tessdata');
  const languageFiles = Object.values(TESSERACT_CODES).map((code) => `${code}.traineddata`);

  expect(readdirSync(assets).sort()).toEqual(['LICENSE.txt', ...languageFiles].sort());
});
