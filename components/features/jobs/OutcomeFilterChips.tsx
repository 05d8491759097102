import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/primitives/display/Text';
import { PressTarget } from '@/components/primitives/form/PressTarget';
import { type Outcome, OUTCOMES } from '@/lib/domain/job/job';
import { SHORT_OUTCOME_LABELS } from '@/lib/domain/job/labels';

const CHIPS = [
  { outcome: undefined, label: 'All' },
  ...OUTCOMES.map((outcome) => ({ outcome, label: SHORT_OUTCOME_LABELS[outcome] })),
];

interface OutcomeFilterChipsProps {
  value: Outcome | undefined;
  onChange: (outcome: Outcome | undefined) => void;
}

export function OutcomeFilterChips({ value, onChange }: OutcomeFilterChipsProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Filter by outcome" className="flex-row gap-1">
      {CHIPS.map(({ outcome, label }) => {
        const isSelected = outcome === value;
        return (
          <PressTarget
            key={label}
            role="radio"
            label={label}
            haptic="selection"
            isSelected={isSelected}
            className={`flex-1 justify-center rounded-xl border ${isSelected ? 'border-primary bg-primary' : 'border-border bg-card'}`}
            onPress={() => onChange(outcome)}
          >
            {/* Five chips fill a small phone, so their text cannot grow. */}
            <Text
              color={isSelected ? 'primary-foreground' : 'foreground'}
              maxFontSizeMultiplier={1}
              className="text-center text-xs font-semibold"
            >
              {label.replace(' ', '\n')}
            </Text>
          </PressTarget>
        );
      })}
    </View>
  );
}
