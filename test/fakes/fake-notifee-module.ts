import type { NativeAndroidChannel, Notification, Trigger } from 'react-native-notify-kit';

type Id = string | undefined;

/** The native side of react-native-notify-kit, after its `NativeNotifeeModule` spec. */
export function createFakeNotifeeModule() {
  const pending = new Map<Id, { notification: Notification; trigger?: Trigger }>();
  const displayed = new Map<Id, Notification>();
  const channels = new Map<Id, NativeAndroidChannel>();
  const settings = { authorizationStatus: 1, android: { alarm: 1 }, ios: { sound: 1 } };

  async function cancelNotifications(ids: Id[]) {
    for (const id of ids) {
      pending.delete(id);
      displayed.delete(id);
    }
  }

  return {
    pending,
    displayed,
    channels,
    settings,
    getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
    getNotificationSettings: async () => settings,
    requestPermission: jest.fn(async () => settings),
    openNotificationSettings: jest.fn(),
    openAlarmPermissionSettings: jest.fn(),
    getChannel: async (id: string) => channels.get(id) ?? null,
    async createChannels(newChannels: NativeAndroidChannel[]) {
      for (const channel of newChannels) {
        const soundURI = channel.sound && `android.resource://app.scenestamp/raw/${channel.sound}`;
        channels.set(channel.id, { ...channel, soundURI });
      }
    },
    async displayNotification(notification: Notification) {
      displayed.set(notification.id, notification);
    },
    createTriggerNotification: jest.fn(async (notification: Notification, trigger: Trigger) => {
      pending.set(notification.id, { notification, trigger });
    }),
    cancelAllNotifications: () => cancelNotifications([...pending.keys(), ...displayed.keys()]),
    cancelAllNotificationsWithIds: cancelNotifications,
  };
}
