import type { Box } from '@/model/geometry';
import type { Language } from '@/model/language';

export interface RecognisedWord {
  text: string;
  box: Box;
  /** Words on one printed line share this number. */
  line: number;
  /** From 0 to 1. */
  confidence: number;
}

/** Text recognition on the device. */
export interface OcrEngine {
  /** The shipped languages that this device can read. */
  languages(): Promise<Language[]>;
  /** The words of one image, in reading order. */
  recognise(imageUri: string, languages: Language[]): Promise<RecognisedWord[]>;
}
