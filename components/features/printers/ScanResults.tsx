import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Text } from '@/components/primitives/display/Text';
import { EmptyState } from '@/components/primitives/feedback/EmptyState';
import { LoadingState } from '@/components/primitives/feedback/LoadingState';
import { type BluetoothDevice, guessModel } from '@/lib/printing/printer';

import { NearbyDeviceList } from './NearbyDeviceList';
import { PROBLEM_TEXTS } from './printer-text';
import { usePrinterActivity } from './use-printers';

const PAIRING_HINT = Platform.select({
  ios: 'Pair a Bixolon in the Settings app first, under Bluetooth. A Zebra needs no pairing.',
  default: 'On Android 11 or older, Location must be on to find a printer.',
});

interface ScanResultsProps {
  onSelect: (device: BluetoothDevice) => void;
}

export function ScanResults({ onSelect }: ScanResultsProps): ReactElement {
  const { scanStatus, nearbyDevices, bluetoothProblem } = usePrinterActivity((state) => state);
  if (bluetoothProblem)
    return <EmptyState icon="bluetooth-off" tone="warning" {...PROBLEM_TEXTS[bluetoothProblem]} />;

  const printers = nearbyDevices.filter((device) => guessModel(device));
  const otherDevices = nearbyDevices.filter((device) => !guessModel(device));
  return (
    <>
      {printers.length === 0 && scanStatus !== 'finished' && (
        <LoadingState message="Looking for printers…" />
      )}
      {printers.length === 0 && scanStatus === 'finished' && (
        <EmptyState
          icon="printer-search"
          title="No printers found"
          message="Switch the printer on, keep it close and scan again."
        />
      )}
      <NearbyDeviceList title="Printers" devices={printers} onSelect={onSelect} />
      <NearbyDeviceList title="Other devices" devices={otherDevices} onSelect={onSelect} />
      <Text color="muted" className="px-4 pt-1 text-center text-sm">
        {PAIRING_HINT}
      </Text>
    </>
  );
}
