import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/primitives/form/Button';
import { NumberPad } from '@/components/primitives/form/NumberPad';
import { ActionBar } from '@/components/primitives/layout/ActionBar';
import { ScrollColumn } from '@/components/primitives/layout/ScrollColumn';
import { useBackHandler } from '@/hooks/use-back-handler';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { READINGS } from '@/lib/domain/vitals/readings';

import { ReadingTiles } from './ReadingTiles';
import { useNews2Patient } from './use-news2-patient';
import { useVitalsForm, type VitalsFormOptions } from './use-vitals-form';
import { VitalsFormStatus } from './VitalsFormStatus';
import { VitalsOptions } from './VitalsOptions';

/** Simulation banner 20, header 80, status 60, and eight rows of 64 with their gaps and padding. */
const ONE_STEP_MIN_HEIGHT = 20 + 80 + 60 + 8 * (64 + 8) + 8;

function useIsTwoStep(): boolean {
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const { hasLargeText } = useWindowLayout();
  return hasLargeText || height - top - bottom < ONE_STEP_MIN_HEIGHT;
}

export function VitalsFormView({
  jobId,
  ...options
}: VitalsFormOptions & { jobId: string }): ReactElement {
  const isTwoStep = useIsTwoStep();
  const patient = useNews2Patient(jobId);
  const form = useVitalsForm(options, isTwoStep);
  const { input, cursor } = form;
  const isOptionsStep = isTwoStep && form.step === 'options';
  const vitalsOptions = <VitalsOptions input={input} onChange={form.changeInput} />;

  useBackHandler(isOptionsStep, () => form.setStep('readings'));

  return (
    <>
      <ScrollColumn className="py-0">
        <VitalsFormStatus patient={patient} input={input} errorMessage={form.errorMessage} />
        <View className="gap-2">
          <ReadingTiles
            input={input}
            cursor={cursor}
            hasCursor={!isOptionsStep}
            onSelect={form.focusField}
          />
          {!isTwoStep && vitalsOptions}
        </View>
      </ScrollColumn>
      <ActionBar>
        {isOptionsStep ? (
          <>
            {vitalsOptions}
            <Button
              label="Back to numbers"
              icon="dialpad"
              onPress={() => form.setStep('readings')}
            />
            <Button label="Save" icon="check" variant="primary" onPress={form.submitForm} />
          </>
        ) : (
          <NumberPad extraKey={READINGS[cursor.field].type.extraKey} onPressKey={form.pressKey}>
            <Button
              label="Next"
              icon="arrow-right"
              size="stacked"
              isDebounced={false}
              className="flex-1"
              onPress={() => form.pressKey('next')}
            />
            <Button
              label={isTwoStep ? 'Oxygen, ACVPU' : 'Save'}
              icon={isTwoStep ? 'chevron-double-right' : 'check'}
              variant="primary"
              size="stacked"
              className="flex-1"
              onPress={isTwoStep ? () => form.setStep('options') : form.submitForm}
            />
          </NumberPad>
        )}
      </ActionBar>
    </>
  );
}
