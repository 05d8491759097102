import type { ReactElement } from 'react';

import { Card } from '@/components/primitives/display/Card';
import { ListRow } from '@/components/primitives/display/ListRow';
import { PageIntro } from '@/components/primitives/display/PageIntro';
import { EmptyState } from '@/components/primitives/feedback/EmptyState';
import { SheetLayout } from '@/components/primitives/feedback/SheetLayout';
import { Button } from '@/components/primitives/form/Button';
import { ScrollColumn } from '@/components/primitives/layout/ScrollColumn';
import { useSettings } from '@/hooks/use-settings';
import { useSheet } from '@/hooks/use-sheet';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import type { AtmistSection } from '@/lib/domain/job/note-entry';
import type { NoteHeading } from '@/lib/domain/settings/settings';
import { saveHeading } from '@/lib/domain/settings/settings-updates';

import { AtmistOptions, formatAtmistMapping, getAtmistIcon } from './AtmistOptions';
import { HeadingSheet } from './HeadingSheet';

function MappingSheet({ heading }: { heading: NoteHeading }): ReactElement {
  const updateSettings = useUpdateSettings();
  const { closeSheet } = useSheet();

  function saveSection(atmistSection: AtmistSection | null): void {
    if (updateSettings((settings) => saveHeading(settings, { ...heading, atmistSection })))
      closeSheet();
  }

  return (
    <SheetLayout title={heading.title} subtitle="Where it goes in the handover">
      <AtmistOptions value={heading.atmistSection} onSelect={saveSection} />
    </SheetLayout>
  );
}

export function AtmistPage(): ReactElement {
  const headings = useSettings((settings) => settings.headings);
  const { openSheet } = useSheet();

  if (headings.length === 0) {
    return (
      <ScrollColumn>
        <EmptyState
          icon="format-list-text"
          title="No headings to map"
          message="Add a note heading, and choose where it goes in the handover."
        >
          <Button label="Add heading" icon="plus" onPress={() => openSheet(<HeadingSheet />)} />
        </EmptyState>
      </ScrollColumn>
    );
  }

  return (
    <ScrollColumn className="pt-0">
      <PageIntro>
        Choose where each note is read out. Vitals are added to Signs, and drugs, interventions and
        arrest events to Treatment.
      </PageIntro>
      <Card>
        {headings.map((heading) => (
          <ListRow
            key={heading.id}
            title={heading.title}
            subtitle={formatAtmistMapping(heading.atmistSection)}
            icon={getAtmistIcon(heading.atmistSection)}
            onPress={() => openSheet(<MappingSheet heading={heading} />)}
          />
        ))}
      </Card>
    </ScrollColumn>
  );
}
