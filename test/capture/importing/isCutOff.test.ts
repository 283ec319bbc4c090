import { isCutOff } from '@/capture/importing/isCutOff';

const hex = (digits: string) => Buffer.from(digits.replaceAll(' ', ''), 'hex');
const file = (...parts: (string | Buffer)[]) =>
  Buffer.concat(parts.map((part) => Buffer.from(part)));

const THUMBNAIL_SEGMENT = hex('ffe1 0008 ffd8 0102 ffd9');

/** The bare structure of each format, around a few bytes of picture. */
const FILES = {
  JPEG: file(hex('ffd8'), THUMBNAIL_SEGMENT, hex('ffda 0002 01d9 ff00 0304 ffd9')),
  PNG: file(hex('89504e470d0a1a0a 00000002'), 'IDAT', hex('0102 00000000 00000000'), 'IEND'),
  WebP: file('RIFF', hex('0c000000'), 'WEBP', 'VP8 ', hex('01020304')),
  HEIC: file(hex('0000000c'), 'ftypheic', hex('0000000c'), 'mdat', hex('01020304')),
  'HEIC with a long box': file(
    hex('0000000c'),
    'ftypheic',
    hex('00000001'),
    'mdat',
    hex('00000000 00000012 0102'),
  ),
};
const SIGNATURE_LENGTH = 12;

describe.each(Object.entries(FILES))('a %s', (_format, whole) => {
  test('is whole as it was saved', () => {
    expect(isCutOff(whole)).toBe(false);
  });

  test('is whole with other data after the picture, as a motion photo has', () => {
    expect(isCutOff(file(whole, 'and a short video'))).toBe(false);
  });

  test('is cut off wherever it ends early', () => {
    for (let length = SIGNATURE_LENGTH; length < whole.length; length++) {
      expect(isCutOff(whole.subarray(0, length))).toBe(true);
    }
  });
});
