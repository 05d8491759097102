import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { ScrollFrame } from './ScrollFrame';

interface ScrollAreaProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/**
 * A scroll view that shows where it has more content. `className` styles its frame. Give it to a
 * FlashList as `renderScrollComponent`.
 */
export function ScrollArea({ className, ...props }: ScrollAreaProps): ReactElement {
  return (
    <ScrollFrame className={className} isHorizontal={Boolean(props.horizontal)}>
      {(handlers) => (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={16}
          {...props}
          onLayout={(event) => {
            handlers.onLayout(event);
            props.onLayout?.(event);
          }}
          onContentSizeChange={(width, height) => {
            handlers.onContentSizeChange(width, height);
            props.onContentSizeChange?.(width, height);
          }}
          onScroll={(event) => {
            handlers.onScroll(event);
            props.onScroll?.(event);
          }}
        />
      )}
    </ScrollFrame>
  );
}
