import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ScrollArea } from '@/components/primitives/layout/ScrollArea';
import { useSettings } from '@/hooks/use-settings';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { type CatalogueCategory, type CatalogueItem } from '@/lib/domain/catalogue/catalogue';
import {
  getGroupButtons,
  GROUP_NAMES,
  type GroupName,
} from '@/lib/domain/catalogue/catalogue-groups';

import { EventButton } from './EventButton';
import { GroupTab } from './GroupTab';
import { useOpenLogSheet } from './use-open-event-sheet';

const THREE_COLUMN_MIN_WIDTH = 1080;
/** The grid's height is divided as if it had this many buttons, which the largest default group has. */
const FULL_GRID_BUTTON_COUNT = 12;

interface CataloguePaneProps {
  jobId: string;
  category: CatalogueCategory;
}

function CataloguePane({ jobId, category }: CataloguePaneProps): ReactElement {
  const items = useSettings<CatalogueItem[]>((settings) =>
    category === 'drug' ? settings.drugs : settings.interventions,
  );
  const [groupName, setGroupName] = useState<GroupName>(GROUP_NAMES[category][0]);
  const openLogSheet = useOpenLogSheet(jobId);
  const { isShort, isNarrow, hasLargeText } = useWindowLayout();
  const isWide = useWindowDimensions().width >= THREE_COLUMN_MIN_WIDTH;
  const columnCount = (isWide ? 3 : 2) - (hasLargeText ? 1 : 0);
  const eventTypes = useSettings((settings) =>
    getGroupButtons(settings, jobId, category, groupName),
  );
  const railWidthClass = isNarrow ? 'w-[84px]' : 'w-[88px]';
  const isHeightFilled = !isShort && !hasLargeText;
  const cellCount = Math.max(eventTypes.length, isHeightFilled ? FULL_GRID_BUTTON_COUNT : 0);
  const rows = Array.from({ length: Math.ceil(cellCount / columnCount) }, (_, rowIndex) =>
    Array.from(
      { length: columnCount },
      (_cell, index) => eventTypes[rowIndex * columnCount + index],
    ),
  );
  // Rows past the full grid extend it, so that adding one resizes no other.
  const heightRatio = isHeightFilled ? (rows.length * columnCount) / FULL_GRID_BUTTON_COUNT : 1;

  return (
    <View className="flex-1 flex-row">
      <ScrollArea
        role="tablist"
        aria-label="Groups"
        alwaysBounceVertical={false}
        className={hasLargeText ? 'w-[104px]' : railWidthClass}
        contentContainerClassName="grow gap-1.5 py-2 pl-3"
      >
        {GROUP_NAMES[category].map((name) => (
          <GroupTab
            key={name}
            jobId={jobId}
            items={items}
            groupName={name}
            isSelected={name === groupName}
            onSelect={setGroupName}
          />
        ))}
      </ScrollArea>
      <ScrollArea
        key={groupName}
        contentContainerStyle={[styles.grid, { minHeight: `${100 * heightRatio}%` }]}
      >
        {rows.map((row, rowIndex) => (
          <View
            key={rowIndex}
            cssInterop={false}
            style={[styles.row, isHeightFilled && styles.fillingRow]}
          >
            {row.map((eventType, index) => (
              <View key={eventType?.code ?? index} cssInterop={false} style={styles.cell}>
                {eventType && (
                  <EventButton
                    jobId={jobId}
                    eventType={eventType}
                    isLarge={isWide && !hasLargeText}
                    onPress={() => openLogSheet(eventType)}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </ScrollArea>
    </View>
  );
}

export function DrugsPane({ jobId }: { jobId: string }): ReactElement {
  return <CataloguePane jobId={jobId} category="drug" />;
}

export function InterventionsPane({ jobId }: { jobId: string }): ReactElement {
  return <CataloguePane jobId={jobId} category="intervention" />;
}

const styles = StyleSheet.create({
  grid: { gap: 6, paddingVertical: 8, paddingLeft: 6, paddingRight: 12 },
  row: { flexDirection: 'row', gap: 6 },
  fillingRow: { minHeight: 74, flexGrow: 1 },
  cell: { flex: 1, flexDirection: 'row' },
});
