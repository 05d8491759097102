import { useToast } from './use-toast';

/** Returns the function that tells the user that the system share sheet failed. */
export function useShareFailureToast(): () => void {
  const showToast = useToast();
  return () => showToast('error', 'Could not share', 'Nothing was shared. Try again.');
}
