import type { ReactElement } from 'react';

import { PageIntro } from '@/components/primitives/display/PageIntro';
import { EmptyState } from '@/components/primitives/feedback/EmptyState';
import { Button } from '@/components/primitives/form/Button';
import { useSettings } from '@/hooks/use-settings';
import { useSheet } from '@/hooks/use-sheet';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import { moveHeading } from '@/lib/domain/settings/settings-updates';
import { joinParts } from '@/lib/domain/text/text-format';

import { formatAtmistMapping } from './AtmistOptions';
import { EditableRow } from './EditableRow';
import { HeadingSheet } from './HeadingSheet';
import { ReorderableList } from './ReorderableList';

export function HeadingsPage(): ReactElement {
  const headings = useSettings((settings) => settings.headings);
  const updateSettings = useUpdateSettings();
  const { openSheet } = useSheet();
  return (
    <ReorderableList
      header={
        headings.length === 0 ? (
          <EmptyState
            icon="note-text-outline"
            title="No headings"
            message="Add one for each part of your paperwork. Each becomes a field in Notes."
          />
        ) : (
          <PageIntro>
            Each heading is a field in Notes. A running job follows your changes and keeps its text.
            Completed jobs keep their own headings.
          </PageIntro>
        )
      }
      rows={headings.map((heading) => ({
        id: heading.id,
        title: heading.title,
        content: (
          <EditableRow
            title={heading.title}
            subtitle={joinParts([
              formatAtmistMapping(heading.atmistSection),
              heading.isRequired && 'Required',
            ])}
            onPress={() => openSheet(<HeadingSheet heading={heading} />)}
          />
        ),
      }))}
      onMove={(id, direction) => updateSettings((settings) => moveHeading(settings, id, direction))}
      actions={
        <Button
          label="Add heading"
          icon="plus"
          variant="primary"
          onPress={() => openSheet(<HeadingSheet />)}
        />
      }
    />
  );
}
