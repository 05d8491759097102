import type { ReactElement } from 'react';

import { ListRow } from '@/components/primitives/display/ListRow';
import { useClockSelector } from '@/hooks/use-clock';
import { useNavigator } from '@/hooks/use-navigator';

import { formatCheckSummary, getCheckTone } from './printer-text';
import { useSavedPrinters } from './use-printers';

export function PrinterStatusRow(): ReactElement {
  const { defaultPrinter, isLoaded } = useSavedPrinters();
  const navigator = useNavigator();
  const check = defaultPrinter?.lastCheck;
  const noPrinterText = isLoaded ? 'None added' : 'Cannot be read';
  const subtitle = useClockSelector((now) =>
    check ? formatCheckSummary(check, now) : noPrinterText,
  );
  const tone = useClockSelector((now) => (check ? getCheckTone(check, now) : 'neutral'));
  return (
    <ListRow
      icon="printer"
      tone={tone}
      title={defaultPrinter?.name ?? 'Printer'}
      subtitle={subtitle}
      onPress={() => navigator.navigate('SettingsPage', { page: 'printers' })}
    />
  );
}
