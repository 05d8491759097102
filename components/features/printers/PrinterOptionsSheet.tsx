import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/primitives/feedback/ConfirmSheet';
import { SheetLayout } from '@/components/primitives/feedback/SheetLayout';
import { Button } from '@/components/primitives/form/Button';
import { useStores } from '@/hooks/use-app';
import { useSheet } from '@/hooks/use-sheet';
import type { SavedPrinter } from '@/lib/printing/printer';

import { RenamePrinterSheet } from './RenamePrinterSheet';

interface PrinterOptionsSheetProps {
  printer: SavedPrinter;
  isDefault: boolean;
}

export function PrinterOptionsSheet({
  printer,
  isDefault,
}: PrinterOptionsSheetProps): ReactElement {
  const store = useStores().printers;
  const { openSheet, closeSheet } = useSheet();

  function makeDefault(): void {
    store.setDefaultPrinter(printer.id);
    closeSheet();
  }

  function confirmRemoval(): void {
    openSheet(
      <ConfirmSheet
        title="Remove this printer?"
        message={`${printer.name} will leave this list. You can add it again later.`}
        icon="printer-off"
        confirmLabel="Remove"
        isDestructive
        onConfirm={() => store.removePrinter(printer.id)}
      />,
    );
  }

  return (
    <SheetLayout
      title={printer.name}
      subtitle={isDefault ? 'Reports print to this printer' : printer.deviceName}
      icon="printer"
    >
      {!isDefault && (
        <Button label="Use as default" icon="check" variant="primary" onPress={makeDefault} />
      )}
      <Button
        label="Rename"
        icon="pencil-outline"
        onPress={() => openSheet(<RenamePrinterSheet printer={printer} />)}
      />
      <Button
        label="Remove printer"
        icon="trash-can-outline"
        variant="destructiveOutline"
        onPress={confirmRemoval}
      />
    </SheetLayout>
  );
}
