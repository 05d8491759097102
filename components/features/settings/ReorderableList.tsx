import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { type ScrollView, View } from 'react-native';

import { Card } from '@/components/primitives/display/Card';
import { Button } from '@/components/primitives/form/Button';
import { ActionBar } from '@/components/primitives/layout/ActionBar';
import { ScrollArea } from '@/components/primitives/layout/ScrollArea';
import type { MoveDirection } from '@/lib/domain/settings/list-updates';

const ROW_CLEARANCE = 24;

interface ReorderableRow {
  id: string;
  title: string;
  content: ReactNode;
}

interface ReorderableListProps {
  rows: ReorderableRow[];
  /** Absent while the order cannot be changed. */
  onMove?: (id: string, direction: MoveDirection) => void;
  header: ReactNode;
  footer?: ReactNode;
  /** The page's pinned actions, which the arrows replace while a row is being moved. */
  actions: ReactNode;
}

/**
 * Has arrows rather than a drag handle, because dragging is unreliable in gloves. They are pinned
 * below the list, so they stay under the finger while the row moves.
 */
export function ReorderableList({
  rows,
  onMove,
  header,
  footer,
  actions,
}: ReorderableListProps): ReactElement {
  const [movingId, setMovingId] = useState<string | null>(null);
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const movingView = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });
  const movingIndex = onMove ? rows.findIndex(({ id }) => id === movingId) : -1;
  const movingRow = rows[movingIndex];

  // Scrolls by the least distance that keeps the moving row in view.
  useEffect(() => {
    if (movingIndex === -1 || !content.current) return;
    movingView.current?.measureLayout(content.current, (_x, y, _width, height) => {
      const { top, height: viewportHeight } = viewport.current;
      const minTop = y + height + ROW_CLEARANCE - viewportHeight;
      const nextTop = Math.min(Math.max(top, minTop), y - ROW_CLEARANCE);
      scrollView.current?.scrollTo({ y: Math.max(0, nextTop) });
    });
  }, [movingIndex]);

  function renderArrow({ id, title }: ReorderableRow, direction: 'up' | 'down'): ReactElement {
    return (
      <Button
        label={`Move ${title} ${direction}`}
        icon={`arrow-${direction}`}
        isIconOnly
        isDebounced={false}
        isDisabled={movingIndex === (direction === 'up' ? 0 : rows.length - 1)}
        className="flex-1"
        onPress={() => onMove?.(id, direction)}
        onLongPress={() => onMove?.(id, direction === 'up' ? 'top' : 'bottom')}
      />
    );
  }

  return (
    <>
      <ScrollArea
        ref={scrollView}
        keyboardDismissMode="on-drag"
        onLayout={({ nativeEvent }) => (viewport.current.height = nativeEvent.layout.height)}
        onScroll={({ nativeEvent }) => (viewport.current.top = nativeEvent.contentOffset.y)}
      >
        <View ref={content} collapsable={false} className="gap-2 px-3 pb-2">
          {header}
          {rows.map((row) => (
            <View key={row.id} ref={row === movingRow ? movingView : undefined} collapsable={false}>
              <Card
                className={`flex-row rounded-xl ${row === movingRow ? 'border-2 border-primary' : ''}`}
              >
                {row.content}
                {onMove && (
                  <Button
                    label={`Reorder ${row.title}`}
                    icon="swap-vertical"
                    variant={row === movingRow ? 'primary' : 'ghost'}
                    isIconOnly
                    className="rounded-none"
                    onPress={() => setMovingId(row === movingRow ? null : row.id)}
                  />
                )}
              </Card>
            </View>
          ))}
          {footer}
        </View>
      </ScrollArea>
      <ActionBar>
        {movingRow ? (
          <View className="flex-row gap-2">
            {renderArrow(movingRow, 'up')}
            {renderArrow(movingRow, 'down')}
            <Button
              label="Done"
              variant="primary"
              className="flex-1"
              onPress={() => setMovingId(null)}
            />
          </View>
        ) : (
          actions
        )}
      </ActionBar>
    </>
  );
}
