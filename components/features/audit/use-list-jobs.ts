import { useNavigator } from '@/hooks/use-navigator';
import { useSheet } from '@/hooks/use-sheet';

/** Returns a function that opens the list of the jobs behind an audit figure. */
export function useListJobs(): (title: string, jobIds: string[]) => void {
  const navigator = useNavigator();
  const { closeSheet } = useSheet();
  return (title, jobIds) => {
    closeSheet();
    navigator.navigate('JobSubset', { title, jobIds });
  };
}
