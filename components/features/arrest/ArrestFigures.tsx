import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/primitives/display/Text';
import { useJobSubset } from '@/hooks/use-job';
import {
  affectsArrestFigures,
  getArrestFigureKeys,
  getArrestNotes,
} from '@/lib/domain/arrest/arrest-times';

import { ArrestBar } from './ArrestBar';
import { FigureButton } from './FigureButton';
import { type ArrestLayout, useHasStackedFigures } from './use-arrest-layout';

const CARD_PADDING_CLASSES: Record<ArrestLayout, string> = {
  short: 'flex-1 px-1.5 pb-0.5',
  tall: 'grow px-3',
  tablet: 'grow px-5 pb-1',
  largeText: 'px-3 py-1',
};

export function ArrestFigures({
  jobId,
  layout,
}: {
  jobId: string;
  layout: ArrestLayout;
}): ReactElement {
  const job = useJobSubset(jobId, affectsArrestFigures);
  const isStacked = useHasStackedFigures(layout);
  const figureKeys = getArrestFigureKeys(job);
  const notes = getArrestNotes(job);
  // A card with one row of figures has a fixed height, so a note takes the room of the bar and the captions.
  const isNoteOnly = notes.length > 0 && !isStacked;
  return (
    <View
      className={`justify-center rounded-2xl border border-border bg-card ${CARD_PADDING_CLASSES[layout]}`}
    >
      <View className={isStacked ? 'grow' : 'flex-row'}>
        {figureKeys.map((key) => (
          <FigureButton
            key={key}
            job={job}
            figureKey={key}
            layout={layout}
            isStacked={isStacked}
            isNarrow={figureKeys.length > 3}
            hasNote={isNoteOnly}
          />
        ))}
      </View>
      {!isNoteOnly && (
        <ArrestBar job={job} className={layout === 'short' ? 'my-0.5' : 'mb-1 mt-1.5'} />
      )}
      {notes.map((note) => (
        <Text
          key={note}
          color="warning"
          className={`font-medium ${isNoteOnly && layout !== 'tablet' ? 'text-xs leading-[14px]' : 'text-sm'}`}
        >
          {note}
        </Text>
      ))}
    </View>
  );
}
