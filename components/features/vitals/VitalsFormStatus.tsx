import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/primitives/display/Icon';
import { Text } from '@/components/primitives/display/Text';
import { PressTarget } from '@/components/primitives/form/PressTarget';
import { useJobActions } from '@/hooks/use-job-actions';
import { calculateNews2, type News2Band } from '@/lib/domain/vitals/news2';
import { READING_FIELDS } from '@/lib/domain/vitals/readings';
import { formatNews2Result } from '@/lib/domain/vitals/vitals-format';
import { parseVitalsInput, type VitalsInput } from '@/lib/domain/vitals/vitals-input';
import { EMPTY_VITALS_MESSAGE } from '@/lib/validations/vitals-form';

import { News2Chip } from './News2Chip';
import { useNews2Patient } from './use-news2-patient';
import type { VitalsFormControls } from './use-vitals-form';
import { getVisibleError } from './vitals-keypad';

const MAX_FONT_SCALE = 1.3;

function Under16OrPregnantSwitch({ jobId }: { jobId: string }): ReactElement {
  const { isUnder16OrPregnant: isOn } = useNews2Patient(jobId);
  const { correctFacts } = useJobActions(jobId);
  return (
    <PressTarget
      role="switch"
      label="Under 16 or pregnant"
      isSelected={isOn}
      haptic="selection"
      className={`w-[32.6%] items-center justify-center rounded-xl bg-card px-2 ${isOn ? 'border-2 border-primary' : 'border border-border'}`}
      onPress={() => correctFacts({ isUnder16OrPregnant: !isOn })}
    >
      <Icon name={isOn ? 'toggle-switch' : 'toggle-switch-off-outline'} size={26} />
      <Text
        maxFontSizeMultiplier={1.15}
        className="text-center text-xs font-semibold leading-[14px]"
      >
        Under 16 or pregnant
      </Text>
    </PressTarget>
  );
}

function LiveScore({ text, band }: { text: string; band: News2Band | undefined }): ReactElement {
  return (
    <View accessible testID="live-news2" className="flex-1 gap-0.5 px-1">
      {band && <News2Chip text={text} band={band} />}
      <Text color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE} className="text-xs font-medium">
        {band ? 'Adult score' : text}
      </Text>
    </View>
  );
}

function ErrorMessage({ message }: { message: string }): ReactElement {
  return (
    <View role="alert" aria-live="assertive" className="flex-1 flex-row items-center gap-1.5 px-1">
      <Icon name="alert-circle" color="danger" size={18} />
      <Text color="danger" maxFontSizeMultiplier={1.15} className="flex-1 text-sm font-medium">
        {message}
      </Text>
    </View>
  );
}

interface VitalsFormStatusProps {
  jobId: string;
  form: VitalsFormControls;
  /** False where there is room only for an error. */
  hasScore: boolean;
}

/** The live score or, in its place and next to the fields, the error nearest to the cursor. */
export function VitalsFormStatus({ jobId, form, hasScore }: VitalsFormStatusProps): ReactElement {
  const patient = useNews2Patient(jobId);
  const input = useWatch({ control: form.control, compute: (values: VitalsInput) => values });
  const errorMessage = useStore(form.viewStore, ({ cursor, wasSubmittedEmpty }) =>
    wasSubmittedEmpty
      ? EMPTY_VITALS_MESSAGE
      : [cursor.field, ...READING_FIELDS]
          .map((field) => getVisibleError(field, { input, cursor }))
          .find(Boolean),
  );
  const result = calculateNews2(parseVitalsInput(input), patient);
  const resultText = formatNews2Result(result);
  const isPending = result.isApplicable && !result.isComplete;
  return (
    <StatusRow
      jobId={jobId}
      errorMessage={errorMessage}
      scoreText={hasScore ? `${isPending ? 'No NEWS2 yet. ' : ''}${resultText}` : null}
      band={result.band}
    />
  );
}

interface StatusRowProps {
  jobId: string;
  errorMessage: string | null | undefined;
  scoreText: string | null;
  band: News2Band | undefined;
}

/** Takes only primitives, so a key that changes none of them re-renders no view. */
function StatusRow({ jobId, errorMessage, scoreText, band }: StatusRowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-1">
      {errorMessage ? (
        <ErrorMessage message={errorMessage} />
      ) : (
        scoreText !== null && <LiveScore text={scoreText} band={band} />
      )}
      {scoreText !== null && <Under16OrPregnantSwitch jobId={jobId} />}
    </View>
  );
}
