import type { CompletedJob } from '@/lib/domain/job/job';

import { createPastJob, type SampleServices } from './sample-jobs';

/** Positions in the sample history that hold an arrest, each at its own pace. */
const ARREST_INDEXES = [23, 16, 9, 2];

/** Four teams' runs of one arrest scenario, from two call signs. */
export function createTeamSimulations(services: SampleServices): CompletedJob[] {
  return ARREST_INDEXES.map((historyIndex, teamIndex) => ({
    ...createPastJob(services, historyIndex),
    isSimulation: true,
    reference: `Team ${'ABCD'.charAt(teamIndex)}`,
    callSign: teamIndex % 2 === 0 ? 'Helimed 99' : 'Medic 1',
  }));
}
