import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { SheetLayout } from '@/components/primitives/feedback/SheetLayout';
import { Button } from '@/components/primitives/form/Button';
import { NameField } from '@/components/primitives/form/NameField';
import { useStores } from '@/hooks/use-app';
import { useInvalidInputHandler } from '@/hooks/use-invalid-input-handler';
import { useSheet } from '@/hooks/use-sheet';
import type { SavedPrinter } from '@/lib/printing/printer';
import { createPrinterNameSchema } from '@/lib/validations/printer-name';

import { useSavedPrinters } from './use-printers';

export function RenamePrinterSheet({ printer }: { printer: SavedPrinter }): ReactElement {
  const store = useStores().printers;
  const { printers } = useSavedPrinters();
  const { closeSheet } = useSheet();
  const handleInvalidInput = useInvalidInputHandler();
  const otherNames = printers.filter(({ id }) => id !== printer.id).map(({ name }) => name);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createPrinterNameSchema(otherNames)),
    shouldFocusError: false,
    defaultValues: { name: printer.name },
  });

  function saveName(): void {
    void handleSubmit(({ name }) => {
      store.renamePrinter(printer.id, name);
      closeSheet();
    }, handleInvalidInput)();
  }

  return (
    <SheetLayout
      title="Rename printer"
      subtitle={printer.deviceName}
      icon="pencil-outline"
      hasUnsavedInput={formState.isDirty}
      footer={<Button label="Save" icon="check" variant="primary" onPress={saveName} />}
    >
      <NameField control={control} name="name" />
    </SheetLayout>
  );
}
