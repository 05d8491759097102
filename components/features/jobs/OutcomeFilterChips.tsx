import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/primitives/form/Button';
import { type Outcome, OUTCOMES } from '@/lib/domain/job/job';
import { SHORT_OUTCOME_LABELS } from '@/lib/domain/job/labels';

export type OutcomeFilter = Outcome | 'all';

const FILTERS: { value: OutcomeFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  ...OUTCOMES.map((value) => ({ value, label: SHORT_OUTCOME_LABELS[value] })),
];

interface OutcomeFilterChipsProps {
  value: OutcomeFilter;
  onChange: (value: OutcomeFilter) => void;
}

export function OutcomeFilterChips({ value, onChange }: OutcomeFilterChipsProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Filter by outcome" className="flex-row gap-2">
      {FILTERS.map((filter) => (
        <Button
          key={filter.value}
          role="radio"
          label={filter.label}
          size="stacked"
          haptic="selection"
          isSelected={filter.value === value}
          variant={filter.value === value ? 'primary' : 'secondary'}
          // Only a label of two words can wrap without splitting a word.
          className={filter.label.includes(' ') ? 'shrink grow' : 'grow'}
          onPress={() => onChange(filter.value)}
        />
      ))}
    </View>
  );
}
