import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/primitives/display/Icon';
import { Text } from '@/components/primitives/display/Text';
import { Button } from '@/components/primitives/form/Button';
import { PressTarget } from '@/components/primitives/form/PressTarget';
import { useJobSelector } from '@/hooks/use-job';
import { useJobActions } from '@/hooks/use-job-actions';
import { useSheet } from '@/hooks/use-sheet';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { MARKER } from '@/lib/domain/catalogue/catalogue';
import { PHASE_LABELS } from '@/lib/domain/job/labels';
import { getNextPhase, getPhaseTimes } from '@/lib/domain/job/phases';

import { EndJobSheet } from '../end-job/EndJobSheet';
import { PHASE_ICONS } from '../job/appearance';

export function PhaseActions({
  jobId,
  hasMark,
}: {
  jobId: string;
  hasMark: boolean;
}): ReactElement {
  const nextPhase = useJobSelector(jobId, (job) => getNextPhase(getPhaseTimes(job)));
  const { stampPhaseNow, logEventNow } = useJobActions(jobId);
  const { openSheet } = useSheet();
  const { isShort, hasLargeText } = useWindowLayout();
  const title = nextPhase ? PHASE_LABELS[nextPhase] : 'End job';

  return (
    <View className={`flex-row gap-2 ${isShort ? 'min-h-[72px]' : 'min-h-24'}`}>
      {hasMark && (
        <Button
          label="Mark"
          icon="flag"
          size="stacked"
          className="w-20 rounded-2xl"
          onPress={() => logEventNow(MARKER)}
        />
      )}
      <PressTarget
        label={nextPhase ? `Next phase, ${title}` : title}
        className="flex-1 items-center justify-center rounded-2xl bg-primary p-2"
        onPress={() =>
          nextPhase ? stampPhaseNow(nextPhase) : openSheet(<EndJobSheet jobId={jobId} />)
        }
      >
        <Text
          color="primary-foreground"
          maxFontSizeMultiplier={1.3}
          className="text-sm font-medium"
        >
          {nextPhase ? 'Next phase' : 'At hospital'}
        </Text>
        <View className="flex-row items-center gap-2">
          {!hasLargeText && (
            <Icon
              name={nextPhase ? PHASE_ICONS[nextPhase] : 'stop-circle-outline'}
              color="primary-foreground"
              size={28}
            />
          )}
          <Text
            color="primary-foreground"
            maxFontSizeMultiplier={1.15}
            className="shrink text-2xl font-bold"
          >
            {title}
          </Text>
        </View>
      </PressTarget>
    </View>
  );
}
