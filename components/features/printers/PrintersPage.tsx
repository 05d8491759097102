import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/primitives/feedback/EmptyState';
import { Notice } from '@/components/primitives/feedback/Notice';
import { Button } from '@/components/primitives/form/Button';
import { ActionBar } from '@/components/primitives/layout/ActionBar';
import { ScrollColumn } from '@/components/primitives/layout/ScrollColumn';
import { useNavigator } from '@/hooks/use-navigator';

import { NOT_SAVED_TEXT, PROBLEM_TEXTS } from './printer-text';
import { PrinterCard } from './PrinterCard';
import { UnreadablePrinters } from './UnreadablePrinters';
import { useOpenSystemSettings } from './use-open-system-settings';
import { useHasPrinterWriteFailed, usePrinterActivity, useSavedPrinters } from './use-printers';

export function PrintersPage(): ReactElement {
  const { printers, defaultPrinter, isLoaded } = useSavedPrinters();
  const bluetoothProblem = usePrinterActivity((activity) => activity.bluetoothProblem);
  const hasWriteFailed = useHasPrinterWriteFailed();
  const navigator = useNavigator();
  const openSystemSettings = useOpenSystemSettings();
  if (!isLoaded) return <UnreadablePrinters />;

  return (
    <>
      <ScrollColumn className="py-0">
        {hasWriteFailed && <Notice tone="danger" icon="content-save-alert" {...NOT_SAVED_TEXT} />}
        {printers.length === 0 && (
          <EmptyState
            icon="printer-outline"
            title="No printers yet"
            message="Add a Bixolon SPP-R310 or Zebra ZQ220 Plus to hand over on paper."
          />
        )}
        {printers.map((printer) => (
          <PrinterCard key={printer.id} printer={printer} isDefault={printer === defaultPrinter} />
        ))}
        {bluetoothProblem && (
          <View className="mt-auto">
            <Notice tone="warning" icon="bluetooth-off" {...PROBLEM_TEXTS[bluetoothProblem]} />
          </View>
        )}
      </ScrollColumn>
      <ActionBar>
        <View className="flex-row gap-2">
          {bluetoothProblem === 'bluetoothDenied' && (
            <Button label="Open settings" className="flex-1" onPress={openSystemSettings} />
          )}
          <Button
            label="Add printer"
            icon="plus"
            variant={printers.length === 0 ? 'primary' : 'secondary'}
            className="flex-1"
            onPress={() => navigator.navigate('AddPrinter')}
          />
        </View>
      </ActionBar>
    </>
  );
}
