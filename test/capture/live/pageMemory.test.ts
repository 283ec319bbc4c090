import { mapInk } from '@/capture/ink/inkMap';
import { rememberPage } from '@/capture/live/pageMemory';

import { frameOf, lyingOn, ON_DESK } from '../../support/live/scenes';
import { typedSheet } from '../../support/live/sheets';

test('a page is still recognised after the memory has followed a wrong outline', () => {
  const { grey } = frameOf({ sheet: typedSheet(1) });
  const page = mapInk(grey, ON_DESK);
  const memory = rememberPage(page);

  memory.follow(mapInk(grey, lyingOn({ x: 0.13, y: 0.1, w: 0.5, h: 0.6 })));

  expect([memory.recognise(page, 0), memory.recognise(page, 0)]).toEqual(['unsure', 'same']);
});
