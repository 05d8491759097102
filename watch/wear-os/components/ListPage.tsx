import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useBackHandler } from '@/hooks/use-back-handler';
import type { WatchJob } from '@/lib/watch/protocol/protocol';

import { CompactHeader } from './StopwatchHeader';
import { WatchButton } from './WatchButton';

interface ListPageProps {
  job: WatchJob;
  onBack: () => void;
  children: ReactNode;
}

/** Stays open after a tap, so that the row shows the new count or time. */
export function ListPage({ job, onBack, children }: ListPageProps): ReactElement {
  useBackHandler(true, onBack);
  return (
    <View className="absolute inset-0 gap-1 bg-background">
      <CompactHeader job={job} />
      <ScrollView contentContainerClassName="gap-1 px-3 pb-12">
        {children}
        <WatchButton
          label="Back"
          icon="chevron-left"
          variant="neutral"
          haptic="selection"
          onPress={onBack}
        />
      </ScrollView>
    </View>
  );
}
