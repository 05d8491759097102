import type { ReactElement } from 'react';

import { Button } from '@/components/primitives/form/Button';
import { ScreenHeader } from '@/components/primitives/layout/ScreenHeader';
import { useNavigator } from '@/hooks/use-navigator';
import { formatNumber, joinParts } from '@/lib/domain/text/text-format';

import type { JobSelection } from './use-job-selection';

interface JobsHeaderProps {
  title: string;
  subtitle: string;
  matchCount: number;
  selection: JobSelection;
  /** Given on a sub-screen, which has no Audit button. */
  onBack?: () => void;
}

export function JobsHeader({
  title,
  subtitle,
  matchCount,
  selection,
  onBack,
}: JobsHeaderProps): ReactElement {
  const navigator = useNavigator();
  const { checkedIds, hiddenCount, selectNone, exitSelectMode } = selection;
  if (!checkedIds) {
    return (
      <ScreenHeader title={title} subtitle={subtitle} onBack={onBack}>
        {!onBack && (
          <Button
            label="Audit"
            icon="chart-box-outline"
            size="compact"
            onPress={() => navigator.navigate('Audit')}
          />
        )}
        <Button
          label="Select"
          icon="checkbox-multiple-marked-outline"
          size="compact"
          isDisabled={matchCount === 0}
          onPress={selectNone}
        />
      </ScreenHeader>
    );
  }
  return (
    <ScreenHeader
      title={title}
      subtitle={joinParts([
        `${formatNumber(checkedIds.size)} selected`,
        hiddenCount > 0 && `${formatNumber(hiddenCount)} not shown`,
      ])}
      onBack={onBack}
    >
      {!onBack && <Button label="Done" icon="check" size="compact" onPress={exitSelectMode} />}
    </ScreenHeader>
  );
}
