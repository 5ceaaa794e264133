import { DeviceEventEmitter, AppRegistry, NativeModules, Platform } from 'react-native';

const EVENT_NAME = 'app.notifee.notification-event';
const EXACT_ALARM_TYPES = [2, 3, 4];
const DISPLAYED = 1;
const TRIGGER = 2;

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();

/** Import this module before Notifee, whose own validation then runs on this state. */
export const nativeState = {
  /** -1 is not determined, 0 denied and 1 authorised. */
  authorizationStatus: 1,
  allowsExactAlarms: true,
  blockedChannelIds: [],
  initialNotification: null,
  channels: new Map(),
  categories: [],
  displayed: new Map(),
  triggers: new Map(),
};

export function resetNativeState() {
  Object.assign(nativeState, {
    authorizationStatus: 1,
    allowsExactAlarms: true,
    blockedChannelIds: [],
    initialNotification: null,
    categories: [],
  });
  for (const map of [nativeState.channels, nativeState.displayed, nativeState.triggers])
    map.clear();
}

/** Runs a task as Android does without a screen, and resolves when the task does. */
export function runHeadlessTask(taskName: string, data) {
  const [, getTask] = registerHeadlessTask.mock.calls.findLast(([name]) => name === taskName);
  return getTask()(data);
}

export function emitBackgroundEvent(event) {
  if (Platform.OS === 'android') return runHeadlessTask(EVENT_NAME, event);
  DeviceEventEmitter.emit(`${EVENT_NAME}-background`, event);
  return new Promise(setImmediate);
}

export function emitForegroundEvent(event) {
  DeviceEventEmitter.emit(EVENT_NAME, event);
  return new Promise(setImmediate);
}

async function getSettings() {
  const android = { alarm: Number(nativeState.allowsExactAlarms) };
  return { authorizationStatus: nativeState.authorizationStatus, android, ios: {} };
}

async function cancelNotifications(ids: string[], type?: number) {
  for (const id of ids) {
    if (type !== TRIGGER) nativeState.displayed.delete(id);
    if (type !== DISPLAYED) nativeState.triggers.delete(id);
  }
}

export const notifeeNative = {
  ANDROID_API_LEVEL: 34,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getNotificationSettings: getSettings,
  requestPermission: jest.fn(getSettings),
  openAlarmPermissionSettings: jest.fn(async () => undefined),
  getInitialNotification: async () => nativeState.initialNotification,
  isChannelBlocked: async (id) => nativeState.blockedChannelIds.includes(id),
  createChannel: async (channel) => nativeState.channels.set(channel.id, channel),
  setNotificationCategories: async (categories) => (nativeState.categories = categories),
  displayNotification: async (notification) =>
    nativeState.displayed.set(notification.id, notification),
  async createTriggerNotification(notification, trigger) {
    // Android stores an exact trigger that it may not set, and reports no error.
    const isExact = EXACT_ALARM_TYPES.includes(trigger.alarmManager?.type);
    const isArmed = Platform.OS === 'ios' || nativeState.allowsExactAlarms || !isExact;
    nativeState.triggers.set(notification.id, { notification, trigger, isArmed });
  },
  getTriggerNotificationIds: async () => [...nativeState.triggers.keys()],
  cancelNotification: (id) => cancelNotifications([id]),
  cancelAllNotificationsWithIds: cancelNotifications,
};

NativeModules.NotifeeApiModule = notifeeNative;
