import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Button } from '@/components/primitives/form/Button';
import { NumberPad } from '@/components/primitives/form/NumberPad';
import { useBackHandler } from '@/hooks/use-back-handler';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { READINGS } from '@/lib/domain/vitals/readings';

import { LatestSetCard } from './LatestSetCard';
import { ReadingTiles } from './ReadingTiles';
import { useVitalsForm, type VitalsFormControls, type VitalsFormOptions } from './use-vitals-form';
import { VitalsFormStatus } from './VitalsFormStatus';
import { VitalsOptionRows } from './VitalsOptionRows';

/** The height of a simulation banner, the header, and `rowCount` rows of 64 with gaps of 4. */
function getFormHeight(rowCount: number): number {
  return 20 + 64 + rowCount * 68 - 4;
}

/** The score, three rows of readings and four of keys. */
const READINGS_STEP_HEIGHT = getFormHeight(8);
/** The same, and two rows of options. */
const ONE_STEP_HEIGHT = getFormHeight(10);

interface KeypadProps {
  form: VitalsFormControls;
  /** The primary button, placed below Next. */
  children: ReactNode;
}

function Keypad({ form, children }: KeypadProps): ReactElement {
  const extraKey = useStore(form.viewStore, ({ cursor }) => READINGS[cursor.field].type.extraKey);
  return (
    <NumberPad extraKey={extraKey} onPressKey={form.pressKey}>
      <Button
        label="Unrecordable"
        icon="cancel"
        size="compact"
        isDebounced={false}
        className="px-0"
        onPress={() => form.pressKey('unrecordable')}
      />
      <Button
        label="Next"
        icon="arrow-right"
        size="stacked"
        isDebounced={false}
        className="flex-1"
        onPress={() => form.pressKey('next')}
      />
      {children}
    </NumberPad>
  );
}

interface VitalsFormViewProps extends VitalsFormOptions {
  jobId: string;
}

export function VitalsFormView({ jobId, ...options }: VitalsFormViewProps): ReactElement {
  const form = useVitalsForm(options);
  const { isTablet, hasLargeText } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const height = useWindowDimensions().height - insets.top - insets.bottom;
  const isTwoStep = !isTablet && (hasLargeText || height < ONE_STEP_HEIGHT);
  const isOptionsStep = useStore(form.viewStore, ({ step }) => isTwoStep && step === 'options');
  const showReadingsStep = (): void => form.viewStore.setState({ step: 'readings' });

  useBackHandler(isOptionsStep, showReadingsStep);

  const hasScore = isTablet || isOptionsStep || height >= READINGS_STEP_HEIGHT;
  const status = <VitalsFormStatus jobId={jobId} form={form} hasScore={hasScore} />;
  const tiles = <ReadingTiles form={form} hasOnePage={isTablet} hasCursor={!isOptionsStep} />;
  const keypad = (
    <Keypad form={form}>
      <Button
        label={isTwoStep ? 'Oxygen, ACVPU' : 'Save'}
        icon={isTwoStep ? 'chevron-double-right' : 'check'}
        variant="primary"
        size={isTwoStep ? 'compact' : 'stacked'}
        onPress={isTwoStep ? () => form.viewStore.setState({ step: 'options' }) : form.submitForm}
      />
    </Keypad>
  );

  if (isTablet) {
    return (
      <View className="flex-1 flex-row gap-4 px-3 pb-3 pt-2">
        <View className="flex-1 justify-end gap-1">
          {tiles}
          <VitalsOptionRows form={form} />
        </View>
        <View className="flex-1 justify-end gap-3">
          <LatestSetCard jobId={jobId} />
          {status}
          {keypad}
        </View>
      </View>
    );
  }
  return (
    <View className="flex-1 justify-end gap-1 px-3 pb-0.5">
      {status}
      {tiles}
      {(!isTwoStep || isOptionsStep) && <VitalsOptionRows form={form} />}
      {isOptionsStep ? (
        <View className="flex-row gap-1">
          <Button
            label="Numbers"
            icon="dialpad"
            size="compact"
            className="w-[32.6%]"
            onPress={showReadingsStep}
          />
          <Button
            label="Save"
            icon="check"
            variant="primary"
            className="flex-1"
            onPress={form.submitForm}
          />
        </View>
      ) : (
        keypad
      )}
    </View>
  );
}
