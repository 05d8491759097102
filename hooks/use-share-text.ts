import { useServices } from './use-app';
import { useShareFailureToast } from './use-share-failure-toast';

export function useShareText(): (title: string, text: string) => void {
  const { textSharing } = useServices();
  const showShareFailure = useShareFailureToast();
  return (title, text) => {
    textSharing.shareText(title, text).catch(showShareFailure);
  };
}
