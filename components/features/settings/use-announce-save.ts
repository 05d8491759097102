import { useStores } from '@/hooks/use-app';
import { useConfirmation } from '@/hooks/use-confirmation';
import { useErrorToast } from '@/hooks/use-error-toast';

/** Returns a function that shows `message` once the settings are in storage, or else an error. */
export function useAnnounceSave(): (message: string) => void {
  const { settings } = useStores();
  const showConfirmation = useConfirmation();
  const showError = useErrorToast();
  return (message) =>
    void settings.flush().then((isSaved) => {
      if (isSaved) showConfirmation(message);
      else showError('Not saved', 'Keep the app open, and it will try again.');
    });
}
