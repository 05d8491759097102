import { type ReactElement, useState } from 'react';

import { Text } from '@/components/primitives/display/Text';
import { SheetLayout } from '@/components/primitives/feedback/SheetLayout';
import { Button } from '@/components/primitives/form/Button';
import { OptionGroup } from '@/components/primitives/form/OptionGroup';
import { useSheet } from '@/hooks/use-sheet';
import {
  type BluetoothDevice,
  guessModel,
  MODEL_LABELS,
  MODELS_BY_TRANSPORT,
  type Printer,
} from '@/lib/printing/printer';

interface ConfirmModelSheetProps {
  device: BluetoothDevice;
  onConfirm: (printer: Printer) => void;
}

export function ConfirmModelSheet({ device, onConfirm }: ConfirmModelSheetProps): ReactElement {
  const [model, setModel] = useState(guessModel(device));
  const { closeSheet } = useSheet();
  const options = MODELS_BY_TRANSPORT[device.transport].map((value) => ({
    value,
    label: MODEL_LABELS[value],
    icon: 'printer' as const,
  }));

  function confirmModel(): void {
    if (!model) return;
    closeSheet();
    onConfirm({ ...device, model });
  }

  return (
    <SheetLayout
      title="Which printer is this?"
      subtitle={device.deviceName}
      icon="printer-search"
      footer={
        <Button
          label="Connect and add"
          icon="bluetooth-connect"
          variant="primary"
          isDisabled={!model}
          onPress={confirmModel}
        />
      }
    >
      <OptionGroup label="Printer model" options={options} value={model} onSelect={setModel} />
      <Text color="muted" className="px-1 text-sm">
        Check the label on the printer. The wrong model will not print properly.
      </Text>
    </SheetLayout>
  );
}
