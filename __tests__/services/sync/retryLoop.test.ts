import { createRetryLoop } from '../../../src/services/sync/retryLoop';

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

it('merges the requests made during a run into one more run', async () => {
  const startTimes: number[] = [];
  const loop = createRetryLoop(() => {
    startTimes.push(Date.now());
    return new Promise((resolve) => setTimeout(resolve, 100));
  });

  for (let index = 0; index < 4; index += 1) {
    void loop.runTask();
    await jest.advanceTimersByTimeAsync(10);
  }
  await jest.runAllTimersAsync();

  expect(startTimes).toEqual([0, 100]);
});

it('doubles the delay after each failure, up to a minute', async () => {
  const startSeconds: number[] = [];
  const loop = createRetryLoop(async () => {
    startSeconds.push(Date.now() / 1000);
    throw new Error('The task failed.');
  });

  await loop.runTask();
  await jest.advanceTimersByTimeAsync(200_000);

  expect(startSeconds).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
});

it('stops retrying after a success', async () => {
  const task = jest.fn().mockRejectedValueOnce(new Error('The task failed.'));

  await createRetryLoop(task).runTask();
  await jest.advanceTimersByTimeAsync(200_000);

  expect(task).toHaveBeenCalledTimes(2);
});

it('runs nothing after it is stopped', async () => {
  const task = jest.fn().mockRejectedValue(new Error('The task failed.'));
  const loop = createRetryLoop(task);
  await loop.runTask();

  loop.stop();
  await loop.runTask();
  await jest.advanceTimersByTimeAsync(200_000);

  expect(task).toHaveBeenCalledTimes(1);
});
