import { useServices } from '@/hooks/use-app';
import { useErrorToast } from '@/hooks/use-error-toast';

export function useOpenSystemSettings(): () => void {
  const { printer } = useServices();
  const showError = useErrorToast();
  return () => {
    printer
      .openSettings()
      .catch(() =>
        showError('Could not open settings', 'Open the Settings app and find SceneStamp.'),
      );
  };
}
