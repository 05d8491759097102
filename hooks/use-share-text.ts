import { useServices } from './use-app';
import { useToast } from './use-toast';

export function useShareText(): (title: string, text: string) => void {
  const { textSharing } = useServices();
  const showToast = useToast();
  return (title, text) => {
    textSharing
      .shareText(title, text)
      .catch(() => showToast('error', 'Could not share', 'Nothing was shared. Try again.'));
  };
}
