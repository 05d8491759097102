import type { ReactElement } from 'react';

import { Notice } from '@/components/primitives/feedback/Notice';
import type { NotificationStatus } from '@/lib/stores/alert-store';

import { NOTIFICATION_STATUS_TEXT } from './notification-status-text';

const OFF_MESSAGE = 'Nothing sounds during a job. The on-scene stopwatch still runs.';
const DEFERRED_MESSAGE =
  'Keep SceneStamp on screen for this job. You can allow notifications after it ends.';

interface AlertStatusNoticeProps {
  status: NotificationStatus;
  isOff: boolean;
  isRequestDeferred: boolean;
}

export function AlertStatusNotice({
  status,
  isOff,
  isRequestDeferred,
}: AlertStatusNoticeProps): ReactElement {
  if (isOff)
    return <Notice tone="neutral" icon="bell-off" title="Alert off" message={OFF_MESSAGE} />;
  const { summary, explanation } = NOTIFICATION_STATUS_TEXT[status];
  return (
    <Notice
      tone={status === 'granted' ? 'success' : 'warning'}
      icon={status === 'granted' ? 'bell-ring' : 'bell-alert'}
      title={summary}
      message={isRequestDeferred ? DEFERRED_MESSAGE : explanation}
    />
  );
}
