import { type ReactElement, type ReactNode, useCallback, useEffect, useState } from 'react';

import { ConfirmationTextContext, SetConfirmationContext } from '@/hooks/use-confirmation';

const CONFIRMATION_DURATION_MS = 5000;

export function ConfirmationProvider({ children }: { children: ReactNode }): ReactElement {
  // An object, so that repeating the same text restarts the timer.
  const [confirmation, setConfirmation] = useState<{ text: string } | null>(null);
  const setText = useCallback((text: string) => setConfirmation({ text }), []);

  useEffect(() => {
    if (!confirmation) return;
    const timerId = setTimeout(() => setConfirmation(null), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timerId);
  }, [confirmation]);

  return (
    <SetConfirmationContext value={setText}>
      <ConfirmationTextContext value={confirmation?.text ?? null}>
        {children}
      </ConfirmationTextContext>
    </SetConfirmationContext>
  );
}
