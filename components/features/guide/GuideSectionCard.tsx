import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/primitives/display/Card';
import { Icon } from '@/components/primitives/display/Icon';
import { IconTile } from '@/components/primitives/display/IconTile';
import { ListRow } from '@/components/primitives/display/ListRow';

import type { GuideSection } from './content/guide-section';
import { HighlightedText } from './HighlightedText';

interface GuideSectionCardProps {
  section: GuideSection;
  /** With any search term, the card is a result and is always expanded. */
  terms: string[];
  isExpanded: boolean;
  onToggle: () => void;
}

export function GuideSectionCard({
  section: { title, summary, icon, tone, topics },
  terms,
  isExpanded,
  onToggle,
}: GuideSectionCardProps): ReactElement {
  const isSearchResult = terms.length > 0;
  return (
    <Card testID="guide-section" className="mx-3 mb-2">
      {isSearchResult ? (
        <View className="flex-row items-center gap-3 px-4 py-2.5">
          <IconTile name={icon} tone={tone} />
          <View className="flex-1">
            <HighlightedText role="heading" text={title} terms={terms} className="font-semibold" />
          </View>
        </View>
      ) : (
        <ListRow
          title={title}
          subtitle={summary}
          icon={icon}
          tone={tone}
          isExpanded={isExpanded}
          trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />}
          onPress={onToggle}
        />
      )}
      {(isSearchResult || isExpanded) && (
        <View className="gap-4 border-t border-border p-4">
          {topics.map(({ heading, text }) => (
            <View key={heading} className="gap-0.5">
              <HighlightedText
                role="heading"
                text={heading}
                terms={terms}
                className="font-semibold"
              />
              <HighlightedText text={text} terms={terms} color="muted" className="leading-[24px]" />
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
