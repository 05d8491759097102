import { updateAlertsFromMessages } from '@/lib/watch/phone/background-alerts';
import { createWrist } from '@/lib/watch/wrist/wrist';

import { createFakeAlertService } from '../../fakes/fake-alerts';
import { createMemoryStorage } from '../../fakes/memory-storage';
import fixture from '../../fixtures/wrist-cases.json';
import { createWatchHarness, flushPromises, installFakeTimers } from '../../support/watch-harness';

installFakeTimers();

describe('a Wear OS app that was killed on scene', () => {
  test("cancels its alerts before the task for the phone's leaving scene ends", async () => {
    const services = {
      storage: createMemoryStorage(),
      alerts: createFakeAlertService(),
      haptics: { playHaptic() {} },
      clock: { getEpochMs: () => fixture.startTime.epochMs, getUtcOffsetMinutes: () => 0 },
      createId: () => 'id',
      watchTransport: { sendMessage() {}, subscribe: () => () => undefined },
    };
    await createWrist(services).receiveMessages([
      JSON.stringify(fixture.messages.onSceneFor4Minutes),
    ]);
    expect(services.alerts.system.plan.alerts).not.toEqual([]);
    await createWrist(services).receiveMessages([JSON.stringify(fixture.messages.leftScene)]);
    expect(services.alerts.system.plan.alerts).toEqual([]);
  });
});

describe('an Android phone app that was killed', () => {
  async function receiveStamps(...phases: ('onScene' | 'leavingScene')[]) {
    const harness = await createWatchHarness();
    const jobId = harness.startJob();
    for (const phase of phases) await harness.watch.recordEvent(jobId, { type: 'phase', phase });
    await flushPromises();
    const { storage } = harness.phone;
    storage.calls.length = 0;
    const alerts = createFakeAlertService();
    const clock = { getEpochMs: () => harness.time.epochMs, getUtcOffsetMinutes: () => 0 };
    await updateAlertsFromMessages(harness.toPhone, { storage, clock, alerts });
    return { alerts, storage, nowEpochMs: harness.time.epochMs };
  }

  test("schedules its alerts for the watch's on scene", async () => {
    const { alerts, nowEpochMs } = await receiveStamps('onScene');
    expect(alerts.system.plan.alerts[0].epochMs).toBe(nowEpochMs + 600_000);
  });

  test("cancels its alerts for the watch's leaving scene", async () => {
    const { alerts } = await receiveStamps('onScene', 'leavingScene');
    expect(alerts.setNotifications).toHaveBeenCalledWith({
      alerts: [],
      stopwatchStartEpochMs: null,
    });
  });

  test('writes nothing', async () => {
    const { storage } = await receiveStamps('onScene');
    expect(storage.calls.filter(({ operation }) => operation !== 'read')).toEqual([]);
  });
});
