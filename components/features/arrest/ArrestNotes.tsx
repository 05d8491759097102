import type { ReactElement } from 'react';

import { Text } from '@/components/primitives/display/Text';
import { getArrestNotes } from '@/lib/domain/arrest/arrest-times';
import type { Job } from '@/lib/domain/job/job';

/** Known bounds of unknown figures, and warnings about their inputs. */
export function ArrestNotes({ job }: { job: Job }): ReactElement[] {
  return getArrestNotes(job).map((note) => (
    <Text
      key={note}
      color="warning"
      className="overflow-hidden rounded-xl border border-warning-border bg-warning-fill px-3 py-1.5 text-sm font-medium"
    >
      {note}
    </Text>
  ));
}
