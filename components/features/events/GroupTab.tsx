import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/primitives/display/Icon';
import { Text } from '@/components/primitives/display/Text';
import { PressTarget } from '@/components/primitives/form/PressTarget';
import { useJobSelector } from '@/hooks/use-job';
import { usePalette } from '@/hooks/use-theme';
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
  const palette = usePalette();
  const color = isSelected ? 'primary-foreground' : 'muted';
  return (
    <PressTarget
      role="tab"
      label={joinParts([label, count > 0 && `${count} logged`], ', ')}
      isSelected={isSelected}
      haptic="selection"
      isDebounced={false}
      cssInterop={false}
      style={[styles.tab, { backgroundColor: isSelected ? palette.primary : palette.border }]}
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
          className="text-xs font-bold"
          style={styles.count}
        >
          {count}
        </Text>
      )}
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: 12 },
  count: { position: 'absolute', top: 4, right: 6 },
});
