import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/primitives/display/Icon';
import { Text } from '@/components/primitives/display/Text';
import { PHASE_LABELS } from '@/lib/domain/job/labels';

import { PHASE_ICONS } from '../job/appearance';
import { canFitLabel, PHASE_ROW_HEIGHT, PLOT_INSET } from './chart-metrics';
import { getExtent, type TimeScale } from './timeline-layout';
import type { PhaseBand } from './timeline-model';

const ICON_SIZE = 16;
const BAND_GAP = 2;
const MIN_BAND_WIDTH = 3;
const LABEL_MARGIN = ICON_SIZE + 10;

/** Each band shows its phase's icon and name, as far as its width allows. */
export function PhaseBands({
  bands,
  scale,
}: {
  bands: PhaseBand[];
  scale: TimeScale;
}): ReactElement {
  return (
    <View style={{ height: PHASE_ROW_HEIGHT, marginHorizontal: PLOT_INSET }}>
      {bands.map((band) => {
        const extent = getExtent(scale, band);
        if (!extent) return null;
        const label = PHASE_LABELS[band.phase];
        const width = Math.max(extent.width - BAND_GAP, MIN_BAND_WIDTH);
        return (
          <View
            key={band.phase}
            className="absolute bottom-1 top-0 flex-row items-center justify-center gap-1 rounded-md bg-success"
            style={{ left: extent.x, width }}
          >
            {width >= ICON_SIZE && (
              <Icon name={PHASE_ICONS[band.phase]} color="card" size={ICON_SIZE} />
            )}
            {canFitLabel(label, width - LABEL_MARGIN) && (
              <Text color="card" maxFontSizeMultiplier={1} className="text-xs font-semibold">
                {label}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}
