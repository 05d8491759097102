import type { JobSnapshot } from '@/lib/watch/protocol/protocol';

/** Returns `Shock`, or `Shock ×3` once the job has some. */
export function formatCountedLabel(
  job: JobSnapshot,
  { code, label }: { code: string; label: string },
): string {
  const count = job.counts[code];
  return count ? `${label} ×${count}` : label;
}
