import { coalesce } from '@/async/coalesce';

test('many requests during a run cause one more run', async () => {
  let runs = 0;
  const request = coalesce(async () => {
    runs++;
    if (runs === 1) [1, 2, 3].forEach(() => request());
  });

  await request();

  expect(runs).toBe(2);
});

test('a failed run does not block the next', async () => {
  const task = jest.fn().mockRejectedValueOnce(new Error('failed'));
  const request = coalesce(task);
  await request().catch(() => {});

  await request();

  expect(task).toHaveBeenCalledTimes(2);
});
