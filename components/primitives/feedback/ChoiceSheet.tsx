import type { ReactElement } from 'react';

import { useSheet } from '@/hooks/use-sheet';

import { Card } from '../display/Card';
import { Icon, type IconName } from '../display/Icon';
import { ListRow } from '../display/ListRow';
import { SheetLayout } from './SheetLayout';

interface ChoiceSheetProps<T> {
  title: string;
  icon: IconName;
  choices: { value: T; title: string; subtitle?: string }[];
  value: T;
  onSelect: (value: T) => void;
}

/** A list of any length from which one tap chooses and closes. */
export function ChoiceSheet<T>({
  title,
  icon,
  choices,
  value,
  onSelect,
}: ChoiceSheetProps<T>): ReactElement {
  const { closeSheet } = useSheet();
  return (
    <SheetLayout title={title} icon={icon}>
      <Card role="radiogroup" aria-label={title}>
        {choices.map((choice, index) => (
          <ListRow
            key={index}
            role="radio"
            title={choice.title}
            subtitle={choice.subtitle}
            isSelected={choice.value === value}
            haptic="selection"
            trailing={
              <Icon
                name={choice.value === value ? 'radiobox-marked' : 'radiobox-blank'}
                color={choice.value === value ? 'primary' : 'outline'}
              />
            }
            onPress={() => {
              closeSheet();
              onSelect(choice.value);
            }}
          />
        ))}
      </Card>
    </SheetLayout>
  );
}
