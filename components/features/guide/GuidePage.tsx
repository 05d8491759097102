import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/primitives/display/Text';
import { EmptyState } from '@/components/primitives/feedback/EmptyState';
import { SearchField } from '@/components/primitives/form/SearchField';
import { ScrollArea } from '@/components/primitives/layout/ScrollArea';
import { formatCount } from '@/lib/domain/text/text-format';

import type { GuideSection } from './content/guide-section';
import { parseGuideQuery, searchGuide } from './guide-search';
import { GuideSectionCard } from './GuideSectionCard';

export function GuidePage(): ReactElement {
  const [query, setQuery] = useState('');
  const [expandedTitles, setExpandedTitles] = useState<string[]>([]);
  const list = useRef<FlashListRef<GuideSection>>(null);
  const openedIndex = useRef<number | null>(null);
  const terms = parseGuideQuery(query);
  const sections = searchGuide(terms);

  function toggleSection(title: string, index: number): void {
    openedIndex.current = expandedTitles.includes(title) ? null : index;
    setExpandedTitles((titles) =>
      titles.includes(title) ? titles.filter((other) => other !== title) : [...titles, title],
    );
  }

  // A section can be scrolled to the top only once the list has grown to hold its text.
  function scrollToOpenedSection(): void {
    const index = openedIndex.current;
    openedIndex.current = null;
    if (index !== null) void list.current?.scrollToIndex({ index, animated: true });
  }

  return (
    <>
      <View className="gap-2 px-3 pb-2">
        <SearchField label="Search the guide" value={query} onChangeText={setQuery} />
        {terms.length > 0 && sections.length > 0 && (
          <Text aria-live="polite" color="muted" className="px-1 text-sm">
            {`Found in ${formatCount(sections.length, 'section')}`}
          </Text>
        )}
      </View>
      <FlashList
        ref={list}
        // Each search starts at its first result.
        key={terms.join(' ')}
        renderScrollComponent={ScrollArea}
        data={sections}
        keyExtractor={({ title }) => title}
        maintainVisibleContentPosition={{ disabled: true }}
        onContentSizeChange={scrollToOpenedSection}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        renderItem={({ item, index }) => (
          <GuideSectionCard
            section={item}
            terms={terms}
            isExpanded={expandedTitles.includes(item.title)}
            onToggle={() => toggleSection(item.title, index)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="text-search"
            title="Nothing in the guide matches"
            message="Check the spelling, or try one word such as handover, ROSC or printer."
          />
        }
      />
    </>
  );
}
