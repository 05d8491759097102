import { useServices } from '@/hooks/use-app';
import { useToast } from '@/hooks/use-toast';

export function useOpenSystemSettings(): () => void {
  const { printer } = useServices();
  const showToast = useToast();
  return () => {
    printer
      .openSettings()
      .catch(() =>
        showToast('error', 'Could not open settings', 'Open the Settings app and find SceneStamp.'),
      );
  };
}
