import { type ReactElement, useState } from 'react';

import { type Segment, SegmentedControl } from '@/components/primitives/form/SegmentedControl';
import type { CatalogueCategory } from '@/lib/domain/catalogue/catalogue';

import { CatalogueList } from './CatalogueList';

const SEGMENTS: Segment<CatalogueCategory>[] = [
  { value: 'drug', label: 'Drugs' },
  { value: 'intervention', label: 'Interventions' },
];

export function CataloguePage(): ReactElement {
  const [category, setCategory] = useState<CatalogueCategory>('drug');
  return (
    <CatalogueList
      key={category}
      category={category}
      categorySelector={
        <SegmentedControl
          label="List"
          segments={SEGMENTS}
          value={category}
          onChange={setCategory}
        />
      }
    />
  );
}
