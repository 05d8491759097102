import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/primitives/feedback/Notice';

import { useSaveState } from '../entries/use-save-state';

export function NotSavedNotice({ jobId }: { jobId: string }): ReactElement | null {
  if (useSaveState(jobId, 'notes') !== 'failed') return null;
  return (
    <View className="px-3 pb-2">
      <Notice
        tone="danger"
        icon="content-save-alert"
        title="Not saved"
        message="Keep the app open, or share the text."
      />
    </View>
  );
}
