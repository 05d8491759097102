import type { ReactElement } from 'react';

import { CARD_CLASSES } from '@/components/primitives/display/Card';
import { ListRow } from '@/components/primitives/display/ListRow';
import { SheetLayout } from '@/components/primitives/feedback/SheetLayout';
import { OptionGroup } from '@/components/primitives/form/OptionGroup';
import { useHistoryQuery } from '@/hooks/use-history';
import { useSheet } from '@/hooks/use-sheet';
import type { JobList } from '@/lib/storage/job-list';

const ALL_LABEL = 'All call signs';

interface CallSignFilterProps {
  /** Undefined for all call signs. */
  value: string | undefined;
  onChange: (callSign: string | undefined) => void;
}

function listCallSigns(jobList: JobList): Promise<string[]> {
  return jobList.listCallSigns();
}

export function CallSignFilter({ value, onChange }: CallSignFilterProps): ReactElement | null {
  const { data: callSigns = [] } = useHistoryQuery(listCallSigns, null);
  const { openSheet, closeSheet } = useSheet();
  if (callSigns.length === 0 && !value) return null;

  function selectCallSign(callSign: string | undefined): void {
    closeSheet();
    onChange(callSign);
  }

  function openOptions(): void {
    const options = [undefined, ...callSigns].map((callSign) => ({
      value: callSign,
      label: callSign ?? ALL_LABEL,
    }));
    openSheet(
      <SheetLayout title="Call sign" icon="radio-handheld">
        <OptionGroup
          label="Call sign"
          options={options}
          value={value}
          columnCount={2}
          onSelect={selectCallSign}
        />
      </SheetLayout>,
    );
  }

  return (
    <ListRow
      title="Call sign"
      subtitle={value ?? ALL_LABEL}
      icon="radio-handheld"
      className={CARD_CLASSES}
      onPress={openOptions}
    />
  );
}
