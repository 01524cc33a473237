// Stands in for the native half of expo-notifications, after its Swift and Kotlin. The library's own
// JavaScript runs on top of it.
import { Platform } from 'react-native';

const IOS_LIMIT = 64;
const listeners = new Map();

const emitter = {
  addListener(name, listener) {
    listeners.set(name, [...(listeners.get(name) ?? []), listener]);
    const remove = () =>
      listeners.set(
        name,
        listeners.get(name).filter((each) => each !== listener),
      );
    return { remove };
  },
  emit: (name, event) => listeners.get(name)?.forEach((listener) => listener(event)),
};

function timeOf({ type, timestamp, year, month, day, hour, minute }) {
  if (type === 'date') return timestamp;
  if (type !== 'calendar' || Platform.OS !== 'ios') throw new Error(`No ${type} trigger here.`);
  return new Date(year, month - 1, day, hour, minute).getTime();
}

export const system = {
  reset() {
    Object.assign(this, {
      /** What the driver has said, and will say when asked. */
      allowed: null,
      answer: true,
      questions: 0,
      /** How many calls have reached it. */
      calls: 0,
      channels: new Map(),
      pending: new Map(),
      /** Every notification that the driver has had, and those still on show. */
      delivered: [],
      presented: new Map(),
      lastResponse: null,
      /** The names of the registered background tasks. */
      tasks: new Set(),
    });
  },

  deliver(request) {
    const channel = this.channels.get(request.trigger?.channelId);
    if (Platform.OS === 'android' && !channel) throw new Error('It has no channel.');
    if (!this.allowed) return;
    this.delivered.push(request.content);
    this.presented.set(request.identifier, { request, date: Date.now() });
  },

  /** Moves the clock, as if the app were closed meanwhile. */
  passTimeTo(date) {
    jest.setSystemTime(date);
    for (const request of this.scheduled().filter(({ at }) => at <= date.getTime())) {
      this.pending.delete(request.identifier);
      this.deliver(request);
    }
  },

  scheduled() {
    return [...this.pending.values()].sort((a, b) => a.at - b.at);
  },

  tapLatest() {
    this.lastResponse = { notification: [...this.presented.values()].at(-1) };
    emitter.emit('onDidReceiveNotificationResponse', this.lastResponse);
  },
};

function permissions() {
  const { allowed } = system;
  const unasked = Platform.OS === 'ios' ? 'undetermined' : 'denied';
  return {
    status: allowed ? 'granted' : allowed === null ? unasked : 'denied',
    // Android's stays true when its settings switch notifications off.
    granted: Boolean(allowed) || (Platform.OS === 'android' && system.answer && allowed === false),
    canAskAgain: allowed === null || Platform.OS === 'android',
  };
}

const NATIVE = {
  ...emitter,
  __expo_module_name__: 'ExpoNotifications',
  getPermissionsAsync: async () => (system.calls++, permissions()),
  async requestPermissionsAsync() {
    if (Platform.OS === 'android' && system.channels.size === 0) return permissions();
    system.questions++;
    system.allowed ??= system.answer;
    return permissions();
  },
  async setNotificationChannelAsync(id, channel) {
    if (!system.channels.has(id)) system.channels.set(id, channel);
    return system.channels.get(id);
  },
  async scheduleNotificationAsync(identifier, content, trigger) {
    const request = { identifier, content, trigger };
    if (!trigger || trigger.type === 'channel') return system.deliver(request);
    const at = timeOf(trigger);
    if (at > Date.now()) system.pending.set(identifier, { ...request, at });
    if (Platform.OS === 'ios')
      for (const late of system.scheduled().slice(IOS_LIMIT))
        system.pending.delete(late.identifier);
  },
  getAllScheduledNotificationsAsync: async () => system.scheduled(),
  cancelScheduledNotificationAsync: async (id) => void system.pending.delete(id),
  getPresentedNotificationsAsync: async () => [...system.presented.values()],
  dismissNotificationAsync: async (id) => void system.presented.delete(id),
  getLastNotificationResponse: () => system.lastResponse,
  clearLastNotificationResponse: () => void (system.lastResponse = null),
};

for (const name of [
  'BackgroundNotificationTasksModule',
  'NotificationCategoriesModule',
  'NotificationChannelGroupManager',
  'NotificationChannelManager',
  'NotificationPermissionsModule',
  'NotificationPresenterModule',
  'NotificationScheduler',
  'NotificationsEmitterModule',
  'NotificationsHandlerModule',
])
  jest.doMock(`expo-notifications/build/${name}`, () => ({ __esModule: true, default: NATIVE }));
jest.doMock('expo-notifications/build/DevicePushTokenAutoRegistration.fx', () => ({}));

jest.doMock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async (name) => void system.tasks.add(name),
  unregisterTaskAsync: async (name) => void system.tasks.delete(name),
}));
