import type { InitialEventCode } from '@/lib/domain/job';

export function InitialEventSheet(_props: { jobId: string; code: InitialEventCode }): null {
  return null;
}
