import type { AlertPermission, NotificationPlan } from '@/lib/services/alerts';

/** `system` is the operating system's state. Its user allows notifications when asked. */
export function createFakeAlertService() {
  const system: { permission: AlertPermission; plan: NotificationPlan } = {
    permission: 'granted',
    plan: { alerts: [], stopwatchStartEpochMs: null },
  };
  return {
    system,
    playSound: jest.fn(async () => undefined),
    getPermission: async () => system.permission,
    requestPermission: jest.fn(async () => {
      system.permission = 'granted';
    }),
    openSystemSettings: jest.fn(async (_permission: AlertPermission) => undefined),
    setNotifications: jest.fn(async (plan: NotificationPlan) => {
      system.plan = plan;
    }),
  };
}
