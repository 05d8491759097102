import {
  addClockChange,
  type ClockObservation,
  findClockChange,
} from '@/lib/domain/time/clock-changes';

import type { CoreStores, FeatureStore } from './core-stores';

/** On each tick, records in the active job whether the device's clock has been set back. */
export function createClockMonitor({ clock, jobs }: CoreStores): FeatureStore {
  let previous: ClockObservation | null = null;

  function getObservation(): ClockObservation | null {
    const job = jobs.getState().data.activeJob;
    return job && { job, time: clock.getState().getNow() };
  }

  function checkClock(): void {
    const current = getObservation();
    if (current && previous?.job.id === current.job.id) {
      const change = findClockChange(previous, current);
      if (change) jobs.updateJob(current.job.id, (job) => addClockChange(job, change));
    }
    previous = getObservation();
  }

  return { start: () => clock.subscribe(checkClock) };
}
