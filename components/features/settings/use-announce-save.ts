import { useStores } from '@/hooks/use-app';
import { useConfirmation } from '@/hooks/use-confirmation';

/** Returns a function that shows `message` once the settings are in storage. */
export function useAnnounceSave(): (message: string) => void {
  const { settings } = useStores();
  const showConfirmation = useConfirmation();
  return (message) =>
    void settings.flush().then((isSaved) => {
      if (isSaved) showConfirmation(message);
    });
}
