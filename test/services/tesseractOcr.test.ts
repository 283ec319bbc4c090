import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { joinWords } from '@/rules/text/textLines';

import { createNodeOcr } from '../../dev/node/ocr';

const ocr = createNodeOcr();
afterAll(() => ocr.close());

test.each([
  ['ru', 'Договор аренды квартиры'],
  ['ar', 'عقد إيجار شقة سكنية'],
  ['hi', 'मकान किराया समझौता'],
  ['ja', '借主は毎月一日に家賃を支払うものとします。'],
  ['ko', '계약 기간은 서명한 날부터 일 년입니다'],
  ['zh', '合同期限为自签字之日起一年。'],
] as const)('a line printed in %s is read word for word', async (language, line) => {
  const image = pathToFileURL(join(__dirname, `printed/${language}.png`)).href;

  const words = await ocr.recognise(image, [language]);

  expect(joinWords(words).split('\n')).toContain(line);
});
