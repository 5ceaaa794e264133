import {
  emitBackgroundEvent,
  emitForegroundEvent,
  notifeeNative,
  nativeState,
  resetNativeState,
} from '@test/fakes/fakeNotifeeNative';
import { Platform } from 'react-native';

import { HOUR_MS } from '@/domain/time';

import { createDeviceReminders } from './deviceReminders';

const PRESS = 1;
const ACTION_PRESS = 2;
const DELIVERED = 3;

const AT = Date.now() + HOUR_MS;
const NOTIFICATION_ID = `step-1@${AT}`;
const DETAILS = {
  body: 'Stretch and fold.',
  link: '/bakes/bake-1',
  actions: [
    { id: 'done', label: 'Done' },
    { id: 'delay', label: 'Delay 30 min' },
  ],
  channelName: 'Reminders',
};

const reminders = createDeviceReminders();
const listener = jest.fn(async () => undefined);
reminders.onEvent(listener);

beforeEach(() => {
  resetNativeState();
  listener.mockClear();
});

async function scheduleReminder(title = 'Fold 1 of 4') {
  await reminders.schedule('step-1', AT, title, DETAILS);
  return nativeState.triggers.get(`reminder:${NOTIFICATION_ID}`);
}

async function buildEvent(type: number, actionId = 'default') {
  const { notification } = await scheduleReminder();
  return { type, detail: { notification, pressAction: { id: actionId } } };
}

function listEventTypes() {
  return listener.mock.calls.map(([event]) => event.type);
}

it('lists a scheduled reminder under the id that it returned', async () => {
  const notificationId = await reminders.schedule('step-1', AT, 'Fold 1 of 4', DETAILS);
  expect([notificationId, await reminders.listPendingIds()]).toEqual([
    NOTIFICATION_ID,
    [NOTIFICATION_ID],
  ]);
});

it('cancels a reminder', async () => {
  await scheduleReminder();
  await reminders.cancel(NOTIFICATION_ID);
  expect(nativeState.triggers.size).toBe(0);
});

it('leaves the countdown out of the pending reminders', async () => {
  nativeState.triggers.set('countdown', {});
  expect(await reminders.listPendingIds()).toEqual([]);
});

it('returns null for a time that has passed, for which Notifee throws', async () => {
  expect(await reminders.schedule('step-1', Date.now(), 'Fold 1 of 4', DETAILS)).toBeNull();
});

it('returns null when permission is denied', async () => {
  nativeState.authorizationStatus = 0;
  expect(await reminders.schedule('step-1', AT, 'Fold 1 of 4', DETAILS)).toBeNull();
});

it.each([
  ['foreground', emitForegroundEvent],
  ['background', emitBackgroundEvent],
])('reports a tap in the %s', async (_state, emitEvent) => {
  await emitEvent(await buildEvent(PRESS));
  expect(listener.mock.calls).toEqual([
    [{ type: 'open', notificationId: NOTIFICATION_ID, stepId: 'step-1', link: '/bakes/bake-1' }],
  ]);
});

it('reports a delivery', async () => {
  await emitForegroundEvent(await buildEvent(DELIVERED));
  expect(listEventTypes()).toEqual(['delivered']);
});

if (Platform.OS === 'ios') {
  it('is time-sensitive and makes a sound', async () => {
    expect((await scheduleReminder()).notification.ios).toMatchObject({
      interruptionLevel: 'timeSensitive',
      sound: 'default',
    });
  });

  it('registers actions that open the app', async () => {
    const { notification } = await scheduleReminder();
    expect(nativeState.categories).toMatchObject([
      {
        id: notification.ios.categoryId,
        actions: [
          { id: 'done', title: 'Done', foreground: true },
          { id: 'delay', title: 'Delay 30 min', foreground: true },
        ],
      },
    ]);
  });

  it('keeps the actions when a reminder without any follows', async () => {
    await scheduleReminder();
    await reminders.schedule('starter-1', AT, 'Juniper is hungry', { ...DETAILS, actions: [] });
    expect(nativeState.categories[0].actions).toHaveLength(2);
  });

  it('opens the bake after an action', async () => {
    await emitForegroundEvent(await buildEvent(ACTION_PRESS, 'delay'));
    expect(listEventTypes()).toEqual(['delay', 'open']);
  });

  it('reports a permission that was never requested', async () => {
    nativeState.authorizationStatus = -1;
    expect(await reminders.permissionStatus()).toBe('undetermined');
  });
} else {
  it('uses a channel that makes a sound, and opens the app on a tap', async () => {
    const { android } = (await scheduleReminder()).notification;
    expect(nativeState.channels.get(android.channelId)).toMatchObject({
      sound: 'default',
      importance: 4,
    });
    expect(android.pressAction).toEqual({ id: 'default', launchActivity: 'default' });
  });

  it('sets an exact alarm that fires in Doze', async () => {
    expect((await scheduleReminder()).trigger.alarmManager).toEqual({ type: 3 });
  });

  it('falls back to an inexact alarm when exact alarms are denied', async () => {
    nativeState.allowsExactAlarms = false;
    expect(await scheduleReminder()).toMatchObject({
      isArmed: true,
      trigger: { alarmManager: { type: 1 } },
    });
  });

  it('reports denied exact alarms', async () => {
    nativeState.allowsExactAlarms = false;
    expect(await reminders.permissionStatus()).toBe('inexact');
  });

  it('reports a blocked channel as denied', async () => {
    nativeState.blockedChannelIds = ['reminders'];
    expect(await reminders.permissionStatus()).toBe('denied');
  });

  it('opens the settings page for exact alarms', async () => {
    await reminders.requestPermission('exactAlarms');
    expect(notifeeNative.openAlarmPermissionSettings).toHaveBeenCalled();
  });

  it('escapes a title that would parse as HTML', async () => {
    const { notification } = await scheduleReminder('Fold · <Rye> & spelt');
    expect(notification.title).toBe('Fold · &lt;Rye> &amp; spelt');
  });

  it('keeps the background task alive until the listener has finished', async () => {
    let hasFinished = false;
    listener.mockImplementationOnce(async () => {
      await new Promise(setImmediate);
      hasFinished = true;
    });
    await emitBackgroundEvent(await buildEvent(ACTION_PRESS, 'done'));
    expect([listEventTypes(), hasFinished]).toEqual([['done'], true]);
  });

  it('reports the tap that launched the app', async () => {
    nativeState.initialNotification = (await buildEvent(PRESS)).detail;
    createDeviceReminders();
    await new Promise(setImmediate);
    expect(listEventTypes()).toEqual(['open']);
  });

  it('ignores the old notification of a relaunch from the recent apps', async () => {
    nativeState.initialNotification = { notification: (await scheduleReminder()).notification };
    createDeviceReminders();
    await new Promise(setImmediate);
    expect(listener).not.toHaveBeenCalled();
  });
}
