import type { ReactElement } from 'react';

import { Icon } from '@/components/primitives/display/Icon';
import { ListRow } from '@/components/primitives/display/ListRow';
import type { CatalogueItem } from '@/lib/domain/catalogue/catalogue';
import { joinParts } from '@/lib/domain/text/text-format';

import { SyringeStripe } from '../events/SyringeStripe';
import { EditableRow } from './EditableRow';

interface CatalogueRowProps {
  item: CatalogueItem;
  /** Undefined unless items are being selected. */
  isSelected: boolean | undefined;
  isJobActive: boolean;
  onPress: () => void;
}

function formatItemSummary(item: CatalogueItem): string {
  const drug = item.category === 'drug' && item;
  return joinParts([
    drug && drug.unit,
    item.group,
    drug && drug.isArrestDrug && 'In Arrest',
    item.isHidden && 'Hidden',
  ]);
}

export function CatalogueRow({
  item,
  isSelected,
  isJobActive,
  onPress,
}: CatalogueRowProps): ReactElement {
  const rowProps = { title: item.label, subtitle: formatItemSummary(item), onPress };
  // A shown intervention has no field that can change during a job.
  const isReadOnly = isJobActive && item.category === 'intervention' && !item.isHidden;
  return (
    <>
      {item.category === 'drug' && <SyringeStripe color={item.color} />}
      {isSelected === undefined ? (
        <EditableRow {...rowProps} isDisabled={isReadOnly} />
      ) : (
        <ListRow
          {...rowProps}
          role="checkbox"
          isSelected={isSelected}
          haptic="selection"
          trailing={
            <Icon
              name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
              color={isSelected ? 'primary' : 'outline'}
              size={28}
            />
          }
          className="flex-1"
        />
      )}
    </>
  );
}
