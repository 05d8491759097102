import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { SectionLabel } from '@/components/primitives/display/SectionLabel';
import { Text } from '@/components/primitives/display/Text';
import { Button } from '@/components/primitives/form/Button';
import { OptionGroup } from '@/components/primitives/form/OptionGroup';
import { HeroSurface } from '@/components/primitives/layout/HeroSurface';
import { ReadingColumn } from '@/components/primitives/layout/ReadingColumn';
import { ScreenHeader } from '@/components/primitives/layout/ScreenHeader';
import { useShareText } from '@/hooks/use-share-text';
import type { CompletedJob } from '@/lib/domain/job/job';
import { formatCount } from '@/lib/domain/text/text-format';
import {
  buildComparison,
  COMPARISON_ORIGINS,
  findDefaultOrigin,
  ORIGIN_LABELS,
} from '@/lib/reports/comparison';
import {
  formatComparisonText,
  formatMissingOrigins,
  getComparisonTitle,
  isSimulationComparison,
} from '@/lib/reports/comparison-text';

import { ComparisonTable } from './ComparisonTable';

const ORIGIN_OPTIONS = COMPARISON_ORIGINS.map((value) => ({
  value,
  label: ORIGIN_LABELS[value],
  isCompact: true,
}));

interface ComparisonViewProps {
  jobs: CompletedJob[];
  onBack: () => void;
}

export function ComparisonView({ jobs, onBack }: ComparisonViewProps): ReactElement {
  const [origin, setOrigin] = useState(() => findDefaultOrigin(jobs));
  const shareText = useShareText();
  const comparison = buildComparison(jobs, origin);
  const isSimulation = isSimulationComparison(comparison);
  const missingOrigins = formatMissingOrigins(comparison);
  return (
    <>
      <HeroSurface tone={isSimulation ? 'simulation' : 'dark'}>
        <ScreenHeader
          title="Compare"
          subtitle={`${formatCount(jobs.length, isSimulation ? 'simulation' : 'job')} · time to each first event`}
          onBack={onBack}
        />
      </HeroSurface>
      <ReadingColumn>
        <View className="flex-1 gap-2 px-3 py-2">
          <ComparisonTable comparison={comparison} />
          {missingOrigins && (
            <Text color="warning" maxFontSizeMultiplier={1.3} className="px-1 text-sm font-medium">
              {missingOrigins}
            </Text>
          )}
          <SectionLabel className="pt-0">Time from</SectionLabel>
          <OptionGroup
            label="Time from"
            options={ORIGIN_OPTIONS}
            value={origin}
            onSelect={setOrigin}
          />
          <Button
            label="Share text"
            icon="share-variant"
            variant="primary"
            onPress={() =>
              shareText(getComparisonTitle(comparison), formatComparisonText(comparison))
            }
          />
        </View>
      </ReadingColumn>
    </>
  );
}
