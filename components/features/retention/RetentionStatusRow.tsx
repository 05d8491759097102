import type { ReactElement } from 'react';

import { ListRow } from '@/components/primitives/display/ListRow';
import { useStores } from '@/hooks/use-app';
import { useNavigator } from '@/hooks/use-navigator';
import { formatCount } from '@/lib/domain/text/text-format';

import { formatRetention } from './retention-period';
import type { ExpiredJobs } from './use-expired-jobs';

export function RetentionStatusRow({ retentionDays, filter, count }: ExpiredJobs): ReactElement {
  const { history } = useStores();
  const navigator = useNavigator();
  const period = formatRetention(retentionDays);

  function openExpiredJobs(): void {
    history.listJobs(filter).then(
      (summaries) =>
        navigator.navigate('JobSubset', {
          title: `Older than ${period}`,
          jobIds: summaries.map(({ id }) => id),
          isPreselected: true,
        }),
      // Jobs explains the failure.
      () => navigator.navigate('Jobs'),
    );
  }

  return (
    <ListRow
      icon="calendar-remove-outline"
      tone="warning"
      title="Retention"
      subtitle={`${formatCount(count, 'job')} older than ${period}`}
      onPress={openExpiredJobs}
    />
  );
}
