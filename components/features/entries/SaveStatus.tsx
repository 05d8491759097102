import type { ReactElement } from 'react';

import { Text } from '@/components/primitives/display/Text';
import { joinParts } from '@/lib/domain/text/text-format';

import type { SaveState } from './use-save-state';

const STATE_LABELS: Record<SaveState, string> = {
  saved: 'Saved',
  saving: 'Saving',
  failed: 'Not saved',
};

export function formatSaveState(state: SaveState, detail?: string): string {
  return joinParts([STATE_LABELS[state], detail]);
}

export function SaveStatus({ state, detail }: { state: SaveState; detail?: string }): ReactElement {
  const hasFailed = state === 'failed';
  return (
    <Text
      isTabular
      maxFontSizeMultiplier={1.3}
      color={hasFailed ? 'danger' : 'muted'}
      className={hasFailed ? 'text-xs font-bold' : 'text-xs'}
    >
      {formatSaveState(state, detail)}
    </Text>
  );
}
