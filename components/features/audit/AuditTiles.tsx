import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CARD_CLASSES } from '@/components/primitives/display/Card';
import { Icon } from '@/components/primitives/display/Icon';
import { Text } from '@/components/primitives/display/Text';
import { PressTarget } from '@/components/primitives/form/PressTarget';
import { formatCount, formatNumber, joinParts } from '@/lib/domain/text/text-format';
import { formatDuration } from '@/lib/domain/time/time-format';
import type { DurationStatistics } from '@/lib/reports/audit';

import { useListJobs } from './use-list-jobs';

interface AuditTileProps {
  title: string;
  figure: string;
  /** Follows the figure on its line. */
  qualifier?: string | null;
  caption?: string;
  jobIds: string[];
}

export function formatBasis(jobCount: number, missingCount: number): string {
  return joinParts([
    `From ${formatCount(jobCount, 'job')}`,
    missingCount > 0 && `${formatNumber(missingCount)} lacked the data`,
  ]);
}

function AuditTile({ title, figure, qualifier, caption, jobIds }: AuditTileProps): ReactElement {
  const listJobs = useListJobs();
  const hasJobs = jobIds.length > 0;
  return (
    <PressTarget
      testID={`statistics-${title}`}
      label={joinParts([title, figure, qualifier, caption], ', ')}
      isDisabled={!hasJobs}
      className={`${CARD_CLASSES} flex-1 flex-row items-center py-2 pl-3 pr-1`}
      onPress={() => listJobs(title, jobIds)}
    >
      <View className="flex-1">
        <Text className="text-sm font-semibold">{title}</Text>
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text isTabular color={hasJobs ? 'foreground' : 'muted'} className="text-2xl font-bold">
            {figure}
          </Text>
          {qualifier ? (
            <Text color="muted" isTabular className="shrink text-sm">
              {qualifier}
            </Text>
          ) : null}
        </View>
        {caption ? (
          <Text color="muted" className="text-xs">
            {caption}
          </Text>
        ) : null}
      </View>
      {hasJobs && <Icon name="chevron-right" color="muted" />}
    </PressTarget>
  );
}

export function CountTile(props: Omit<AuditTileProps, 'figure'>): ReactElement {
  return <AuditTile {...props} figure={formatNumber(props.jobIds.length)} />;
}

interface DurationTileProps {
  title: string;
  statistics: DurationStatistics;
}

export function DurationTile({ title, statistics }: DurationTileProps): ReactElement {
  const { median, quartiles, jobIds, missingCount } = statistics;
  const hasEligibleJobs = jobIds.length + missingCount > 0;
  return (
    <AuditTile
      title={title}
      figure={formatDuration(median)}
      qualifier={
        quartiles && `IQR ${formatDuration(quartiles.lower)} to ${formatDuration(quartiles.upper)}`
      }
      caption={hasEligibleJobs ? formatBasis(jobIds.length, missingCount) : 'None in these jobs'}
      jobIds={jobIds}
    />
  );
}
