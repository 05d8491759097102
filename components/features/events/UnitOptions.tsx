import type { ReactElement } from 'react';

import { OptionGroup } from '@/components/primitives/form/OptionGroup';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { DOSE_UNITS } from '@/lib/domain/catalogue/catalogue';

const OPTIONS = DOSE_UNITS.map((unit) => ({ value: unit, label: unit }));

interface UnitOptionsProps {
  value: string | null;
  onSelect: (unit: string) => void;
}

export function UnitOptions(props: UnitOptionsProps): ReactElement {
  const { hasLargeText } = useWindowLayout();
  return (
    <OptionGroup label="Unit" options={OPTIONS} columnCount={hasLargeText ? 2 : 3} {...props} />
  );
}
