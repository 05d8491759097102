import { act, screen } from '@testing-library/react-native';

import { ARREST_EVENTS } from '@/lib/domain/catalogue/catalogue';
import { type PhoneMessage, serializeMessage } from '@/lib/watch/protocol/protocol';
import type { WatchAction } from '@/lib/watch/wrist/outbox-store';

import { createFakeServices, type FakeServices } from '../fakes/fake-services';
import { advanceTime, launchApp, press, relaunchApp } from '../support/app-driver';
import {
  buildCompletedJob,
  buildEvent,
  buildJob,
  buildPhase,
  parseTime,
} from '../support/job-builder';
import { createStoredServices } from '../support/stored-services';

/** Launches the phone app with a watch in range. `messages` collects what the watch receives. */
async function launchWithWatch(services = createFakeServices()) {
  const messages: PhoneMessage[] = [];
  const { link, watchEnd } = services.watchTransport;
  link.setState({ isPaired: true });
  watchEnd.subscribe({ onMessage: (text) => messages.push(JSON.parse(text)), onStatus() {} });
  await launchApp(services);
  return { services, messages };
}

async function sendEvent(
  { watchTransport }: FakeServices,
  jobId: string,
  time: string,
  action: WatchAction,
) {
  const event = { ...action, id: 'tap', jobId, time: parseTime(time) };
  watchTransport.watchEnd.sendMessage(serializeMessage({ knownRevision: 0, events: [event] }));
  await advanceTime(0);
}

function sendDose(services: FakeServices, jobId: string, time: string) {
  return sendEvent(services, jobId, time, { type: 'drug', code: 'fentanyl', label: 'Fentanyl' });
}

test('the idle Dashboard follows the state of the watch', async () => {
  const { link } = (await launchApp()).watchTransport;
  expect(screen.queryByLabelText(/^Watch,/)).toBeNull();
  act(() => link.setState({ isPaired: true }));
  expect(screen.getByLabelText('Watch, Connected')).toBeOnTheScreen();
  act(() => link.setState({ isOutOfRange: true }));
  expect(screen.getByLabelText('Watch, Out of range or asleep')).toBeOnTheScreen();
});

test('the same drug from both devices within 30 seconds is flagged, not merged', async () => {
  const activeJob = buildJob([buildEvent('fentanyl', '09:55:00')]);
  const { services } = await launchWithWatch(createStoredServices({ activeJob }));
  await sendDose(services, activeJob.id, '09:55:20');
  await press(/^Event log/);
  expect(
    screen.getByLabelText('Edit Fentanyl, dose 2, 09:55:20, watch, possible duplicate'),
  ).toBeOnTheScreen();
});

test('a shock from both devices within 30 seconds is flagged', async () => {
  const activeJob = buildJob([buildEvent(ARREST_EVENTS.shock, '09:55:00')]);
  const { services } = await launchWithWatch(createStoredServices({ activeJob }));
  await sendEvent(services, activeJob.id, '09:55:30', { type: 'shock' });
  await press(/^Event log/);
  expect(screen.getByLabelText(/^Edit Shock 2.*possible duplicate$/)).toBeOnTheScreen();
});

describe('a stamp from a watch whose clock is slow, for a phase that the phone stamped', () => {
  async function openReview() {
    const activeJob = buildJob([buildPhase('onScene', '09:55')], { createdAt: parseTime('09:50') });
    const { services } = await launchWithWatch(createStoredServices({ activeJob }));
    await sendEvent(services, activeJob.id, '02:55', { type: 'phase', phase: 'onScene' });
    await press(/^1 watch entry to review/);
  }

  test('is listed for review with the cause', async () => {
    await openReview();
    expect(screen.getByText(/^Timed before its job was started/)).toBeOnTheScreen();
  });

  test('is reported as not used when it is added', async () => {
    await openReview();
    await press('Add to a job');
    await press(/^Current job/);
    await press('Add to this job');
    expect(screen.getByText('Not used: On scene')).toBeOnTheScreen();
  });
});

describe('an entry that joins a job after its handover', () => {
  const NOTICE = '1 watch change to check, Fentanyl added after the job ended';

  async function receiveLateDose() {
    const endedJob = buildCompletedJob([buildPhase('activation', '09:00')], '09:50');
    const { services } = await launchWithWatch(createStoredServices({ completedJobs: [endedJob] }));
    await sendDose(services, endedJob.id, '09:49');
    return services;
  }

  test('is announced on the Dashboard, also after a restart', async () => {
    await relaunchApp(await receiveLateDose());
    expect(screen.getByLabelText(NOTICE)).toBeOnTheScreen();
  });

  test('is no longer announced once dismissed', async () => {
    await receiveLateDose();
    await press(NOTICE);
    await press('Dismiss');
    await press('Back');
    expect(screen.queryByLabelText(NOTICE)).toBeNull();
  });
});

describe('a watch that is out of range', () => {
  const WARNING = 'The watch is out of range or asleep';

  async function leaveRange({ isUsed }: { isUsed: boolean }) {
    const activeJob = buildJob([buildPhase('activation', '09:50')]);
    const { services } = await launchWithWatch(createStoredServices({ activeJob }));
    if (isUsed) await sendDose(services, activeJob.id, '09:55');
    act(() => services.watchTransport.link.setState({ isOutOfRange: true }));
    await press('Job');
  }

  test('is named on the handover of a job that used it', async () => {
    await leaveRange({ isUsed: true });
    await press('Report');
    await press('Handover');
    expect(screen.getByText(WARNING)).toBeOnTheScreen();
  });

  test('is named by End job', async () => {
    await leaveRange({ isUsed: true });
    await press('End job');
    await press('Stand down');
    expect(screen.getByText(WARNING)).toBeOnTheScreen();
  });

  test('is not named for a job that did not use it', async () => {
    await leaveRange({ isUsed: false });
    await press('Report');
    await press('Handover');
    expect(screen.queryByText(WARNING)).toBeNull();
  });

  test('is not named for a job that ended while it was in range', async () => {
    const endedJob = buildCompletedJob([buildPhase('activation', '09:00')], '09:50');
    const { services } = await launchWithWatch(createStoredServices({ completedJobs: [endedJob] }));
    await sendDose(services, endedJob.id, '09:49');
    act(() => services.watchTransport.link.setState({ isOutOfRange: true }));
    await press(/^1 watch change to check/);
    await press('Open report');
    await press('Handover');
    expect(screen.queryByText(WARNING)).toBeNull();
  });
});

describe('the drugs on the watch', () => {
  async function toggleWatchDrugs(...labels: string[]) {
    const { messages } = await launchWithWatch();
    await press('Watch, Connected');
    for (const label of labels) await press(label);
    return messages.at(-1)?.snapshot.drugs.map(({ label }) => label);
  }

  test('follow the choice in Settings', async () => {
    expect(await toggleWatchDrugs('Amiodarone', 'Ketamine', 'Rocuronium', 'Morphine')).toEqual([
      'Adrenaline (arrest)',
      'Fentanyl',
      'TXA',
      'Morphine',
    ]);
  });

  test('are at most eight', async () => {
    expect(await toggleWatchDrugs('Morphine', 'Midazolam', 'Propofol')).toHaveLength(8);
    expect(screen.getByText('The watch holds 8 drugs')).toBeOnTheScreen();
  });
});

describe('an entry timed after its job ended', () => {
  const REVIEW_NOTICE = /^1 watch entry to review/;

  async function receiveLateDose() {
    const endedJob = buildCompletedJob([buildPhase('activation', '09:00')], '09:30');
    const { services } = await launchWithWatch(
      createStoredServices({ activeJob: buildJob(), completedJobs: [endedJob] }),
    );
    await sendDose(services, endedJob.id, '09:45');
    return services;
  }

  test('still awaits review after a restart', async () => {
    await relaunchApp(await receiveLateDose());
    expect(screen.getByLabelText(REVIEW_NOTICE)).toBeOnTheScreen();
  });

  test('has no job preselected', async () => {
    await receiveLateDose();
    await press(REVIEW_NOTICE);
    await press('Add to a job');
    expect(screen.getByLabelText('Add to this job')).toBeDisabled();
  });

  test("joins the chosen job at the watch's time", async () => {
    await receiveLateDose();
    await press(REVIEW_NOTICE);
    await press('Add to a job');
    await press(/^Current job/);
    await press('Add to this job');
    await press('Back');
    await press(/^Event log/);
    expect(screen.getByLabelText('Edit Fentanyl, dose 1, 09:45:00, watch')).toBeOnTheScreen();
  });

  test('stays listed while the chosen job cannot be saved', async () => {
    const { storage } = await receiveLateDose();
    await press(REVIEW_NOTICE);
    await press('Add to a job');
    await press(/the job on the watch$/);
    storage.shouldFail = (operation) => operation === 'write';
    await press('Add to this job');
    expect(screen.getByText('Waiting to be saved')).toBeOnTheScreen();
  });

  test('is discarded after a confirmation', async () => {
    await receiveLateDose();
    await press(REVIEW_NOTICE);
    await press('Discard');
    await press('Discard entry');
    expect(screen.getByText('Nothing to review')).toBeOnTheScreen();
  });
});

describe('with the app lock on', () => {
  /** The completed job ended at 09:30. */
  async function receiveDose(time: string) {
    const endedJob = buildCompletedJob([buildPhase('activation', '09:00')], '09:30');
    const { services } = await launchWithWatch(
      createStoredServices({ completedJobs: [endedJob], settings: { isAppLockOn: true } }),
    );
    await sendDose(services, endedJob.id, time);
    return services;
  }

  test('the Dashboard does not name an entry of a completed job', async () => {
    await receiveDose('09:20');
    expect(screen.getByText('An entry added after the job ended')).toBeOnTheScreen();
  });

  test('the review screen does not name an entry of a completed job', async () => {
    await receiveDose('09:20');
    await press(/^1 watch change to check/);
    expect(screen.queryByText(/Fentanyl/)).toBeNull();
  });

  test('Add to a job lists a completed job only after unlocking', async () => {
    await receiveDose('09:45');
    await press(/^1 watch entry to review/);
    await press('Add to a job');
    expect(screen.queryByLabelText(/the job on the watch$/)).toBeNull();
    await press('Completed jobs, Unlock to see');
    expect(screen.getByLabelText(/the job on the watch$/)).toBeOnTheScreen();
  });

  test('Add to a job does not say that the locked jobs are loading', async () => {
    const { database } = await receiveDose('09:45');
    await press(/^1 watch entry to review/);
    database.delayRead = () => new Promise(() => undefined);
    await press('Add to a job');
    expect(screen.getByLabelText('Completed jobs, Unlock to see')).toBeOnTheScreen();
    expect(screen.queryByText('Loading jobs')).toBeNull();
  });
});
