import { PRESS_DEBOUNCE_MS } from '@/components/primitives/form/double-tap';
import { PALETTES } from '@/lib/design/tokens';
import { ARREST_EVENTS } from '@/lib/domain/catalogue/catalogue';
import { PHASES } from '@/lib/domain/job/entry';
import { PHASE_LABELS } from '@/lib/domain/job/labels';
import { getNextPhase } from '@/lib/domain/job/phases';
import { type Alert, formatAlertTitle, getAlertId } from '@/lib/domain/time/alert-schedule';
import { formatClockTime } from '@/lib/domain/time/time-format';
import { getNow } from '@/lib/services/clock';
import { getEventNames } from '@/lib/watch/protocol/event-names';
import type { TransportListener } from '@/lib/watch/protocol/watch-transport';
import { getDisplayedJob, getDisplayedPhaseTimes, getUndoTarget } from '@/lib/watch/wrist/outbox';
import type { WatchAction } from '@/lib/watch/wrist/outbox-store';
import { createWrist, type WatchServices } from '@/lib/watch/wrist/wrist';
import {
  describeSync,
  formatCaption,
  formatCountedLabel,
  formatElapsedTime,
} from '@/lib/watch/wrist/wrist-text';
import targetConfig from '@/watch/apple/App/expo-target.config.json';

import { createFakeAlertService } from '../../fakes/fake-alerts';
import { createMemoryStorage } from '../../fakes/memory-storage';
// watch/apple/Tests runs the same cases on the Swift.
import fixture from '../../fixtures/wrist-cases.json';
import { flushPromises, installFakeTimers } from '../../support/watch-harness';

interface Step {
  /** `read`, `write` or `none`. */
  failStorage?: string;
  advanceSeconds?: number;
  event?: 'relaunch' | 'reconnect';
  /** The name of one of the fixture's messages. */
  receive?: keyof typeof fixture.messages;
  /** An undo has no `targetEventId`: it takes the one that the watch offers. */
  tap?: WatchAction;
  tapCount?: number;
  /** Values of `observeWatch` after the step. */
  expect?: object;
}

installFakeTimers();

function describeAlert(alert: Alert) {
  return { id: getAlertId(alert), title: formatAlertTitle(alert), epochMs: alert.epochMs };
}

function createHarness() {
  jest.setSystemTime(fixture.startTime.epochMs);
  let idCount = 0;
  let listener: TransportListener;
  let sentMessages: { events: unknown[] }[] = [];
  let isTapSaved: boolean | null = null;
  const storage = createMemoryStorage();
  const alerts = createFakeAlertService();
  const services: WatchServices = {
    storage,
    alerts,
    haptics: { playHaptic() {} },
    clock: {
      getEpochMs: () => Date.now(),
      getUtcOffsetMinutes: () => fixture.startTime.utcOffsetMinutes,
    },
    createId: () => `tap-${++idCount}`,
    watchTransport: {
      sendMessage: (message) => void sentMessages.push(JSON.parse(message)),
      subscribe(nextListener) {
        listener = nextListener;
        return () => undefined;
      },
    },
  };
  let wrist = createWrist(services);
  let stopWrist = wrist.start();

  async function recordTap(tap: WatchAction) {
    const outbox = wrist.store.outbox.getState().data;
    const action = tap.type === 'undo' ? { ...tap, targetEventId: getUndoTarget(outbox)!.id } : tap;
    isTapSaved = await wrist.store.recordEvent(getDisplayedJob(outbox)!.id, action);
  }

  async function runStep({ failStorage, advanceSeconds, event, receive, tap, tapCount = 1 }: Step) {
    await flushPromises();
    sentMessages = [];
    if (failStorage) storage.shouldFail = (operation) => operation === failStorage;
    if (advanceSeconds) await jest.advanceTimersByTimeAsync(advanceSeconds * 1000);
    if (event === 'relaunch') {
      stopWrist();
      wrist = createWrist(services);
      stopWrist = wrist.start();
    }
    if (event === 'reconnect') listener.onStatus('connected');
    if (receive) listener.onMessage(JSON.stringify(fixture.messages[receive]));
    for (let index = 0; tap && index < tapCount; index++) await recordTap(tap);
    await flushPromises();
  }

  function observeWatch(): Record<string, unknown> {
    const { data: outbox, isLoaded } = wrist.store.outbox.getState();
    const job = getDisplayedJob(outbox);
    const times = job ? getDisplayedPhaseTimes(job) : {};
    const nextPhase = job && getNextPhase(times);
    const undoTarget = getUndoTarget(outbox);
    const scheduledAlerts = alerts.system.plan.alerts;
    return {
      isLoaded,
      isTapSaved,
      jobId: job && job.id,
      isSimulation: job && job.isSimulation,
      stopwatch: job && formatElapsedTime(times, getNow(services.clock)),
      caption: job && formatCaption(times),
      nextPhase: nextPhase && PHASE_LABELS[nextPhase],
      phaseTimes: Object.fromEntries(
        PHASES.filter((phase) => times[phase]).map((phase) => [
          PHASE_LABELS[phase],
          formatClockTime(times[phase]!),
        ]),
      ),
      shock: job && formatCountedLabel(job, ARREST_EVENTS.shock),
      drugs: job && outbox.snapshot?.drugs.map((drug) => formatCountedLabel(job, drug)),
      undo: undoTarget && getEventNames(undoTarget).label,
      sync: describeSync(outbox, wrist.store.storageStatus.getState().failedKeys.length > 0),
      nextAlert: scheduledAlerts.map(describeAlert)[0] ?? null,
      alertCount: scheduledAlerts.length,
      sentMessages,
      sentEventCounts: sentMessages.map(({ events }) => events.length),
    };
  }

  return { runStep, observeWatch };
}

test.each(fixture.cases as { name: string; steps: Step[] }[])('$name', async ({ steps }) => {
  const { runStep, observeWatch } = createHarness();
  for (const [index, step] of steps.entries()) {
    await runStep(step);
    const values = observeWatch();
    for (const [key, expectedValue] of Object.entries(step.expect ?? {}))
      expect({ index, [key]: values[key] }).toEqual({ index, [key]: expectedValue });
  }
});

test("the Apple Watch's debounce interval is the phone's", () => {
  expect(fixture.pressDebounceMs).toBe(PRESS_DEBOUNCE_MS);
});

test("the Apple Watch's colours are the dark theme's", () => {
  expect(PALETTES.dark).toMatchObject(targetConfig.colors);
});
