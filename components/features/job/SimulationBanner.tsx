import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/primitives/display/Icon';
import { Text } from '@/components/primitives/display/Text';
import { useJobSelector } from '@/hooks/use-job';

export function SimulationBanner({ jobId }: { jobId: string }): ReactElement | null {
  if (!useJobSelector(jobId, (job) => job.isSimulation)) return null;
  return (
    <View className="flex-row items-center justify-center gap-1.5 bg-simulation py-0.5">
      <Icon name="school" color="card" size={14} />
      <Text color="card" className="text-xs font-bold tracking-[1px]">
        SIMULATION
      </Text>
    </View>
  );
}
