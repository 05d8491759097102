import { useErrorToast } from './use-error-toast';

/** Returns the function that tells the user that the system share sheet failed. */
export function useShareFailureToast(): () => void {
  const showError = useErrorToast();
  return () => showError('Could not share', 'Nothing was shared. Try again.');
}
