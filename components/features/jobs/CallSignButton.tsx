import type { ReactElement } from 'react';

import { ChoiceSheet } from '@/components/primitives/feedback/ChoiceSheet';
import { Button } from '@/components/primitives/form/Button';
import { useHistoryQuery } from '@/hooks/use-history';
import { useSheet } from '@/hooks/use-sheet';
import type { JobList } from '@/lib/storage/job-list';

interface CallSignButtonProps {
  value: string | undefined;
  onChange: (callSign: string | undefined) => void;
}

function listCallSigns(jobList: JobList): Promise<string[]> {
  return jobList.listCallSigns();
}

/** Renders nothing unless the jobs have several call signs, or one is chosen. */
export function CallSignButton({ value, onChange }: CallSignButtonProps): ReactElement | null {
  const { openSheet } = useSheet();
  const callSigns = useHistoryQuery(listCallSigns, null).data ?? [];
  if (callSigns.length < 2 && value === undefined) return null;
  const choices = [
    { value: undefined, title: 'All call signs' },
    ...callSigns.map((callSign) => ({ value: callSign, title: callSign })),
  ];
  return (
    <Button
      label="Call sign"
      icon="account-group-outline"
      size="compact"
      variant={value === undefined ? 'secondary' : 'primary'}
      onPress={() =>
        openSheet(
          <ChoiceSheet
            title="Call sign"
            icon="account-group-outline"
            choices={choices}
            value={value}
            onSelect={onChange}
          />,
        )
      }
    />
  );
}
