import * as BackgroundTask from 'expo-background-task';
import { modelName } from 'expo-device';
import * as TaskManager from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
} from 'react-native-notify-kit';

const TASK = 'collect-alerts';
const CHANNEL = {
  id: 'alerts',
  name: 'Alerts',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};
const HTML = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '\n': '<br>' };

// Android reads a notification's text as HTML, and headlines come from feeds.
const literal = (text) =>
  Platform.OS === 'android' ? text.replace(/[&<>\n]/g, (mark) => HTML[mark]) : text;

/** On Android the channel can be blocked while the app is allowed, and showing then fails silently. */
async function toPermission({ authorizationStatus }) {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  const denied = authorizationStatus === AuthorizationStatus.DENIED;
  return denied || (await notifee.isChannelBlocked(CHANNEL.id)) ? 'denied' : 'granted';
}

/** The system's local notifications. */
export const notifier = {
  device: { platform: Platform.OS, name: modelName || 'Phone' },
  closedNote:
    'While the app is closed, it arrives only when the phone allows a background check. Email does not wait.',
  permission: async () => toPermission(await notifee.getNotificationSettings()),
  ask: async () => toPermission(await notifee.requestPermission()),
  asksWithoutTap: true,
  openSettings: () => Linking.openSettings(),

  async show({ id, title, body, at, target }) {
    const channelId = await notifee.createChannel(CHANNEL);
    await notifee.displayNotification({
      id,
      title: literal(title),
      body: literal(body),
      data: { target },
      android: {
        channelId,
        smallIcon: 'notification',
        timestamp: at,
        showTimestamp: true,
        style: { type: AndroidStyle.BIGTEXT, text: literal(body) },
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    });
  },

  /** Called once, as the bundle loads: the system may start the app only to tap or to check. */
  listen({ onTap, onCheck }) {
    function tapped(notification) {
      const target = notification?.data?.target;
      return target && onTap(target);
    }
    const onEvent = async ({ type, detail }) =>
      type === EventType.PRESS && tapped(detail.notification);
    notifee.onForegroundEvent(onEvent);
    notifee.onBackgroundEvent(onEvent);
    notifee.getInitialNotification().then((initial) => tapped(initial?.notification));

    const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
    TaskManager.defineTask(TASK, () =>
      onCheck().then(
        () => Success,
        () => Failed,
      ),
    );
  },

  startChecks: () => BackgroundTask.registerTaskAsync(TASK, { minimumInterval: 15 }),
  stopChecks: () => BackgroundTask.unregisterTaskAsync(TASK),
};
