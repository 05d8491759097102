import type { Alert } from '@/lib/domain/time/alert-schedule';

/** Whether the system lets an alert sound on time with the device locked, or what prevents it. */
export type AlertPermission = 'granted' | 'notAsked' | 'denied' | 'muted' | 'exactAlarmsOff';

export interface NotificationPlan {
  /** In ascending order of time. */
  alerts: Alert[];
  /** The instant that Android's ongoing stopwatch counts from, or null to remove it. */
  stopwatchStartEpochMs: number | null;
}

export interface AlertService {
  playSound(): Promise<void>;
  getPermission(): Promise<AlertPermission>;
  /** Shows the system's permission prompt. */
  requestPermission(): Promise<void>;
  /** Opens the page of the system's settings that resolves `permission`. */
  openSystemSettings(permission: AlertPermission): Promise<void>;
  /** Replaces all of the app's notifications with `plan`. */
  setNotifications(plan: NotificationPlan): Promise<void>;
}
