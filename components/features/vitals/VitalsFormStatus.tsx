import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/primitives/display/Card';
import { Text } from '@/components/primitives/display/Text';
import { FieldError } from '@/components/primitives/form/FieldError';
import { calculateNews2, type News2Patient } from '@/lib/domain/vitals/news2';
import { formatNews2Result, NEWS2_LIMITS } from '@/lib/domain/vitals/vitals-format';
import { parseVitalsInput, type VitalsInput } from '@/lib/domain/vitals/vitals-input';

import { News2Chip } from './News2Chip';

const STATUS_CLASSES = 'min-h-[60px] rounded-xl px-3 py-1';

interface VitalsFormStatusProps {
  input: VitalsInput;
  patient: News2Patient;
  errorMessage: string | null;
}

/** The live score or, in its place and next to the fields, an error. No control moves between them. */
export function VitalsFormStatus({
  input,
  patient,
  errorMessage,
}: VitalsFormStatusProps): ReactElement {
  if (errorMessage) {
    return (
      <Card
        className={`${STATUS_CLASSES} mt-auto justify-center border-danger-border bg-danger-fill px-2`}
      >
        <FieldError message={errorMessage} />
      </Card>
    );
  }
  const result = calculateNews2(parseVitalsInput(input), patient);
  return (
    <Card
      accessible
      testID="live-news2"
      className={`${STATUS_CLASSES} mb-auto flex-row items-center justify-between gap-3`}
    >
      <View className="shrink">
        {result.isComplete ? (
          <News2Chip text={formatNews2Result(result)} band={result.band} />
        ) : (
          <Text maxFontSizeMultiplier={1.3} className="font-semibold">
            NEWS2
          </Text>
        )}
      </View>
      <Text
        color="muted"
        maxFontSizeMultiplier={1.3}
        className="min-w-[100px] flex-1 text-right text-xs"
      >
        {result.isComplete ? NEWS2_LIMITS : formatNews2Result(result)}
      </Text>
    </Card>
  );
}
