import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/primitives/display/Card';
import { Text } from '@/components/primitives/display/Text';
import { describeCorrection } from '@/lib/domain/job/correction-format';
import { getTypedTexts } from '@/lib/domain/job/erase-text';
import type { Correction } from '@/lib/domain/job/job';
import { formatClockTime, type TimeStyle } from '@/lib/domain/time/time-format';

import { EraseTextButton } from '../job/EraseTextButton';

interface CorrectionCardProps {
  jobId: string;
  correction: Correction;
  timeStyle: TimeStyle;
}

export function CorrectionCard({
  jobId,
  correction,
  timeStyle,
}: CorrectionCardProps): ReactElement {
  const { action, oldValue, newValue } = describeCorrection(correction, timeStyle);
  const correctedAt = formatClockTime(correction.correctedAt, { ...timeStyle, showsDate: true });
  const entryWithText =
    correction.kind === 'entry' &&
    [correction.oldValue, correction.newValue].find(
      (entry) => entry && getTypedTexts(entry).length > 0,
    );
  return (
    <Card className="flex-row items-center rounded-xl pl-3 pr-1">
      <View accessible className="flex-1 py-2 pr-2">
        <Text className="text-sm font-semibold">{`${action} at ${correctedAt}`}</Text>
        {oldValue && <Text color="muted" className="text-sm">{`Was: ${oldValue}`}</Text>}
        {newValue && <Text color="muted" className="text-sm">{`Now: ${newValue}`}</Text>}
      </View>
      {entryWithText && (
        <EraseTextButton jobId={jobId} entryId={entryWithText.id} size="compact" variant="ghost" />
      )}
    </Card>
  );
}
