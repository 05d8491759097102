import type { ReactElement } from 'react';

import { Card } from '@/components/primitives/display/Card';
import { Text } from '@/components/primitives/display/Text';
import { describeCorrection } from '@/lib/domain/job/entry-format';
import type { Correction } from '@/lib/domain/job/job';
import { formatClockTime, type TimeStyle } from '@/lib/domain/time/time-format';

interface CorrectionCardProps {
  correction: Correction;
  timeStyle: TimeStyle;
}

export function CorrectionCard({ correction, timeStyle }: CorrectionCardProps): ReactElement {
  const { action, oldValue, newValue } = describeCorrection(correction, timeStyle);
  const correctedAt = formatClockTime(correction.correctedAt, { ...timeStyle, showsDate: true });
  return (
    <Card accessible className="rounded-xl px-3 py-2">
      <Text className="text-sm font-semibold">{`${action} at ${correctedAt}`}</Text>
      {oldValue && <Text color="muted" className="text-sm">{`Was: ${oldValue}`}</Text>}
      {newValue && <Text color="muted" className="text-sm">{`Now: ${newValue}`}</Text>}
    </Card>
  );
}
