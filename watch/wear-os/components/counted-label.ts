import type { WatchJob } from '@/lib/watch/protocol/protocol';

/** Returns `Shock`, or `Shock ×3` once the job has some. */
export function formatCountedLabel(
  job: WatchJob,
  { code, label }: { code: string; label: string },
): string {
  const count = job.counts[code];
  return count ? `${label} ×${count}` : label;
}
