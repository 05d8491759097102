import type { NotificationStatus } from '@/lib/stores/alert-store';

interface NotificationStatusText {
  summary: string;
  explanation: string;
  /** The label of the button that resolves the status, or null if nothing is wrong. */
  actionLabel: string | null;
}

export const NOTIFICATION_STATUS_TEXT: Record<NotificationStatus, NotificationStatusText> = {
  granted: {
    summary: 'Sounds when locked',
    explanation: 'It arrives as a notification, so silent mode and Do Not Disturb can mute it.',
    actionLabel: null,
  },
  notAsked: {
    summary: 'Silent when locked',
    explanation: 'Allow notifications to hear it with the screen off or in another app.',
    actionLabel: 'Allow notifications',
  },
  denied: {
    summary: 'Silent when locked',
    explanation: 'Notifications are off for SceneStamp. Turn them on in system settings.',
    actionLabel: 'Open system settings',
  },
  muted: {
    summary: 'Silent when locked',
    explanation: 'The notification’s sound is off. Turn it on in system settings.',
    actionLabel: 'Open system settings',
  },
  exactAlarmsOff: {
    summary: 'May be late when locked',
    explanation: 'Android can delay it by minutes. Allow “Alarms and reminders” for SceneStamp.',
    actionLabel: 'Allow alarms',
  },
  failed: {
    summary: 'May not sound when locked',
    explanation: 'The notifications could not be set up. If this continues, restart SceneStamp.',
    actionLabel: 'Try again',
  },
};
