import type { ReactElement } from 'react';

import { CARD_CLASSES } from '@/components/primitives/display/Card';
import { ListRow } from '@/components/primitives/display/ListRow';
import { Text } from '@/components/primitives/display/Text';
import { Notice } from '@/components/primitives/feedback/Notice';
import { SheetLayout } from '@/components/primitives/feedback/SheetLayout';
import { useSheet } from '@/hooks/use-sheet';
import type { JobSummary } from '@/lib/domain/job/job-summary';
import { formatCount } from '@/lib/domain/text/text-format';
import type { ExportFormat } from '@/lib/reports/export-formats';
import { MAX_EXPORT_JOB_COUNT } from '@/lib/stores/export-store';

import { ExportProgressSheet } from './ExportProgressSheet';
import { FORMAT_APPEARANCE } from './format-appearance';

const CHOICES: { format: ExportFormat; description: string }[] = [
  { format: 'text', description: 'Full reports in one file' },
  { format: 'spreadsheet', description: 'One table for Excel (CSV)' },
  { format: 'archive', description: 'Both, for each job (zip)' },
];

export function ExportFormatSheet({ summaries }: { summaries: JobSummary[] }): ReactElement {
  const { openSheet } = useSheet();
  const simulationCount = summaries.filter(({ isSimulation }) => isSimulation).length;
  return (
    <SheetLayout title={`Export ${formatCount(summaries.length, 'job')}`} icon="export-variant">
      {simulationCount > 0 && (
        <Notice
          tone="simulation"
          icon="school"
          title={`Includes ${formatCount(simulationCount, 'simulation')}`}
        />
      )}
      {CHOICES.map(({ format, description }) => (
        <ListRow
          key={format}
          title={FORMAT_APPEARANCE[format].label}
          subtitle={description}
          icon={FORMAT_APPEARANCE[format].icon}
          className={CARD_CLASSES}
          onPress={() => openSheet(<ExportProgressSheet format={format} summaries={summaries} />)}
        />
      ))}
      <Text color="muted" className="px-1 text-center text-xs">
        {`One export holds up to ${formatCount(MAX_EXPORT_JOB_COUNT, 'job')}.`}
      </Text>
    </SheetLayout>
  );
}
