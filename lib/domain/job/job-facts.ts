import isEqual from 'fast-deep-equal';

import type { Timestamp } from '../time/timestamp';
import type { Job, JobFacts } from './job';
import { addCorrectionAction } from './job-updates';

const FACT_FORMATTERS: { [Name in keyof JobFacts]: (value: JobFacts[Name]) => string } = {
  isSimulation: (isSimulation) => (isSimulation ? 'Simulation' : 'Real job'),
  isUnder16OrPregnant: (isSet) => `Under 16 or pregnant: ${isSet ? 'yes' : 'no'}`,
  callSign: (callSign) => (callSign ? `Call sign ${callSign}` : 'No call sign'),
};

function getFactNames(facts: Partial<JobFacts>): (keyof JobFacts)[] {
  return Object.keys(facts) as (keyof JobFacts)[];
}

function formatFact<Name extends keyof JobFacts>(name: Name, facts: Partial<JobFacts>): string {
  const value: JobFacts[Name] | undefined = facts[name];
  return value === undefined ? '' : FACT_FORMATTERS[name](value);
}

export function formatJobFacts(facts: Partial<JobFacts>): string {
  return getFactNames(facts)
    .map((name) => formatFact(name, facts))
    .join(', ');
}

/** Sets `facts` as one action, and keeps the values that they replace as a correction. */
export function correctJobFacts<T extends Job>(
  job: T,
  facts: Partial<JobFacts>,
  correctedAt: Timestamp,
): T {
  const changedNames = getFactNames(facts).filter((name) => !isEqual(job[name], facts[name]));
  if (changedNames.length === 0) return job;
  const oldValue = Object.fromEntries(changedNames.map((name) => [name, job[name]]));
  const newValue = Object.fromEntries(changedNames.map((name) => [name, facts[name]]));
  return addCorrectionAction(
    { ...job, ...newValue },
    { kind: 'facts', correctedAt, oldValue, newValue },
  );
}

/** Like a note, the reference is not versioned, so a name typed into it can be removed. */
export function setJobReference(job: Job, reference: string | null): Job {
  return reference === job.reference ? job : { ...job, reference };
}
