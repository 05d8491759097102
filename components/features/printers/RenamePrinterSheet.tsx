import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { SheetLayout } from '@/components/primitives/feedback/SheetLayout';
import { Button } from '@/components/primitives/form/Button';
import { TextField } from '@/components/primitives/form/TextField';
import { useStores } from '@/hooks/use-app';
import { useSheet } from '@/hooks/use-sheet';
import type { SavedPrinter } from '@/lib/printing/printer';
import { createPrinterNameSchema } from '@/lib/validations/printer-name';

import { useSavedPrinters } from './use-printers';

export function RenamePrinterSheet({ printer }: { printer: SavedPrinter }): ReactElement {
  const store = useStores().printers;
  const { printers } = useSavedPrinters();
  const { closeSheet } = useSheet();
  const otherNames = printers.filter(({ id }) => id !== printer.id).map(({ name }) => name);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createPrinterNameSchema(otherNames)),
    defaultValues: { name: printer.name },
  });
  const { field, fieldState } = useController({ control, name: 'name' });

  function saveName(): void {
    void handleSubmit(({ name }) => {
      store.renamePrinter(printer.id, name);
      closeSheet();
    })();
  }

  return (
    <SheetLayout
      title="Rename printer"
      subtitle={printer.deviceName}
      icon="pencil-outline"
      hasUnsavedInput={fieldState.isDirty}
      footer={<Button label="Save" icon="check" variant="primary" onPress={saveName} />}
    >
      <TextField
        label="Printer name"
        value={field.value}
        error={fieldState.error?.message}
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={field.onChange}
        onSubmitEditing={saveName}
      />
    </SheetLayout>
  );
}
