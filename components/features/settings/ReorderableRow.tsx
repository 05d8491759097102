import type { ReactElement } from 'react';

import { Card } from '@/components/primitives/display/Card';
import { Icon } from '@/components/primitives/display/Icon';
import { ListRow } from '@/components/primitives/display/ListRow';
import { Button } from '@/components/primitives/form/Button';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { MoveDirection } from '@/lib/domain/settings/list-updates';

interface ReorderableRowProps {
  title: string;
  subtitle?: string;
  canMoveUp: boolean;
  canMoveDown: boolean;
  onEdit: () => void;
  onMove: (direction: MoveDirection) => void;
}

/** Has arrow buttons rather than a drag handle, because dragging is unreliable in gloves. */
export function ReorderableRow({
  title,
  subtitle,
  canMoveUp,
  canMoveDown,
  onEdit,
  onMove,
}: ReorderableRowProps): ReactElement {
  const { hasLargeText } = useWindowLayout();
  return (
    <Card className="flex-row flex-wrap justify-end rounded-xl">
      <ListRow
        title={title}
        subtitle={subtitle}
        trailing={<Icon name="pencil-outline" color="muted" size={18} />}
        className={`gap-1 border-border px-3 ${hasLargeText ? 'w-full border-b' : 'flex-1 border-r'}`}
        onPress={onEdit}
      />
      <Button
        label={`Move ${title} up`}
        icon="arrow-up"
        variant="ghost"
        isIconOnly
        isDisabled={!canMoveUp}
        onPress={() => onMove('up')}
        onLongPress={() => onMove('top')}
      />
      <Button
        label={`Move ${title} down`}
        icon="arrow-down"
        variant="ghost"
        isIconOnly
        isDisabled={!canMoveDown}
        onPress={() => onMove('down')}
        onLongPress={() => onMove('bottom')}
      />
    </Card>
  );
}
