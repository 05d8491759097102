import type { ReactElement } from 'react';

import type { WatchJob } from '@/lib/watch/protocol/protocol';
import { formatCountedLabel } from '@/lib/watch/wrist/wrist-text';

import { useOutbox, useWatch } from './watch-context';
import { WatchButton } from './WatchButton';
import { WatchText } from './WatchText';

export function DrugButtons({ job }: { job: WatchJob }): ReactElement {
  const { recordAction } = useWatch();
  const drugs = useOutbox().snapshot?.drugs ?? [];
  return (
    <>
      {drugs.length === 0 && (
        <WatchText color="muted" className="py-2 text-sm">
          Choose drugs on your phone, in Settings, Watch.
        </WatchText>
      )}
      {drugs.map((drug) => (
        <WatchButton
          key={drug.code}
          label={formatCountedLabel(job, drug)}
          variant="drug"
          onPress={() => recordAction(job.id, { type: 'drug', ...drug })}
        />
      ))}
    </>
  );
}
