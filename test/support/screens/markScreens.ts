import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { pointsOf } from '@/rules/marks/strokes';

import { readExport } from '../pdf/exportedPdf';
import type { TestApp } from '../testApp';
import { tap } from './renderApp';

/** Jest lays nothing out. On this stage a page from `addDocument` is 420 by 594, 12 from the corner. */
export const STAGE = { width: 444, height: 618 };

export async function layOutStage(): Promise<void> {
  const stage = await screen.findByRole('img', { name: /^Page .*(mark|mask)/ });
  await fireEventAsync(stage, 'layout', { nativeEvent: { layout: STAGE } });
}

/** Moves a finger through x, y, x, y..., in points, for the gesture with this test id. */
export async function touch(
  gestureId: string,
  path: number[],
  numberOfPointers = 1,
): Promise<void> {
  // A gesture takes up its latest callbacks a turn after the render.
  await new Promise((resolve) => setImmediate(resolve));
  const points = pointsOf(path);
  const [start] = points;
  const moves = points.map(({ x, y }) => ({
    x,
    y,
    translationX: x - start.x,
    translationY: y - start.y,
    numberOfPointers,
    state: State.ACTIVE,
  }));
  fireGestureHandler(getByGestureTestId(gestureId), moves);
}

/** Taps Share PDF, and reads what reached the share sheet. */
export async function shareAndRead({ services: { sharing } }: TestApp) {
  sharing.sharePdf.mockClear();
  await tap('Share PDF');
  await waitFor(() => expect(sharing.sharePdf).toHaveBeenCalled());
  return readExport(sharing.sharePdf.mock.calls[0][0]);
}
