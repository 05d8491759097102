import type { ReactElement } from 'react';

import { EmptyState } from '@/components/primitives/feedback/EmptyState';
import { ActionBar } from '@/components/primitives/layout/ActionBar';
import { useJobCount } from '@/hooks/use-history';
import { formatCount } from '@/lib/domain/text/text-format';
import type { Routes } from '@/lib/navigation/routes';

import { JobList } from './JobList';
import { JobsHeader } from './JobsHeader';
import { SelectionActions } from './SelectionActions';
import { useJobSelection } from './use-job-selection';

type JobSubsetProps = Routes['JobSubset'] & { onOpen: (jobId: string) => void; onBack: () => void };

/** The jobs behind an audit count, or those past the retention period. */
export function JobSubset({
  title,
  jobIds,
  isPreselected,
  onOpen,
  onBack,
}: JobSubsetProps): ReactElement {
  const filter = { jobIds };
  const matchCount = useJobCount(filter).data ?? jobIds.length;
  const selection = useJobSelection(filter, isPreselected ? jobIds : null);
  return (
    <>
      <JobsHeader
        title={title}
        subtitle={formatCount(matchCount, 'job')}
        matchCount={matchCount}
        selection={selection}
        onBack={onBack}
      />
      <JobList
        filter={filter}
        selection={selection}
        openJobId={null}
        emptyState={
          <EmptyState
            icon="check-all"
            title="No jobs left"
            message="These jobs have been deleted."
          />
        }
        onOpen={onOpen}
      />
      {selection.checkedIds && (
        <ActionBar>
          <SelectionActions selection={selection} matchCount={matchCount} />
        </ActionBar>
      )}
    </>
  );
}
