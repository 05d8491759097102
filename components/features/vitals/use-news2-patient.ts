import { useJobSelector } from '@/hooks/use-job';
import type { News2Patient } from '@/lib/domain/vitals/news2';

export function useNews2Patient(jobId: string): News2Patient {
  return useJobSelector(jobId, ({ isUnder16OrPregnant }) => ({ isUnder16OrPregnant }));
}
