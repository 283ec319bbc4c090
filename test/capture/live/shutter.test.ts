import { createShutter, type Trigger } from '@/capture/live/shutter';

import { createFakeClock, HOUR } from '../../fakes/clock';

async function shotsFrom(first: Trigger, gapMs: number, second: Trigger): Promise<number> {
  const clock = createFakeClock();
  const shutter = createShutter(clock);
  const shoot = jest.fn(async () => {});

  await shutter.press(first, shoot);
  clock.set(clock.now() + gapMs);
  await shutter.press(second, shoot);
  return shoot.mock.calls.length;
}

test('a double tap takes one photo', async () => {
  expect(await shotsFrom('tap', 150, 'tap')).toBe(1);
});

test('two brisk taps take two photos', async () => {
  expect(await shotsFrom('tap', 400, 'tap')).toBe(2);
});

test('a tap just after auto-capture has fired takes no second photo', async () => {
  expect(await shotsFrom('auto', 500, 'tap')).toBe(1);
});

test('setting the clock back does not jam the shutter', async () => {
  expect(await shotsFrom('tap', -HOUR, 'tap')).toBe(2);
});

test('a press during a slow shot is ignored, not queued', async () => {
  const clock = createFakeClock();
  const shutter = createShutter(clock);
  const second = jest.fn(async () => {});

  await shutter.press('auto', async () => {
    clock.advance(5000);
    await shutter.press('tap', second);
  });

  expect(second).not.toHaveBeenCalled();
});

test('a failed shot leaves the shutter working', async () => {
  const clock = createFakeClock();
  const shutter = createShutter(clock);
  const next = jest.fn(async () => {});
  await expect(shutter.press('tap', () => Promise.reject(new Error('No')))).rejects.toThrow();

  clock.advance(1000);
  await shutter.press('tap', next);

  expect(next).toHaveBeenCalled();
});
