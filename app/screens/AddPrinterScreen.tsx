import type { ReactElement } from 'react';

import { PrinterScanner } from '@/components/features/printers/PrinterScanner';
import { UnreadablePrinters } from '@/components/features/printers/UnreadablePrinters';
import { useSavedPrinters } from '@/components/features/printers/use-printers';
import { ReadingColumn } from '@/components/primitives/layout/ReadingColumn';
import { ScreenHeader } from '@/components/primitives/layout/ScreenHeader';

import type { ScreenProps } from './screen-props';

export function AddPrinterScreen({ navigation }: ScreenProps<'AddPrinter'>): ReactElement {
  const { isLoaded } = useSavedPrinters();

  // Pairing is slow, and the user may have moved to another screen by the time it ends.
  function closeScreenIfFocused(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <ReadingColumn>
      <ScreenHeader
        title="Add printer"
        subtitle="Bixolon SPP-R310 or Zebra ZQ220 Plus"
        onBack={navigation.goBack}
      />
      {isLoaded ? <PrinterScanner onAdded={closeScreenIfFocused} /> : <UnreadablePrinters />}
    </ReadingColumn>
  );
}
