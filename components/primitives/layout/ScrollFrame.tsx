import { type ReactElement, type ReactNode, useState } from 'react';
import { type ScrollViewProps, View } from 'react-native';

import { Icon } from '../display/Icon';

/** Less than this is only the content's padding. */
const MIN_HIDDEN_LENGTH = 9;

const CUE_CLASSES = {
  up: 'inset-x-0 top-0 items-center border-t',
  down: 'inset-x-0 bottom-0 items-center border-b',
  left: 'inset-y-0 left-0 justify-center',
  right: 'inset-y-0 right-0 justify-center',
};

const CUE_TAB_CLASSES: Record<keyof typeof CUE_CLASSES, string> = {
  up: 'rounded-b-lg px-3',
  down: 'rounded-t-lg px-3',
  left: 'rounded-r-lg py-3',
  right: 'rounded-l-lg py-3',
};

type ScrollHandlers = Required<
  Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange' | 'onScroll'>
>;

interface ScrollFrameProps {
  isHorizontal?: boolean;
  className?: string;
  /** Renders the scroll view, which must receive `handlers`. */
  children: (handlers: ScrollHandlers) => ReactNode;
}

function createScrollHandlers(
  isHorizontal: boolean,
  setHasMoreBefore: (hasMore: boolean) => void,
  setHasMoreAfter: (hasMore: boolean) => void,
): ScrollHandlers {
  const metrics = { viewport: Infinity, content: 0, offset: 0 };
  function updateMetrics(changes: Partial<typeof metrics>): void {
    const { viewport, content, offset } = Object.assign(metrics, changes);
    setHasMoreBefore(Math.min(offset, content - viewport) >= MIN_HIDDEN_LENGTH);
    setHasMoreAfter(content - viewport - offset >= MIN_HIDDEN_LENGTH);
  }
  return {
    onLayout: ({ nativeEvent: { layout } }) =>
      updateMetrics({ viewport: isHorizontal ? layout.width : layout.height }),
    onContentSizeChange: (width, height) =>
      updateMetrics({ content: isHorizontal ? width : height }),
    onScroll: ({ nativeEvent: { contentOffset } }) =>
      updateMetrics({ offset: isHorizontal ? contentOffset.x : contentOffset.y }),
  };
}

function ScrollCue({ direction }: { direction: keyof typeof CUE_CLASSES }): ReactElement {
  return (
    <View
      testID={`scroll-cue-${direction}`}
      className={`pointer-events-none absolute border-outline ${CUE_CLASSES[direction]}`}
    >
      <View className={`bg-outline ${CUE_TAB_CLASSES[direction]}`}>
        <Icon name={`chevron-${direction}`} color="white" size={14} />
      </View>
    </View>
  );
}

/** Draws a chevron at each edge of a scroll view beyond which there is more content. */
export function ScrollFrame({
  isHorizontal = false,
  className = 'flex-1',
  children,
}: ScrollFrameProps): ReactElement {
  const [hasMoreBefore, setHasMoreBefore] = useState(false);
  const [hasMoreAfter, setHasMoreAfter] = useState(false);
  const [handlers] = useState(() =>
    createScrollHandlers(isHorizontal, setHasMoreBefore, setHasMoreAfter),
  );
  return (
    <View className={className}>
      {children(handlers)}
      {hasMoreBefore && <ScrollCue direction={isHorizontal ? 'left' : 'up'} />}
      {hasMoreAfter && <ScrollCue direction={isHorizontal ? 'right' : 'down'} />}
    </View>
  );
}
