import type { ReactElement } from 'react';

import { Badge } from '@/components/primitives/display/Badge';
import { Card } from '@/components/primitives/display/Card';
import { ListRow } from '@/components/primitives/display/ListRow';
import { SectionLabel } from '@/components/primitives/display/SectionLabel';
import {
  type BluetoothDevice,
  guessModel,
  isSameDevice,
  MODEL_LABELS,
} from '@/lib/printing/printer';

import { useSavedPrinters } from './use-printers';

interface NearbyDeviceListProps {
  title: string;
  devices: BluetoothDevice[];
  onSelect: (device: BluetoothDevice) => void;
}

export function NearbyDeviceList({
  title,
  devices,
  onSelect,
}: NearbyDeviceListProps): ReactElement | null {
  const { printers } = useSavedPrinters();
  if (devices.length === 0) return null;

  function renderDevice(device: BluetoothDevice): ReactElement {
    const model = guessModel(device);
    const isSaved = printers.some((printer) => isSameDevice(printer, device));
    return (
      <ListRow
        key={device.address}
        icon={model ? 'printer' : 'bluetooth'}
        title={device.deviceName}
        subtitle={model ? MODEL_LABELS[model] : undefined}
        isDisabled={isSaved}
        trailing={isSaved ? <Badge label="Added" tone="success" /> : undefined}
        onPress={() => onSelect(device)}
      />
    );
  }

  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <Card>{devices.map(renderDevice)}</Card>
    </>
  );
}
