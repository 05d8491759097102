import { Fragment, type ReactElement } from 'react';

import { SectionLabel } from '@/components/primitives/display/SectionLabel';
import { ScrollColumn } from '@/components/primitives/layout/ScrollColumn';
import { useSettings } from '@/hooks/use-settings';
import { INTERVENTION_GROUPS } from '@/lib/domain/catalogue/catalogue';

import { EmptyCatalogue } from './EmptyCatalogue';
import { EventGrid } from './EventGrid';

export function InterventionsPane({ jobId }: { jobId: string }): ReactElement {
  const interventions = useSettings((settings) =>
    settings.interventions.filter(({ isHidden }) => !isHidden),
  );
  const groups = INTERVENTION_GROUPS.map((name) => ({
    name,
    items: interventions.filter(({ group }) => group === name),
  })).filter(({ items }) => items.length > 0);

  return (
    <ScrollColumn className="pt-0">
      {groups.length === 0 && <EmptyCatalogue category="intervention" />}
      {groups.map(({ name, items }) => (
        <Fragment key={name}>
          <SectionLabel>{name}</SectionLabel>
          <EventGrid jobId={jobId} eventTypes={items} />
        </Fragment>
      ))}
    </ScrollColumn>
  );
}
