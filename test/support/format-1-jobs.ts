import fixture from '../fixtures/storage-format-1.json';

const [, { data: template }] = Object.entries(fixture.phone).find(([key]) =>
  key.startsWith('job:'),
)!;

export const FORMAT_1_JOB =
  template as (typeof fixture.phone)['active-state']['data']['pendingJobs'][0];

/** Returns, by key, copies of the fixture's completed job whose ids are `job-0`, `job-1` and so on. */
export function createFormat1Records(jobCount: number): Record<string, string> {
  const entries = Array.from({ length: jobCount }, (_, index) => [
    `job:job-${index}`,
    JSON.stringify({ schemaVersion: 1, data: { ...FORMAT_1_JOB, id: `job-${index}` } }),
  ]);
  return Object.fromEntries(entries);
}
