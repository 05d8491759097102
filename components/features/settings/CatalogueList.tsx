import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/primitives/display/Card';
import { PageIntro } from '@/components/primitives/display/PageIntro';
import { SectionLabel } from '@/components/primitives/display/SectionLabel';
import { EmptyState } from '@/components/primitives/feedback/EmptyState';
import { Notice } from '@/components/primitives/feedback/Notice';
import { Button } from '@/components/primitives/form/Button';
import { SegmentedControl } from '@/components/primitives/form/SegmentedControl';
import { TextField } from '@/components/primitives/form/TextField';
import { useActiveJobId } from '@/hooks/use-job';
import { useSettings } from '@/hooks/use-settings';
import { useSheet } from '@/hooks/use-sheet';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import type { CatalogueCategory, CatalogueItem } from '@/lib/domain/catalogue/catalogue';
import { GROUP_NAMES, type GroupName, isInGroup } from '@/lib/domain/catalogue/catalogue-groups';
import { getCatalogueItems, moveCatalogueItem } from '@/lib/domain/catalogue/catalogue-updates';
import { type MoveDirection, toggleItem } from '@/lib/domain/settings/list-updates';
import { containsAllTerms, parseSearchTerms } from '@/lib/domain/text/text-search';

import { GROUP_APPEARANCE } from '../events/group-appearance';
import { BulkActions } from './BulkActions';
import { CatalogueRow } from './CatalogueRow';
import { DrugSheet } from './DrugSheet';
import { InterventionSheet } from './InterventionSheet';
import { ReorderableList } from './ReorderableList';

interface CatalogueListProps {
  category: CatalogueCategory;
  categorySelector: ReactNode;
}

/** Lists one group, or the search results of every group. */
export function CatalogueList({ category, categorySelector }: CatalogueListProps): ReactElement {
  const items = useSettings((settings) =>
    getCatalogueItems(settings).filter((item) => item.category === category),
  );
  const updateSettings = useUpdateSettings();
  const isJobActive = useActiveJobId() !== null;
  const { openSheet } = useSheet();
  const [groupName, setGroupName] = useState<GroupName>(GROUP_NAMES[category][0]);
  const [query, setQuery] = useState('');
  const [selectedCodes, setSelectedCodes] = useState<string[] | null>(null);
  const isSelecting = selectedCodes !== null && !isJobActive;
  const terms = parseSearchTerms(query);
  const isSearching = terms.length > 0;
  const listedItems = items.filter((item) =>
    isSearching ? containsAllTerms(item.label, terms) : isInGroup(item, groupName),
  );
  const hiddenItems = listedItems.filter(({ isHidden }) => isHidden);

  function openEditor(item?: CatalogueItem): void {
    openSheet(
      category === 'drug' ? (
        <DrugSheet drug={item?.category === 'drug' ? item : undefined} groupName={groupName} />
      ) : (
        <InterventionSheet
          intervention={item?.category === 'intervention' ? item : undefined}
          groupName={groupName}
        />
      ),
    );
  }

  function moveItem(code: string, direction: MoveDirection): void {
    updateSettings((settings) => moveCatalogueItem(settings, code, groupName, direction));
  }

  function renderRow(item: CatalogueItem): ReactElement {
    return (
      <CatalogueRow
        item={item}
        isSelected={isSelecting ? selectedCodes.includes(item.code) : undefined}
        isJobActive={isJobActive}
        onPress={() =>
          isSelecting ? setSelectedCodes(toggleItem(selectedCodes, item.code)) : openEditor(item)
        }
      />
    );
  }

  return (
    <ReorderableList
      header={
        <>
          {isJobActive && (
            <Notice
              tone="warning"
              icon="lock-outline"
              title="Buttons do not move during a job"
              message="You can change a unit, and add or show an item. Hide and reorder once the job has ended."
            />
          )}
          <TextField
            label={`Search ${category}s`}
            placeholder={`Search ${category}s`}
            isLabelHidden
            autoCorrect={false}
            returnKeyType="search"
            value={query}
            onChangeText={setQuery}
            trailing={
              query !== '' && (
                <Button
                  label="Clear search"
                  icon="close"
                  variant="ghost"
                  isIconOnly
                  onPress={() => setQuery('')}
                />
              )
            }
          />
          {!isSearching && (
            <SegmentedControl
              label="Group"
              segments={GROUP_NAMES[category].map((value) => ({
                value,
                ...GROUP_APPEARANCE[value],
              }))}
              value={groupName}
              onChange={setGroupName}
            />
          )}
        </>
      }
      rows={listedItems
        .filter(({ isHidden }) => !isHidden)
        .map((item) => ({ id: item.code, title: item.label, content: renderRow(item) }))}
      onMove={isJobActive || isSelecting || isSearching ? undefined : moveItem}
      footer={
        <>
          {hiddenItems.length > 0 && <SectionLabel>Hidden</SectionLabel>}
          {hiddenItems.map((item) => (
            <Card key={item.code} className="flex-row rounded-xl bg-background">
              {renderRow(item)}
            </Card>
          ))}
          {listedItems.length === 0 ? (
            <EmptyState
              icon={isSearching ? 'magnify' : GROUP_APPEARANCE[groupName].icon}
              title={isSearching ? `No ${category} matches` : `Nothing in ${groupName}`}
              message={`Tap Add ${category} to add one.`}
            />
          ) : (
            <PageIntro>Check this list against your service’s formulary and procedures.</PageIntro>
          )}
        </>
      }
      actions={
        isSelecting ? (
          <BulkActions
            category={category}
            selectedItems={items.filter(({ code }) => selectedCodes.includes(code))}
            onSelectAll={() =>
              setSelectedCodes([...selectedCodes, ...listedItems.map(({ code }) => code)])
            }
            onFinish={() => setSelectedCodes(null)}
          />
        ) : (
          <>
            {categorySelector}
            <View className="flex-row gap-2">
              {!isJobActive && <Button label="Select" onPress={() => setSelectedCodes([])} />}
              <Button
                label={`Add ${category}`}
                icon="plus"
                variant="primary"
                className="flex-1"
                onPress={() => openEditor()}
              />
            </View>
          </>
        )
      }
    />
  );
}
