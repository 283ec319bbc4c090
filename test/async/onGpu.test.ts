import { GpuLostError, onGpu } from '@/async/onGpu';

import { createFakeLifecycle, type FakeLifecycle } from '../fakes/lifecycle';

let lifecycle: FakeLifecycle;

beforeEach(() => {
  lifecycle = createFakeLifecycle();
});

test('work that is done in front gives its result', async () => {
  await expect(onGpu(lifecycle, async () => 'page')).resolves.toBe('page');
});

test('a system prompt over the app does not spoil the work', async () => {
  const drawing = onGpu(lifecycle, async () => 'page');

  lifecycle.enter('inactive');

  await expect(drawing).resolves.toBe('page');
});

test('work is refused if the app left during it, even though it is back', async () => {
  const drawing = onGpu(lifecycle, async () => 'page');

  lifecycle.enter('background');
  lifecycle.enter('active');

  await expect(drawing).rejects.toThrow(GpuLostError);
});

test('work is refused if word of leaving was waiting behind it', async () => {
  const drawing = onGpu(lifecycle, async () => setTimeout(() => lifecycle.enter('background')));

  await expect(drawing).rejects.toThrow(GpuLostError);
});
