import type { ReactElement } from 'react';

import { Icon } from '@/components/primitives/display/Icon';
import { Text } from '@/components/primitives/display/Text';
import { PressTarget } from '@/components/primitives/form/PressTarget';
import { useJobSelector } from '@/hooks/use-job';
import type { CatalogueItem } from '@/lib/domain/catalogue/catalogue';
import { getShownItems, type GroupName } from '@/lib/domain/catalogue/catalogue-groups';
import { getEventsOfType } from '@/lib/domain/catalogue/event-usage';
import { joinParts } from '@/lib/domain/text/text-format';

import { GROUP_APPEARANCE } from './group-appearance';

interface GroupTabProps {
  jobId: string;
  items: CatalogueItem[];
  groupName: GroupName;
  isSelected: boolean;
  onSelect: (groupName: GroupName) => void;
}

/** A tab of the rail, with the number of entries logged from its group. */
export function GroupTab({
  jobId,
  items,
  groupName,
  isSelected,
  onSelect,
}: GroupTabProps): ReactElement {
  const groupItems = getShownItems(items, groupName);
  const count = useJobSelector(jobId, (job) =>
    groupItems.reduce((sum, item) => sum + getEventsOfType(job, item).length, 0),
  );
  const { label, icon } = GROUP_APPEARANCE[groupName];
  const color = isSelected ? 'primary-foreground' : 'muted';
  return (
    <PressTarget
      role="tab"
      label={joinParts([label, count > 0 && `${count} logged`], ', ')}
      isSelected={isSelected}
      haptic="selection"
      isDebounced={false}
      className={`flex-1 items-center justify-center gap-0.5 rounded-xl ${isSelected ? 'bg-primary' : 'bg-border'}`}
      onPress={() => onSelect(groupName)}
    >
      <Icon name={icon} color={color} size={22} />
      <Text
        color={color}
        maxFontSizeMultiplier={1.3}
        className="text-xs font-semibold tracking-[-0.2px]"
      >
        {label}
      </Text>
      {count > 0 && (
        <Text
          isTabular
          color={color}
          maxFontSizeMultiplier={1.3}
          className="absolute right-1.5 top-1 text-xs font-bold"
        >
          {count}
        </Text>
      )}
    </PressTarget>
  );
}
