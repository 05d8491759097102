import type { ReactElement } from 'react';

import { Card } from '@/components/primitives/display/Card';
import { Icon } from '@/components/primitives/display/Icon';
import { ListRow } from '@/components/primitives/display/ListRow';
import { SectionLabel } from '@/components/primitives/display/SectionLabel';
import { useSheet } from '@/hooks/use-sheet';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import type { CatalogueItem } from '@/lib/domain/catalogue/catalogue';
import { moveCatalogueItem } from '@/lib/domain/catalogue/catalogue-updates';
import { joinParts } from '@/lib/domain/text/text-format';

import { DrugSheet } from './DrugSheet';
import { InterventionSheet } from './InterventionSheet';
import { ReorderableRow } from './ReorderableRow';

interface CatalogueSectionProps {
  title: string;
  items: CatalogueItem[];
  isJobActive: boolean;
}

function formatItemSummary(item: CatalogueItem): string {
  return item.category === 'drug'
    ? joinParts([item.unit, item.isArrestDrug && 'In Arrest', item.isHidden && 'Hidden'])
    : joinParts([item.isHidden && item.group, item.isHidden && 'Hidden']);
}

export function CatalogueSection({
  title,
  items,
  isJobActive,
}: CatalogueSectionProps): ReactElement {
  const updateSettings = useUpdateSettings();
  const { openSheet } = useSheet();

  function openEditor(item: CatalogueItem): void {
    openSheet(
      item.category === 'drug' ? (
        <DrugSheet drug={item} />
      ) : (
        <InterventionSheet intervention={item} />
      ),
    );
  }

  function renderRow(item: CatalogueItem, index: number): ReactElement {
    const rowText = { title: item.label, subtitle: formatItemSummary(item) };
    if (!isJobActive && !item.isHidden) {
      return (
        <ReorderableRow
          key={item.code}
          {...rowText}
          canMoveUp={index > 0}
          canMoveDown={index < items.length - 1}
          onEdit={() => openEditor(item)}
          onMove={(direction) =>
            updateSettings((settings) => moveCatalogueItem(settings, item.code, direction))
          }
        />
      );
    }
    // A shown intervention has no field that can change during a job.
    const isReadOnly = item.category === 'intervention' && !item.isHidden;
    return (
      <Card key={item.code} className="rounded-xl">
        <ListRow
          {...rowText}
          isDisabled={isReadOnly}
          trailing={
            <Icon name={isReadOnly ? 'lock-outline' : 'pencil-outline'} color="muted" size={18} />
          }
          className="px-3"
          onPress={() => openEditor(item)}
        />
      </Card>
    );
  }

  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      {items.map(renderRow)}
    </>
  );
}
