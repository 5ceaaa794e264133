import {
  emitBackgroundEvent,
  nativeState,
  resetNativeState,
  runHeadlessTask,
} from '@test/fakes/fakeNotifeeNative';
import { buildBake, getSaturdayAt } from '@test/fixtures/bakes';
import { buildPublication } from '@test/fixtures/widgets';
import { AppState, NativeModules, Platform } from 'react-native';

import { describeLock } from '@/features/widgets/widgetContent';
import { getLocalization } from '@/i18n/localization';

import { createDeviceReminders } from './deviceReminders';
import { createDeviceWidgets } from './deviceWidgets';

const mockIos = { timelines: {}, activities: [], areActivitiesEnabled: true, startCount: 0 };

jest.mock('expo-linking', () => ({ createURL: (path) => `ovenward://${path}` }));

// It reproduces the refusals in LiveActivityFactory.swift.
jest.mock('expo-widgets', () => {
  const { AppState, Platform } = jest.requireActual('react-native');
  if (Platform.OS !== 'ios') throw new Error('expo-widgets was evaluated on Android');

  function startActivity(props, url, staleDate) {
    if (!mockIos.areActivitiesEnabled) {
      throw Object.assign(new Error('Not supported'), {
        code: 'ERR_LIVE_ACTIVITIES_NOT_SUPPORTED',
      });
    }
    if (AppState.currentState !== 'active') throw new Error('Target is not foreground');
    const id = `activity-${++mockIos.startCount}`;
    const activity = {
      id,
      props,
      url,
      staleDate,
      getId: () => id,
      update: async (props, staleDate) => Object.assign(activity, { props, staleDate }),
      end: async () => (mockIos.activities = mockIos.activities.filter((other) => other.id !== id)),
    };
    mockIos.activities = [...mockIos.activities, activity];
    return activity;
  }

  return {
    createWidget: (name) => ({ updateTimeline: (entries) => (mockIos.timelines[name] = entries) }),
    createLiveActivity: () => ({ start: startActivity, getInstances: () => mockIos.activities }),
  };
});

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(getSaturdayAt('17:00'));
  Object.assign(mockIos, { activities: [], areActivitiesEnabled: true, startCount: 0 });
  AppState.currentState = 'active';
  resetNativeState();
});

async function publishOnce(overrides = {}) {
  const widgets = createDeviceWidgets();
  await widgets.publish(buildPublication(overrides));
  return widgets;
}

if (Platform.OS === 'ios') {
  const listActivityIds = () => mockIos.activities.map(({ id }) => id);

  it('gives both widgets the whole timeline', async () => {
    await publishOnce();
    expect(mockIos.timelines.HomeWidget).toHaveLength(6);
    expect(mockIos.timelines.LockScreenWidget[1]).toMatchObject({
      date: new Date(getSaturdayAt('19:10')),
      props: { content: { title: 'Shape' }, url: 'ovenward:///bakes/bake-1' },
    });
  });

  it('gives the timers a locale identifier that iOS lists', async () => {
    await publishOnce({ settings: { language: 'zh-Hant' } });
    expect(mockIos.timelines.HomeWidget[0].props.localeIdentifier).toBe('zh_Hant');
  });

  it('gives a locked Lock Screen widget nothing of the bake', async () => {
    await publishOnce({ lockedContent: describeLock(getLocalization()) });
    expect(mockIos.timelines.LockScreenWidget.map(({ props }) => props.url)).toEqual([
      'ovenward:///paywall?reason=lockScreenWidgets',
    ]);
  });

  it('starts an activity that goes stale at the next entry', async () => {
    await publishOnce();
    expect(mockIos.activities).toMatchObject([
      {
        url: 'ovenward:///bakes/bake-1',
        staleDate: new Date(getSaturdayAt('19:10')),
        props: { content: { title: 'Bulk fermentation' }, staleContent: { title: 'Shape' } },
      },
    ]);
  });

  it('updates a recent activity', async () => {
    const widgets = await publishOnce();
    await widgets.publish(buildPublication({ settings: { language: 'zh-Hans' } }));
    expect(mockIos.activities).toMatchObject([
      { id: 'activity-1', props: { content: { title: '主发酵' } } },
    ]);
  });

  it('replaces an old activity, to renew its 8 hours', async () => {
    const widgets = await publishOnce();
    await widgets.publish(buildPublication({ now: getSaturdayAt('18:30') }));
    expect(listActivityIds()).toEqual(['activity-2']);
  });

  it('replaces the activity of an earlier launch', async () => {
    await publishOnce();
    await publishOnce();
    expect(listActivityIds()).toEqual(['activity-2']);
  });

  it('replaces the activity when another bake leads, because its link is fixed', async () => {
    const widgets = await publishOnce();
    const bakes = [buildBake({ id: 'bake-2' }, getSaturdayAt('17:00'))];
    await widgets.publish(buildPublication({ bakes }));
    expect(mockIos.activities.map(({ url }) => url)).toEqual(['ovenward:///bakes/bake-2']);
  });

  it('starts no activity in the background', async () => {
    AppState.currentState = 'background';
    await publishOnce();
    expect(listActivityIds()).toEqual([]);
  });

  it('keeps an old activity in the background', async () => {
    const widgets = await publishOnce();
    AppState.currentState = 'background';
    await widgets.publish(buildPublication({ now: getSaturdayAt('18:30') }));
    expect(listActivityIds()).toEqual(['activity-1']);
  });

  it('updates the activity of an earlier launch in the background', async () => {
    await publishOnce();
    AppState.currentState = 'background';
    await publishOnce({ now: getSaturdayAt('19:15') });
    expect(mockIos.activities).toMatchObject([
      { id: 'activity-1', props: { content: { title: 'Shape' } } },
    ]);
  });

  it.each([
    ['the bake ends', { bakes: [] }],
    ['the countdown is switched off', { isLiveCountdownOn: false }],
  ])('ends the activity when %s', async (_reason, overrides) => {
    const widgets = await publishOnce();
    await widgets.publish(buildPublication(overrides));
    expect(listActivityIds()).toEqual([]);
  });

  it('reports that Live Activities are disabled', async () => {
    mockIos.areActivitiesEnabled = false;
    expect(await createDeviceWidgets().publish(buildPublication())).toEqual({
      isLiveCountdownBlocked: true,
    });
  });
} else {
  const WIDGET_INFO = { widgetName: 'HomeWidget', widgetId: 7, width: 160, height: 170 };
  const widgetNative = { drawWidgetById: jest.fn(), getWidgetInfo: jest.fn() };
  NativeModules.AndroidWidget = widgetNative;
  createDeviceReminders();

  beforeEach(() => widgetNative.getWidgetInfo.mockResolvedValue([WIDGET_INFO]));

  const getDrawing = () => widgetNative.drawWidgetById.mock.lastCall[0];
  const listTexts = ({ props, children = [] }) => [
    ...(props.text ? [props.text] : []),
    ...children.flatMap(listTexts),
  ];
  const runWidgetTask = () =>
    runHeadlessTask('RNWidgetBackgroundTask', { ...WIDGET_INFO, widgetAction: 'WIDGET_UPDATE' });

  it('draws the clock time of the next event', async () => {
    await publishOnce();
    expect(listTexts(getDrawing().light)).toEqual([
      'COUNTRY LOAF',
      'Bulk fermentation',
      '19:10',
      'Shape',
    ]);
  });

  it('adds the later events to a wide widget', async () => {
    widgetNative.getWidgetInfo.mockResolvedValue([{ ...WIDGET_INFO, width: 330 }]);
    await publishOnce();
    expect(listTexts(getDrawing().light)).toContain('Into the fridge');
  });

  it('draws a dark variant that opens the bake', async () => {
    await publishOnce();
    expect(getDrawing().dark.props).toMatchObject({
      backgroundColor: '#5FC2B2',
      clickAction: 'OPEN_URI',
      clickActionData: { uri: 'ovenward:///bakes/bake-1' },
    });
  });

  it('redraws from a new publication when Android asks', async () => {
    const widgets = createDeviceWidgets();
    widgets.onRefreshRequest(() => widgets.publish(buildPublication({ bakes: [] })));
    await runWidgetTask();
    expect(listTexts(getDrawing().light)).toContain('No bake running');
  });

  it('draws the app name when nothing is published', async () => {
    createDeviceWidgets();
    await runWidgetTask();
    expect(listTexts(getDrawing().light)).toEqual(['Ovenward']);
  });

  it('shows a silent ongoing chronometer that is removed before it passes zero', async () => {
    await publishOnce();
    expect(nativeState.channels.get('countdown').sound).toBeUndefined();
    expect(nativeState.displayed.get('countdown').android).toMatchObject({
      ongoing: true,
      showChronometer: true,
      chronometerDirection: 'down',
      timestamp: getSaturdayAt('19:10'),
      timeoutAfter: getSaturdayAt('19:09:59') - getSaturdayAt('17:00'),
    });
  });

  it.each([true, false])('schedules the next entry when exact alarms are %s', async (isAllowed) => {
    nativeState.allowsExactAlarms = isAllowed;
    await publishOnce();
    expect(nativeState.triggers.get('countdown')).toMatchObject({
      isArmed: true,
      trigger: { timestamp: getSaturdayAt('19:10') },
      notification: { title: 'Shape · Country loaf' },
    });
  });

  it('asks for a publication after the scheduled entry shows, and not after its own', async () => {
    const listener = jest.fn();
    (await publishOnce()).onRefreshRequest(listener);
    const scheduledNotification = nativeState.triggers.get('countdown').notification;
    for (const notification of [nativeState.displayed.get('countdown'), scheduledNotification]) {
      await emitBackgroundEvent({ type: 3, detail: { notification } });
    }
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('opens the bake on a tap on the countdown', async () => {
    const listener = jest.fn();
    createDeviceReminders().onEvent(listener);
    await publishOnce();
    await emitBackgroundEvent({
      type: 1,
      detail: { notification: nativeState.displayed.get('countdown') },
    });
    expect(listener.mock.lastCall).toMatchObject([{ type: 'open', link: '/bakes/bake-1' }]);
  });

  it.each([
    ['the bake ends', { bakes: [] }],
    ['it is switched off', { isLiveCountdownOn: false }],
  ])('removes the countdown when %s', async (_reason, overrides) => {
    const widgets = await publishOnce();
    await widgets.publish(buildPublication(overrides));
    expect([nativeState.displayed.size, nativeState.triggers.size]).toEqual([0, 0]);
  });

  it('reports a blocked countdown channel', async () => {
    nativeState.blockedChannelIds = ['countdown'];
    expect(await createDeviceWidgets().publish(buildPublication())).toEqual({
      isLiveCountdownBlocked: true,
    });
  });
}
