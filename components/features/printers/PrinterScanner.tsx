import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';

import { LoadingState } from '@/components/primitives/feedback/LoadingState';
import { Button } from '@/components/primitives/form/Button';
import { ActionBar } from '@/components/primitives/layout/ActionBar';
import { ScrollColumn } from '@/components/primitives/layout/ScrollColumn';
import { useStores } from '@/hooks/use-app';
import { useSheet } from '@/hooks/use-sheet';
import type { BluetoothDevice, Printer } from '@/lib/printing/printer';

import { ConfirmModelSheet } from './ConfirmModelSheet';
import { ScanResults } from './ScanResults';
import { useOpenSystemSettings } from './use-open-system-settings';
import { usePrinterActions } from './use-printer-actions';
import { usePrinterActivity } from './use-printers';

/** Scans while its screen is displayed. */
export function PrinterScanner({ onAdded }: { onAdded: () => void }): ReactElement {
  const store = useStores().printers;
  const { isScanning, isDenied, connectingPrinter } = usePrinterActivity((activity) => ({
    isScanning: activity.scanStatus !== 'finished',
    isDenied: activity.bluetoothProblem === 'bluetoothDenied',
    connectingPrinter: activity.operations.find(({ kind }) => kind === 'connect')?.printer,
  }));
  const { addPrinter } = usePrinterActions();
  const { openSheet } = useSheet();
  const openSystemSettings = useOpenSystemSettings();

  useFocusEffect(
    useCallback(() => {
      void store.startScan();
      return store.stopScan;
    }, [store]),
  );

  async function connectPrinter(printer: Printer): Promise<void> {
    if (await addPrinter(printer)) onAdded();
  }

  function confirmDevice(device: BluetoothDevice): void {
    openSheet(
      <ConfirmModelSheet device={device} onConfirm={(printer) => void connectPrinter(printer)} />,
    );
  }

  if (connectingPrinter) {
    return (
      <LoadingState
        message={`Connecting to ${connectingPrinter.deviceName}…\nIf asked for a PIN, try 0000.`}
      />
    );
  }

  return (
    <>
      <ScrollColumn className="pt-0">
        <ScanResults onSelect={confirmDevice} />
      </ScrollColumn>
      <ActionBar>
        {isDenied && (
          <Button label="Open settings" icon="cog" variant="primary" onPress={openSystemSettings} />
        )}
        {isScanning ? (
          <Button label="Stop scanning" icon="stop-circle-outline" onPress={store.stopScan} />
        ) : (
          <Button
            label="Scan again"
            icon="refresh"
            variant={isDenied ? 'secondary' : 'primary'}
            onPress={() => void store.startScan()}
          />
        )}
      </ActionBar>
    </>
  );
}
