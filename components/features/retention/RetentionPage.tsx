import type { ReactElement } from 'react';

import { PageIntro } from '@/components/primitives/display/PageIntro';
import { OptionGroup } from '@/components/primitives/form/OptionGroup';
import { ScrollColumn } from '@/components/primitives/layout/ScrollColumn';
import { useSettings } from '@/hooks/use-settings';
import { useUpdateSettings } from '@/hooks/use-update-settings';

import { StorageNotice } from '../storage/StorageNotice';
import { formatRetention, RETENTION_PERIODS } from './retention-period';

const OPTIONS = [0, ...RETENTION_PERIODS].map((days) => ({
  value: days,
  label: formatRetention(days || null),
}));

export function RetentionPage(): ReactElement {
  const retentionDays = useSettings((settings) => settings.retentionDays);
  const updateSettings = useUpdateSettings();
  return (
    <ScrollColumn className="pt-0">
      <StorageNotice />
      <PageIntro>
        Choose how long your service keeps a job. Start of shift then says how many are older, and
        opens them for you to delete. Nothing is deleted unasked.
      </PageIntro>
      <OptionGroup
        label="Retention period"
        options={OPTIONS}
        columnCount={3}
        value={retentionDays ?? 0}
        onSelect={(days) =>
          updateSettings((settings) => ({ ...settings, retentionDays: days || null }))
        }
      />
    </ScrollColumn>
  );
}
