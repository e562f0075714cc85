import fc from 'fast-check';
import { createFakeNotificationScheduler } from '../../../dev/standIns/notifications';
import { extendTimer, pauseTimer } from '../../../src/services/timers/timer';
import { syncTimerNotifications } from '../../../src/services/timers/timerNotifications';
import { buildTimer } from '../../support/timerFactories';

afterEach(() => jest.restoreAllMocks());

async function scheduleTimer() {
  const scheduler = createFakeNotificationScheduler();
  const timer = buildTimer();
  await syncTimerNotifications(scheduler, [timer]);
  return { scheduler, timer };
}

it('schedules a notification that names the recipe and the step', async () => {
  const { scheduler, timer } = await scheduleTimer();

  expect(scheduler.store.getState().notifications).toMatchObject([
    {
      title: 'Time’s up: Step 2 · Pancakes',
      body: 'Fry for 3 minutes.',
      triggerAt: timer.endsAt,
      target: { recipeId: timer.recipeId, timerId: timer.id },
    },
  ]);
});

it('removes the notification of a paused timer', async () => {
  const { scheduler, timer } = await scheduleTimer();

  await syncTimerNotifications(scheduler, [pauseTimer(timer, Date.now())]);

  expect(await scheduler.listNotificationIds()).toEqual([]);
});

it('replaces the notification of an extended timer', async () => {
  const { scheduler, timer } = await scheduleTimer();

  await syncTimerNotifications(scheduler, [extendTimer(timer, Date.now())]);

  expect(scheduler.store.getState().notifications).toMatchObject([
    { triggerAt: timer.endsAt + 60_000 },
  ]);
});

it('keeps the delivered notification of a finished timer', async () => {
  const { scheduler, timer } = await scheduleTimer();
  jest.spyOn(Date, 'now').mockReturnValue(timer.endsAt);

  await syncTimerNotifications(scheduler, [timer]);

  expect(scheduler.listDeliveredNotifications()).toHaveLength(1);
});

it('schedules nothing for a timer that has already finished', async () => {
  const scheduler = createFakeNotificationScheduler();

  await syncTimerNotifications(scheduler, [buildTimer({ endsAt: Date.now() - 1 })]);

  expect(await scheduler.listNotificationIds()).toEqual([]);
});

it('leaves the notifications of the last call, in whatever order the system calls complete', async () => {
  const timerListsArbitrary = fc.array(fc.subarray([buildTimer(), buildTimer(), buildTimer()]), {
    minLength: 2,
  });

  await fc.assert(
    fc.asyncProperty(fc.scheduler(), timerListsArbitrary, async (taskScheduler, timerLists) => {
      const scheduler = createFakeNotificationScheduler();
      const delayCall = (call) => (argument) =>
        taskScheduler.schedule(Promise.resolve(argument)).then(call);
      scheduler.scheduleNotification = delayCall(scheduler.scheduleNotification);
      scheduler.removeNotification = delayCall(scheduler.removeNotification);

      await taskScheduler.waitFor(
        Promise.all(timerLists.map((timers) => syncTimerNotifications(scheduler, timers)))
      );

      const timerIds = scheduler.store.getState().notifications.map(({ target }) => target.timerId);
      const expectedIds = timerLists.at(-1)!.map(({ id }) => id);
      expect(timerIds.sort()).toEqual(expectedIds.sort());
    })
  );
});
