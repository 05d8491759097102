import type { ReactElement } from 'react';

import { PageIntro } from '@/components/primitives/display/PageIntro';
import { EmptyState } from '@/components/primitives/feedback/EmptyState';
import { Button } from '@/components/primitives/form/Button';
import { ActionBar } from '@/components/primitives/layout/ActionBar';
import { ScrollColumn } from '@/components/primitives/layout/ScrollColumn';
import { useSettings } from '@/hooks/use-settings';
import { useSheet } from '@/hooks/use-sheet';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import { moveHeading } from '@/lib/domain/settings/settings-updates';
import { joinParts } from '@/lib/domain/text/text-format';

import { formatAtmistMapping } from './AtmistOptions';
import { HeadingSheet } from './HeadingSheet';
import { ReorderableRow } from './ReorderableRow';

export function HeadingsPage(): ReactElement {
  const headings = useSettings((settings) => settings.headings);
  const updateSettings = useUpdateSettings();
  const { openSheet } = useSheet();
  return (
    <>
      <ScrollColumn className="pt-0">
        {headings.length === 0 ? (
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
        )}
        {headings.map((heading, index) => (
          <ReorderableRow
            key={heading.id}
            title={heading.title}
            subtitle={joinParts([
              formatAtmistMapping(heading.atmistSection),
              heading.isRequired && 'Required',
            ])}
            canMoveUp={index > 0}
            canMoveDown={index < headings.length - 1}
            onEdit={() => openSheet(<HeadingSheet heading={heading} />)}
            onMove={(direction) =>
              updateSettings((settings) => moveHeading(settings, heading.id, direction))
            }
          />
        ))}
      </ScrollColumn>
      <ActionBar>
        <Button
          label="Add heading"
          icon="plus"
          variant="primary"
          onPress={() => openSheet(<HeadingSheet />)}
        />
      </ActionBar>
    </>
  );
}
