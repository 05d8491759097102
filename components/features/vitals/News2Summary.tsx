import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/primitives/display/Text';
import { joinParts } from '@/lib/domain/text/text-format';
import type { News2Result } from '@/lib/domain/vitals/news2';
import { formatNews2Flag, formatNews2Result } from '@/lib/domain/vitals/vitals-format';

import { News2Chip } from './News2Chip';

/** Larger notes would push the table off a small screen. */
const MAX_NOTE_SCALE = 1.3;

interface News2SummaryProps {
  result: News2Result;
  /** Says which set the score belongs to, where that is not evident. */
  caption?: string;
}

/** A set's score in full, or the reason that it has none, and any parameter that scores 3. */
export function News2Summary({ result, caption }: News2SummaryProps): ReactElement {
  const flagText = formatNews2Flag(result);
  const remark = result.isApplicable ? result.isComplete && 'adult score' : 'under 16 or pregnant';
  const note = joinParts([caption, remark]);
  return (
    <View testID="news2-summary" className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <News2Chip text={formatNews2Result(result)} band={result.band} />
      {note ? (
        <Text
          color="muted"
          maxFontSizeMultiplier={MAX_NOTE_SCALE}
          className="shrink text-xs font-medium"
        >
          {note}
        </Text>
      ) : null}
      {flagText ? (
        <Text
          color="danger"
          maxFontSizeMultiplier={MAX_NOTE_SCALE}
          className="shrink text-xs font-semibold"
        >
          {flagText}
        </Text>
      ) : null}
    </View>
  );
}
