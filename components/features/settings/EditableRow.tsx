import type { ReactElement } from 'react';

import { Icon } from '@/components/primitives/display/Icon';
import { ListRow, type ListRowProps } from '@/components/primitives/display/ListRow';

/** The content of a list card that opens its editor. A disabled one shows a lock. */
export function EditableRow(
  props: Pick<ListRowProps, 'title' | 'subtitle' | 'isDisabled' | 'onPress'>,
): ReactElement {
  return (
    <ListRow
      {...props}
      trailing={
        <Icon name={props.isDisabled ? 'lock-outline' : 'pencil-outline'} color="muted" size={18} />
      }
      className="flex-1 gap-1 pr-3"
    />
  );
}
