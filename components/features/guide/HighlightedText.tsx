import type { ReactElement } from 'react';

import { Text, type TextProps } from '@/components/primitives/display/Text';

import { splitByMatches } from './match-segments';

interface HighlightedTextProps extends Omit<TextProps, 'children'> {
  text: string;
  terms: string[];
}

export function HighlightedText({ text, terms, ...props }: HighlightedTextProps): ReactElement {
  return (
    <Text {...props}>
      {splitByMatches(text, terms).map((segment, index) =>
        segment.isMatch ? (
          <Text
            key={index}
            testID="search-match"
            color="ink"
            className={`${props.className ?? ''} bg-news2-amber font-semibold`}
          >
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}
