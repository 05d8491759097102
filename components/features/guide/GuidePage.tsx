import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/primitives/display/Icon';
import { Text } from '@/components/primitives/display/Text';
import { EmptyState } from '@/components/primitives/feedback/EmptyState';
import { Button } from '@/components/primitives/form/Button';
import { TextField } from '@/components/primitives/form/TextField';
import { formatCount } from '@/lib/domain/text/text-format';
import { parseSearchTerms } from '@/lib/domain/text/text-search';

import { searchGuide } from './guide-sections';
import { GuideSectionCard } from './GuideSectionCard';

export function GuidePage(): ReactElement {
  const [query, setQuery] = useState('');
  const [expandedTitles, setExpandedTitles] = useState<string[]>([]);
  const terms = parseSearchTerms(query);
  const sections = searchGuide(terms);

  function toggleSection(title: string): void {
    setExpandedTitles((titles) =>
      titles.includes(title) ? titles.filter((other) => other !== title) : [...titles, title],
    );
  }

  return (
    <>
      <View className="gap-2 px-3 pb-2">
        <TextField
          label="Search the guide"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
          trailing={
            query === '' ? (
              <View className="w-16 items-center justify-center">
                <Icon name="magnify" color="muted" />
              </View>
            ) : (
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
        {terms.length > 0 && sections.length > 0 && (
          <Text aria-live="polite" color="muted" className="px-1 text-sm">
            {`Found in ${formatCount(sections.length, 'section')}`}
          </Text>
        )}
      </View>
      <FlashList
        // Each search starts at its first result.
        key={terms.join(' ')}
        data={sections}
        keyExtractor={({ title }) => title}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => (
          <GuideSectionCard
            section={item}
            terms={terms}
            isExpanded={expandedTitles.includes(item.title)}
            onToggle={() => toggleSection(item.title)}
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
