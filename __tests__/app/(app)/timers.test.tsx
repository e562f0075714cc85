import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { loadSetting, saveSetting } from '../../../src/services/database/settingsRepository';
import { MAX_TIMER_COUNT } from '../../../src/services/timers/timer';
import { syncTimerNotifications } from '../../../src/services/timers/timerNotifications';
import { buildRecipe } from '../../support/factories';
import { pressButton } from '../../support/interactions';
import { flushAsyncWork, renderApp } from '../../support/renderApp';
import { setAppState } from '../../support/setAppState';
import { buildTimer } from '../../support/timerFactories';

jest.mock('expo-keep-awake');

const recipe = buildRecipe();
const recipeUrl = `/recipe/${recipe.id}`;

async function renderTimers({
  url = '/timers',
  timers = [buildTimer({ recipeId: recipe.id })],
  ...schedulerState
} = {}) {
  const { services, database } = await renderApp({
    url,
    recipes: [recipe],
    async prepare(context) {
      context.services.notificationScheduler.store.setState({
        permission: 'granted',
        ...schedulerState,
      });
      await saveSetting(context.database, 'timers', { timers });
    },
  });
  return {
    ...services,
    database,
    listNotifications: () => services.notificationScheduler.store.getState().notifications,
    isAlarmRinging: () => services.alarm.store.getState().isRinging,
  };
}

async function pressTimedStep() {
  fireEvent.press(screen.getByText('Fry for 3 minutes.'));
  await flushAsyncWork();
}

function advanceSeconds(seconds: number) {
  jest.setSystemTime(Date.now() + (seconds - 1) * 1000);
  return act(() => jest.advanceTimersByTimeAsync(1000));
}

describe('starting', () => {
  it('starts and stores a timer when a timed step is tapped', async () => {
    const { database } = await renderTimers({ url: recipeUrl, timers: [] });

    await pressTimedStep();

    expect(screen.getByRole('timer')).toHaveAccessibleName('3:00');
    expect(await loadSetting(database, 'timers')).toMatchObject({
      timers: [{ endsAt: Date.now() + 180_000 }],
    });
  });

  it('opens Timers when the chip is tapped', async () => {
    await renderTimers({ url: recipeUrl, timers: [] });

    await pressButton('Start 3 min timer');

    expect(screen).toHavePathname('/timers');
    expect(screen.getByText('Step 2 · Pancakes')).toBeOnTheScreen();
  });

  it('schedules one notification for rapid taps before the permission is granted', async () => {
    const { listNotifications } = await renderTimers({
      url: recipeUrl,
      timers: [],
      permission: 'undetermined',
    });
    const step = screen.getByText('Fry for 3 minutes.');

    act(() => {
      fireEvent.press(step);
      fireEvent.press(step);
    });
    await flushAsyncWork();

    expect(screen.queryByText('+1')).toBeNull();
    expect(listNotifications()).toHaveLength(1);
  });

  it('does not restart a running timer on a second tap', async () => {
    await renderTimers({ url: recipeUrl, timers: [] });
    await pressTimedStep();
    await advanceSeconds(30);

    await pressButton('2:30 left');

    expect(screen.getByRole('timer')).toHaveAccessibleName('2:30');
  });

  it('rejects a timer over the limit', async () => {
    const timers = Array.from({ length: MAX_TIMER_COUNT }, () => buildTimer());
    const { listNotifications } = await renderTimers({ url: recipeUrl, timers });

    await pressButton('Start 3 min timer');

    expect(screen.getByText(/20 timers at once/)).toBeOnTheScreen();
    expect(listNotifications()).toHaveLength(MAX_TIMER_COUNT);
  });

  it('warns if the notification cannot be scheduled', async () => {
    const { notificationScheduler } = await renderTimers({ url: recipeUrl, timers: [] });
    jest.spyOn(notificationScheduler, 'scheduleNotification').mockRejectedValue(new Error());

    await pressButton('Start 3 min timer');

    expect(screen.getByText(/Keep Tellspoon open/)).toBeOnTheScreen();
  });
});

describe('controls', () => {
  it.each(['Pause', 'Cancel'])('never rings after %s', async (action) => {
    const { isAlarmRinging, listNotifications } = await renderTimers();

    await pressButton(`${action} timer, Step 2 · Pancakes`);
    await advanceSeconds(200);

    expect(listNotifications()).toEqual([]);
    expect(isAlarmRinging()).toBe(false);
  });

  it('schedules the remaining time on Resume', async () => {
    const { listNotifications } = await renderTimers({
      timers: [buildTimer({ pausedRemainingMs: 45_000 })],
    });

    await pressButton(/Resume timer/);

    expect(listNotifications()).toMatchObject([{ triggerAt: Date.now() + 45_000 }]);
  });

  it('adds a minute', async () => {
    await renderTimers({ timers: [buildTimer({ pausedRemainingMs: 45_000 })] });

    await pressButton(/Add 1 minute/);

    expect(screen.getByRole('timer')).toHaveAccessibleName('1:45');
  });

  it('restores a cancelled timer on Undo', async () => {
    const timer = buildTimer();
    const { listNotifications } = await renderTimers({ timers: [timer] });
    await pressButton(/Cancel timer/);
    expect(screen.getByText('No timers running')).toBeOnTheScreen();

    await pressButton('Undo');

    expect(listNotifications()).toMatchObject([{ triggerAt: timer.endsAt }]);
  });

  it('shows the next timer to end, and the number of others, on another screen', async () => {
    const riceTimer = buildTimer({ label: 'Step 1 · Rice', endsAt: Date.now() + 60_000 });

    await renderTimers({ url: '/search', timers: [buildTimer(), riceTimer, buildTimer()] });

    expect(screen.getByRole('button', { name: /Open timers/ })).toHaveTextContent(/Rice.*\+2/);
  });
});

describe('alarm', () => {
  it.each(['granted', 'inexact', 'denied'])(
    'rings at zero with the permission %s',
    async (permission) => {
      const { isAlarmRinging } = await renderTimers({ url: '/', permission });

      await advanceSeconds(180);

      expect(isAlarmRinging()).toBe(true);
      expect(screen.getByText('Time’s up')).toBeOnTheScreen();
    }
  );

  it('ends the alarm and dismisses the notification on Stop', async () => {
    const { isAlarmRinging, listNotifications } = await renderTimers({ url: '/' });
    await advanceSeconds(180);

    await pressButton(/Stop timer/);

    expect(isAlarmRinging()).toBe(false);
    expect(listNotifications()).toEqual([]);
  });

  it('can be stopped while a sheet stays open', async () => {
    const { isAlarmRinging } = await renderTimers({ url: recipeUrl });
    await pressButton('More actions');
    await advanceSeconds(180);

    await pressButton(/Stop timer/);

    expect(isAlarmRinging()).toBe(false);
    expect(screen.getByText('Delete recipe')).toBeOnTheScreen();
  });

  it('can be stopped on a screen outside the signed-in layout', async () => {
    const { isAlarmRinging } = await renderTimers();
    act(() => router.navigate('/privacy'));
    await advanceSeconds(180);

    await pressButton(/Stop timer/);

    expect(isAlarmRinging()).toBe(false);
  });

  it('ends the alarm in the background', async () => {
    const { isAlarmRinging } = await renderTimers();
    await advanceSeconds(180);

    await setAppState('background');

    expect(isAlarmRinging()).toBe(false);
  });

  it('reports a timer that ended long ago without ringing', async () => {
    const { isAlarmRinging } = await renderTimers({
      timers: [buildTimer({ endsAt: Date.now() - 3_600_000 })],
    });

    expect(screen.getByText('Time was up 1 h ago')).toBeOnTheScreen();
    expect(isAlarmRinging()).toBe(false);
  });
});

describe('permissions', () => {
  it('explains denied notifications and opens the settings', async () => {
    const { systemSettings } = await renderTimers({ permission: 'denied' });

    await pressButton('Open Settings');

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
    expect(systemSettings.openAppSettings).toHaveBeenCalled();
  });

  it.each([
    ['denied', 'Notifications are off'],
    ['inexact', 'Timers may ring late'],
  ])(
    'reschedules when the permission changes from %s in the settings',
    async (permission, bannerTitle) => {
      const { notificationScheduler } = await renderTimers({ permission });
      const scheduleNotification = jest.spyOn(notificationScheduler, 'scheduleNotification');
      expect(screen.getByText(bannerTitle)).toBeOnTheScreen();

      await setAppState('background');
      notificationScheduler.store.setState({ permission: 'granted' });
      await setAppState('active');

      expect(scheduleNotification).toHaveBeenCalledTimes(1);
      expect(screen.queryByText(bannerTitle)).toBeNull();
    }
  );

  it.each([
    ['keeps the screen awake', 'denied', true],
    ['lets the screen lock', 'granted', false],
  ])(
    '%s while a timer runs with notifications %s',
    async (_behavior, permission, isWakeLockExpected) => {
      await renderTimers({ permission });

      expect(useKeepAwake.mock.calls.length > 0).toBe(isWakeLockExpected);
    }
  );

  it('asks for exact alarms only once', async () => {
    const { dialogs } = await renderTimers({ url: recipeUrl, timers: [], permission: 'inexact' });
    dialogs.requestConfirmation.mockResolvedValue(false);
    await pressButton('Start 3 min timer');
    await pressButton(/Cancel timer/);
    await pressButton('Back');

    await pressButton('Start 3 min timer');

    expect(dialogs.requestConfirmation).toHaveBeenCalledTimes(1);
  });
});

describe('notifications', () => {
  it('opens the recipe and ends the alarm on a tap', async () => {
    const { isAlarmRinging, listNotifications, notificationScheduler } = await renderTimers({
      url: '/',
    });
    await advanceSeconds(180);

    act(() => notificationScheduler.tapNotification(listNotifications()[0]));
    await flushAsyncWork();

    expect(screen).toHavePathname(recipeUrl);
    expect(isAlarmRinging()).toBe(false);
  });

  it('opens the recipe when a tap launched the app', async () => {
    await renderTimers({ url: '/', unhandledTap: { recipeId: recipe.id, timerId: 'timer' } });

    expect(screen).toHavePathname(recipeUrl);
  });

  it('removes a notification that has no stored timer at launch', async () => {
    const { services } = await renderApp({
      prepare: (context) =>
        syncTimerNotifications(context.services.notificationScheduler, [buildTimer()]),
    });

    expect(await services.notificationScheduler.listNotificationIds()).toEqual([]);
  });

  it('leaves no notification or alarm after sign-out', async () => {
    const { isAlarmRinging, listNotifications } = await renderTimers({
      url: '/account',
      timers: [buildTimer(), buildTimer({ endsAt: Date.now() })],
    });
    expect(listNotifications()).toHaveLength(1);

    await pressButton(/Sign out/);

    expect(listNotifications()).toEqual([]);
    expect(isAlarmRinging()).toBe(false);
  });
});
