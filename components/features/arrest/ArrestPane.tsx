import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ScrollColumn } from '@/components/primitives/layout/ScrollColumn';
import { useWindowLayout } from '@/hooks/use-window-layout';

import { ArrestEventTiles } from './ArrestEventTiles';
import { ArrestFigures } from './ArrestFigures';
import { InitialEventsRow } from './InitialEventsRow';
import { PrimaryArrestButtons } from './PrimaryArrestButtons';

export function ArrestPane({ jobId }: { jobId: string }): ReactElement {
  const { isShort, hasLargeText } = useWindowLayout();
  const eventTiles = <ArrestEventTiles jobId={jobId} />;

  // The figures change height, so every event button is pinned below them or scrolls above them.
  return (
    <>
      <ScrollColumn className="gap-1.5 py-0">
        {hasLargeText && eventTiles}
        <ArrestFigures jobId={jobId} />
        <InitialEventsRow jobId={jobId} />
      </ScrollColumn>
      <View className={`px-3 ${isShort ? 'gap-1 py-1' : 'gap-1.5 py-1.5'}`}>
        {!hasLargeText && eventTiles}
        <PrimaryArrestButtons jobId={jobId} />
      </View>
    </>
  );
}
