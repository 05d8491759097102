import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { CARD_CLASSES } from '@/components/primitives/display/Card';
import { SectionLabel } from '@/components/primitives/display/SectionLabel';
import { Text } from '@/components/primitives/display/Text';
import { Button } from '@/components/primitives/form/Button';
import { SwitchRow } from '@/components/primitives/form/SwitchRow';
import { TileGrid } from '@/components/primitives/layout/TileGrid';

import type { DevServices } from '../dev-services';
import {
  eraseStorage,
  storeDamagedJob,
  storeLongLabels,
  storeRunningJob,
  storeSampleHistory,
  storeTeamSimulations,
} from '../samples/sample-storage';

const STORAGE_ACTIONS: Record<string, (services: DevServices) => Promise<void>> = {
  'Running trauma job': (services) => storeRunningJob(services, { scenario: 'trauma' }),
  'Running arrest': (services) => storeRunningJob(services, { scenario: 'arrest' }),
  'Major trauma in transit': (services) => storeRunningJob(services, { scenario: 'majorTrauma' }),
  'ROSC in transit': (services) => storeRunningJob(services, { scenario: 'shockableArrest' }),
  'Job with 50 events': (services) =>
    storeRunningJob(services, { scenario: 'arrest', eventCount: 50 }),
  'Job with 500 events': (services) =>
    storeRunningJob(services, { scenario: 'arrest', eventCount: 500 }),
  '40 past jobs': (services) => storeSampleHistory(services, { jobCount: 40 }),
  '500 past jobs': (services) => storeSampleHistory(services, { jobCount: 500, eventCount: 50 }),
  '5,000 past jobs': (services) => storeSampleHistory(services, { jobCount: 5000, eventCount: 50 }),
  'Four teams’ simulations': storeTeamSimulations,
  'Long labels': storeLongLabels,
  'Damaged job': (services) => storeDamagedJob(services, { isListed: false }),
  'Damaged listed job': (services) => storeDamagedJob(services, { isListed: true }),
  'Erase everything': eraseStorage,
};

interface StorageControlsProps {
  services: DevServices;
  onRelaunch: () => void;
}

export function StorageControls({ services, onRelaunch }: StorageControlsProps): ReactElement {
  const { faults } = services.storage;
  const { failsWrites } = useStore(faults);
  const [status, setStatus] = useState('');

  async function runAction(
    label: string,
    action: (services: DevServices) => Promise<void>,
  ): Promise<void> {
    setStatus(`Working: ${label}`);
    await action(services);
    onRelaunch();
    setStatus(`Done: ${label}`);
  }

  return (
    <>
      <SectionLabel>Storage and sample data</SectionLabel>
      <SwitchRow
        title="Fail writes"
        className={CARD_CLASSES}
        isOn={failsWrites}
        onChange={(isOn) => faults.setState({ failsWrites: isOn })}
      />
      <TileGrid columnCount={3}>
        {Object.entries(STORAGE_ACTIONS).map(([label, action]) => (
          <Button
            key={label}
            label={label}
            size="stacked"
            className="flex-1"
            isDisabled={failsWrites}
            onPress={() => void runAction(label, action)}
          />
        ))}
      </TileGrid>
      <Text color="muted" className="text-sm">
        {status}
      </Text>
    </>
  );
}
