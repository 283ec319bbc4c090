import { strToU8 } from 'fflate';

export const UNTITLED = 'Scan';

/** File systems allow 255 bytes, and the receiving app may add to the name. */
const MAX_BYTES = 200;
/** What some file system, or Android's parser of file addresses, refuses. */
const FORBIDDEN = /[\p{Cc}\p{Cs}<>"|?*%#^`{}[\]]/gu;
const PATH_SEPARATORS = /[/\\:]/g;
/** These could make a name's ending read backwards. */
const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const RESERVED_ON_WINDOWS = /^(?:con|prn|aux|nul|com\d|lpt\d)(?:\.|$)/i;

function truncate(name: string): string {
  const characters = [...name];
  while (strToU8(characters.join('')).length > MAX_BYTES) characters.pop();
  return characters.join('');
}

/** A name that every phone and computer accepts, as close to the title as it can be. */
export function pdfFileName(title: string): string {
  const cleaned = title
    .replace(DIRECTION_MARKS, '')
    .replace(FORBIDDEN, ' ')
    .replace(PATH_SEPARATORS, '-')
    .replace(/\s+/g, ' ');
  const name = truncate(cleaned).replace(/^[ .-]+|[ .-]+$/g, '') || UNTITLED;
  return RESERVED_ON_WINDOWS.test(name) ? `${UNTITLED} ${name}.pdf` : `${name}.pdf`;
}
