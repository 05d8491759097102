import type { ReactElement } from 'react';

import { CARD_CLASSES } from '@/components/primitives/display/Card';
import { ListRow } from '@/components/primitives/display/ListRow';
import { useStores } from '@/hooks/use-app';

/** Replaces the locked part of a screen or sheet whose other parts need no unlocking. */
export function UnlockRow({ title }: { title: string }): ReactElement {
  const { appLock } = useStores();
  return (
    <ListRow
      title={title}
      subtitle="Unlock to see"
      icon="lock-outline"
      className={CARD_CLASSES}
      onPress={() => void appLock.unlock()}
    />
  );
}
