import type { ReactElement } from 'react';

import { CARD_CLASSES } from '@/components/primitives/display/Card';
import { Icon } from '@/components/primitives/display/Icon';
import { Text } from '@/components/primitives/display/Text';
import { PressTarget } from '@/components/primitives/form/PressTarget';
import { SwitchRow } from '@/components/primitives/form/SwitchRow';
import { ActionBar } from '@/components/primitives/layout/ActionBar';
import { useServices, useStores } from '@/hooks/use-app';
import { useGetNow } from '@/hooks/use-clock';
import { useNavigator } from '@/hooks/use-navigator';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { createJob } from '@/lib/domain/job/job-updates';

export function StartJobControls(): ReactElement {
  const { createId } = useServices();
  const { jobs, settings, nextJob } = useStores();
  const { isSimulation, setIsSimulation } = useStoreSelector(nextJob, (state) => state);
  const getNow = useGetNow();
  const navigator = useNavigator();
  const { isShort } = useWindowLayout();

  function startJob(): void {
    if (!jobs.getState().isLoaded) {
      navigator.navigate('StorageProblems');
      return;
    }
    const { headings } = settings.getState().data;
    jobs.startJob(createJob({ id: createId(), createdAt: getNow(), isSimulation, headings }));
    setIsSimulation(false);
  }

  return (
    <ActionBar>
      <SwitchRow
        title="Simulation"
        subtitle="For training and debriefs"
        icon="school"
        tone="simulation"
        className={CARD_CLASSES}
        isOn={isSimulation}
        onChange={setIsSimulation}
      />
      <PressTarget
        label="Start Job"
        haptic="success"
        className={`flex-row items-center justify-center gap-2 rounded-2xl ${isShort ? 'min-h-24' : 'min-h-36'} ${isSimulation ? 'bg-simulation' : 'bg-primary'}`}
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
