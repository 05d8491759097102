import { type ReactElement, useState } from 'react';

import { PageIntro } from '@/components/primitives/display/PageIntro';
import { Notice } from '@/components/primitives/feedback/Notice';
import { Button } from '@/components/primitives/form/Button';
import { type Segment, SegmentedControl } from '@/components/primitives/form/SegmentedControl';
import { ActionBar } from '@/components/primitives/layout/ActionBar';
import { ScrollColumn } from '@/components/primitives/layout/ScrollColumn';
import { useActiveJobId } from '@/hooks/use-job';
import { useSettings } from '@/hooks/use-settings';
import { useSheet } from '@/hooks/use-sheet';
import type { CatalogueItem } from '@/lib/domain/catalogue/catalogue';
import {
  getCatalogueItems,
  getSectionTitle,
  SECTION_TITLES,
} from '@/lib/domain/catalogue/catalogue-updates';

import { CatalogueSection } from './CatalogueSection';
import { DrugSheet } from './DrugSheet';
import { InterventionSheet } from './InterventionSheet';

type Category = CatalogueItem['category'];

const SEGMENTS: Segment<Category>[] = [
  { value: 'drug', label: 'Drugs' },
  { value: 'intervention', label: 'Interventions' },
];

export function CataloguePage(): ReactElement {
  const [category, setCategory] = useState<Category>('drug');
  const items = useSettings((settings) =>
    getCatalogueItems(settings).filter((item) => item.category === category),
  );
  const isJobActive = useActiveJobId() !== null;
  const { openSheet } = useSheet();
  const sections = SECTION_TITLES.map((title) => ({
    title,
    items: items.filter((item) => getSectionTitle(item) === title),
  })).filter((section) => section.items.length > 0);

  return (
    <>
      <ScrollColumn key={category} className="pt-0">
        {isJobActive ? (
          <Notice
            tone="warning"
            icon="lock-outline"
            title="Buttons do not move during a job"
            message="You can change a unit, and add or show an item, which goes last. Hide and reorder once the job has ended."
          />
        ) : (
          <PageIntro>
            Check this list against your service’s formulary and procedures. Tap an item to change
            or hide it. Hold an arrow to move it all the way.
          </PageIntro>
        )}
        {sections.map((section) => (
          <CatalogueSection key={section.title} {...section} isJobActive={isJobActive} />
        ))}
      </ScrollColumn>
      <ActionBar>
        <SegmentedControl
          label="List"
          segments={SEGMENTS}
          value={category}
          onChange={setCategory}
        />
        <Button
          label={`Add ${category}`}
          icon="plus"
          variant="primary"
          onPress={() => openSheet(category === 'drug' ? <DrugSheet /> : <InterventionSheet />)}
        />
      </ActionBar>
    </>
  );
}
