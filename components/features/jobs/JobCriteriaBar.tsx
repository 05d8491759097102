import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { ChoiceSheet } from '@/components/primitives/feedback/ChoiceSheet';
import { Button } from '@/components/primitives/form/Button';
import { SearchField } from '@/components/primitives/form/SearchField';
import { useHistoryQuery } from '@/hooks/use-history';
import { useSheet } from '@/hooks/use-sheet';
import { formatCount } from '@/lib/domain/text/text-format';
import type { JobList, JobMonth } from '@/lib/storage/job-list';
import type { JobFilter } from '@/lib/storage/job-list-query';

import { CallSignButton } from './CallSignButton';
import { createJobFilter, formatMonthName, type JobCriteria } from './job-criteria';
import { OutcomeFilterChips } from './OutcomeFilterChips';

interface CriteriaProps {
  criteria: JobCriteria;
  onChange: (criteria: JobCriteria) => void;
}

function listMonths(jobList: JobList, filter: JobFilter): Promise<JobMonth[]> {
  return jobList.listMonths(filter);
}

/** Lists the months that have a job matching the other criteria. */
function MonthSheet({ criteria, onChange }: CriteriaProps): ReactElement {
  const months =
    useHistoryQuery(listMonths, createJobFilter({ ...criteria, monthIndex: undefined })).data ?? [];
  return (
    <ChoiceSheet
      title="Go to a month"
      icon="calendar-month-outline"
      choices={[
        { value: undefined, title: 'All months' },
        ...months.map(({ monthIndex, jobCount }) => ({
          value: monthIndex,
          title: formatMonthName(monthIndex),
          subtitle: formatCount(jobCount, 'job'),
        })),
      ]}
      value={criteria.monthIndex}
      onSelect={(monthIndex) => onChange({ ...criteria, monthIndex })}
    />
  );
}

export function JobCriteriaBar({ criteria, onChange }: CriteriaProps): ReactElement {
  const { openSheet } = useSheet();

  function openMonthSheet(): void {
    Keyboard.dismiss();
    openSheet(<MonthSheet criteria={criteria} onChange={onChange} />);
  }

  return (
    <>
      <View className="flex-row gap-1">
        <View className="flex-1">
          <SearchField
            label="Search drugs, events and notes"
            isLabelHidden
            placeholder="Search jobs"
            value={criteria.query}
            onChangeText={(query) => onChange({ ...criteria, query })}
          />
        </View>
        <CallSignButton
          value={criteria.callSign}
          onChange={(callSign) => onChange({ ...criteria, callSign })}
        />
        <Button
          label="Month"
          icon="calendar-month-outline"
          size="compact"
          variant={criteria.monthIndex === undefined ? 'secondary' : 'primary'}
          onPress={openMonthSheet}
        />
      </View>
      <OutcomeFilterChips
        value={criteria.outcome}
        onChange={(outcome) => onChange({ ...criteria, outcome })}
      />
    </>
  );
}
