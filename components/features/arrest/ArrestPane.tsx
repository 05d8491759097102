import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ScrollColumn } from '@/components/primitives/layout/ScrollColumn';

import { ArrestEventTiles } from './ArrestEventTiles';
import { ArrestFigures } from './ArrestFigures';
import { InitialEventsButton } from './InitialEventsButton';
import { PrimaryArrestButtons } from './PrimaryArrestButtons';
import { useArrestLayout } from './use-arrest-layout';

/** The buttons are pinned below the figures, so a figure or note that appears moves none of them. */
export function ArrestPane({ jobId }: { jobId: string }): ReactElement {
  const layout = useArrestLayout();
  const figures = <ArrestFigures jobId={jobId} layout={layout} />;
  const initialEvents = <InitialEventsButton jobId={jobId} isTile={layout === 'short'} />;
  const eventTiles = <ArrestEventTiles jobId={jobId} layout={layout} />;
  const primaryButtons = <PrimaryArrestButtons jobId={jobId} layout={layout} />;

  if (layout === 'largeText') {
    return (
      <>
        <ScrollColumn className="gap-1.5 py-1.5">
          {figures}
          {eventTiles}
          {initialEvents}
        </ScrollColumn>
        <View className="px-3 py-1">{primaryButtons}</View>
      </>
    );
  }
  const isShort = layout === 'short';
  return (
    <>
      <ScrollColumn className={`pb-0 ${isShort ? 'flex-row gap-1 pt-1' : 'pt-1.5'}`}>
        {figures}
        {isShort && initialEvents}
      </ScrollColumn>
      <View className={`px-3 ${isShort ? 'gap-1 py-1' : 'gap-1.5 py-1.5'}`}>
        {!isShort && initialEvents}
        {eventTiles}
        {primaryButtons}
      </View>
    </>
  );
}
