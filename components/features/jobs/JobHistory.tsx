import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { EmptyState } from '@/components/primitives/feedback/EmptyState';
import { Button } from '@/components/primitives/form/Button';
import { useJobCount } from '@/hooks/use-history';
import { formatNumber, joinParts } from '@/lib/domain/text/text-format';

import { StorageNotice } from '../storage/StorageNotice';
import { createJobFilter, formatMonthName, isNarrowed, NO_CRITERIA } from './job-criteria';
import { JobCriteriaBar } from './JobCriteriaBar';
import { JobList } from './JobList';
import { JobsHeader } from './JobsHeader';
import { SelectionActions } from './SelectionActions';
import { useJobSelection } from './use-job-selection';

const FILL_STYLE = { flex: 1 };

interface JobHistoryProps {
  /** The job shown beside the list, on a tablet. */
  openJobId: string | null;
  onOpen: (jobId: string) => void;
}

export function JobHistory({ openJobId, onOpen }: JobHistoryProps): ReactElement {
  const [criteria, setCriteria] = useState(NO_CRITERIA);
  const filter = createJobFilter(criteria);
  const matchCount = useJobCount(filter).data;
  const selection = useJobSelection(filter, null);
  const hasCriteria = isNarrowed(filter);

  const subtitle = joinParts([
    matchCount !== undefined &&
      `${formatNumber(matchCount)} ${hasCriteria ? 'found' : 'completed'}`,
    criteria.callSign,
    criteria.monthIndex !== undefined && formatMonthName(criteria.monthIndex),
  ]);
  const emptyState = hasCriteria ? (
    <EmptyState
      icon="filter-off-outline"
      title="No jobs match"
      message="Try fewer words or another filter."
    >
      <Button label="Show every job" onPress={() => setCriteria(NO_CRITERIA)} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="format-list-bulleted"
      title="No completed jobs yet."
      message="A job appears here when you end it."
    />
  );

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={FILL_STYLE}>
      <JobsHeader
        title="Jobs"
        subtitle={subtitle || ' '}
        matchCount={matchCount ?? 0}
        selection={selection}
      />
      <StorageNotice className="mx-3 mb-2" />
      <JobList
        filter={filter}
        selection={selection}
        openJobId={openJobId}
        emptyState={emptyState}
        onOpen={onOpen}
      />
      {(criteria !== NO_CRITERIA || Boolean(matchCount)) && (
        <View className="gap-1 border-t border-border px-3 py-2">
          <JobCriteriaBar criteria={criteria} onChange={setCriteria} />
          {selection.checkedIds && (
            <SelectionActions selection={selection} matchCount={matchCount ?? 0} />
          )}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
