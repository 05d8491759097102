import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CARD_CLASSES } from '@/components/primitives/display/Card';
import { Icon } from '@/components/primitives/display/Icon';
import { Text } from '@/components/primitives/display/Text';
import { PressTarget } from '@/components/primitives/form/PressTarget';
import { SwitchRow } from '@/components/primitives/form/SwitchRow';
import { ActionBar } from '@/components/primitives/layout/ActionBar';
import { useStores } from '@/hooks/use-app';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { useWindowLayout } from '@/hooks/use-window-layout';

import { useStartJob } from './use-start-job';

export function StartJobControls(): ReactElement {
  const { isSimulation, setIsSimulation } = useStoreSelector(useStores().nextJob, (state) => state);
  const { startJob, startArrestJob } = useStartJob();
  const { isShort } = useWindowLayout();
  return (
    <ActionBar>
      <SwitchRow
        title="Simulation"
        icon="school"
        tone="simulation"
        className={CARD_CLASSES}
        isOn={isSimulation}
        onChange={setIsSimulation}
      />
      <PressTarget
        label="Cardiac arrest, starts a job and stamps At patient"
        haptic="success"
        className={`flex-row items-center justify-center gap-2.5 rounded-2xl border border-danger-border bg-danger-fill px-3 ${isShort ? '' : 'min-h-[76px]'}`}
        onPress={startArrestJob}
      >
        <Icon name="heart-flash" color="danger" size={32} />
        <View className="shrink">
          <Text color="danger" maxFontSizeMultiplier={1.3} className="text-xl font-bold">
            Cardiac arrest
          </Text>
          <Text color="danger" maxFontSizeMultiplier={1.15} className="text-sm">
            Starts a job and stamps At patient
          </Text>
        </View>
      </PressTarget>
      <PressTarget
        label="Start Job"
        haptic="success"
        className={`flex-row items-center justify-center gap-2 rounded-2xl ${isShort ? 'min-h-20' : 'min-h-32'} ${isSimulation ? 'bg-simulation' : 'bg-primary'}`}
        onPress={startJob}
      >
        <Icon name="play" color="primary-foreground" size={40} />
        <Text color="primary-foreground" maxFontSizeMultiplier={1.5} className="text-3xl font-bold">
          Start Job
        </Text>
      </PressTarget>
    </ActionBar>
  );
}
