import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/primitives/display/Icon';
import { SectionLabel } from '@/components/primitives/display/SectionLabel';
import { Text } from '@/components/primitives/display/Text';
import { EmptyState } from '@/components/primitives/feedback/EmptyState';
import { ScrollArea } from '@/components/primitives/layout/ScrollArea';
import { useJob } from '@/hooks/use-job';
import { useJobActions } from '@/hooks/use-job-actions';
import type { Entry } from '@/lib/domain/job/entry';
import type { Correction, Job } from '@/lib/domain/job/job';
import { getJobIndex } from '@/lib/domain/job/job-index';
import { getRestorableEntries } from '@/lib/domain/job/job-updates';

import { CorrectionCard } from './CorrectionCard';
import { EntryRow } from './EntryRow';
import { useEditEntry } from './use-edit-entry';

/** The rows left in view above the entry that the log opens at. */
const LEADING_ROW_COUNT = 2;

type LogItem = { key: string } & (
  | { type: 'heading'; title: string }
  | { type: 'entry' | 'removed'; entry: Entry }
  | { type: 'correction'; correction: Correction }
);

function buildSection(title: string, items: LogItem[]): LogItem[] {
  return items.length > 0 ? [{ type: 'heading', key: title, title }, ...items] : [];
}

function buildLogItems(job: Job): LogItem[] {
  return [
    ...getJobIndex(job).entries.map((entry): LogItem => ({ type: 'entry', key: entry.id, entry })),
    ...buildSection(
      'Removed entries',
      getRestorableEntries(job).map((entry) => ({
        type: 'removed',
        key: `removed-${entry.id}`,
        entry,
      })),
    ),
    ...buildSection(
      'Corrections',
      job.corrections.map((correction, index) => ({
        type: 'correction',
        key: `correction-${index}`,
        correction,
      })),
    ),
  ];
}

interface EventLogProps {
  jobId: string;
  /** The entry to scroll to and highlight. */
  entryId?: string;
}

export function EventLog({ jobId, entryId }: EventLogProps): ReactElement {
  const job = useJob(jobId);
  const editEntry = useEditEntry(jobId);
  const { restoreEntry } = useJobActions(jobId);
  const items = buildLogItems(job);
  const entryIndex = items.findIndex((item) => 'entry' in item && item.entry.id === entryId);

  function renderItem(item: LogItem): ReactElement {
    switch (item.type) {
      case 'heading':
        return <SectionLabel>{item.title}</SectionLabel>;
      case 'correction':
        return (
          <CorrectionCard
            jobId={jobId}
            correction={item.correction}
            timeStyle={getJobIndex(job).timeStyle}
          />
        );
      case 'entry':
        return (
          <EntryRow
            job={job}
            entry={item.entry}
            isHighlighted={item.entry.id === entryId}
            actionLabel="Edit"
            trailing={<Icon name="pencil-outline" color="muted" size={20} />}
            onPress={() => editEntry(item.entry)}
          />
        );
      case 'removed':
        return (
          <EntryRow
            job={job}
            entry={item.entry}
            isHighlighted={item.entry.id === entryId}
            actionLabel="Restore"
            trailing={<Text className="text-sm font-semibold">Restore</Text>}
            onPress={() => restoreEntry(item.entry.id)}
          />
        );
    }
  }

  if (items.length === 0) {
    return (
      <EmptyState
        icon="format-list-bulleted"
        title="Nothing logged yet"
        message="Phases, drugs, interventions and vitals appear here in time order."
      />
    );
  }
  return (
    <FlashList
      data={items}
      renderScrollComponent={ScrollArea}
      initialScrollIndex={entryIndex > LEADING_ROW_COUNT ? entryIndex - LEADING_ROW_COUNT : null}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) => <View className="px-3 pb-2">{renderItem(item)}</View>}
    />
  );
}
